import {dotted} from '../../i18n/lists';
import type {Locale, Message} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import type {Contract} from '../../logbook/records/contract';
import {seaTimeOf} from '../../logbook/sea-time/breakdown';
import {phaseOf} from '../../logbook/sea-time/contracts';
import {row, table, withDetail} from './blocks';
import type {Career} from './career';
import {type Html, html} from './html';
import {messages} from './messages';

const WIDTHS = [25, 23, 18, 16, 18];

const particularsOf = (contract: Contract, {t, number}: Locale): Html => {
  const measure = (unit: Message, value: number | undefined): string =>
    value ? t(unit, {value: number(value)}) : '';
  const size = dotted(
    measure(messages.grossTonnage, contract.grossTonnage),
    measure(messages.deadweight, contract.deadweight),
  );
  const engine = dotted(
    contract.engineType,
    measure(messages.power, contract.enginePowerKw),
  );
  return withDetail(contract.vesselType, withDetail(size, engine));
};

const contractRow = (
  contract: Contract,
  {profile, today}: Career,
  locale: Locale,
): Html => {
  const {t, date, country, duration} = locale;
  const {vesselName, imo, flag, company, signOn, signOff} = contract;
  const phase = phaseOf(contract, today);
  const {length, seaDays} = seaTimeOf(
    [contract],
    profile.countingMethod,
    today,
  );
  const end =
    signOff && phase === 'finished'
      ? date(signOff)
      : html`<b>${t(phase === 'planned' ? terms.planned : terms.onBoard)}</b>`;
  return row(WIDTHS, [
    withDetail(
      html`<b>${vesselName}</b>`,
      withDetail(dotted(imo && `IMO ${imo}`, country(flag)), company),
    ),
    particularsOf(contract, locale),
    contract.rank,
    html`${date(signOn)}<br />${end}`,
    seaDays > 0 && withDetail(duration(length), t(terms.days, {days: seaDays})),
  ]);
};

export const seaServiceTable = (career: Career, locale: Locale): Html[] => {
  const {t} = locale;
  return table(
    WIDTHS,
    [
      t(messages.vessel),
      t(messages.particulars),
      t(terms.rank),
      t(messages.period),
      t(messages.duration),
    ],
    career.contracts.map(contract => contractRow(contract, career, locale)),
  );
};
