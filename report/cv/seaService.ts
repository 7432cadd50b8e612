import type {Locale} from '../../i18n/locale';
import {sectionNames, terms} from '../../i18n/messages';
import type {Day} from '../../logbook/days';
import {memoised} from '../../logbook/memoised';
import type {Contract} from '../../logbook/records/contract';
import {seaTimeOf} from '../../logbook/sea-time/breakdown';
import {isOverdue, phaseOf} from '../../logbook/sea-time/contracts';
import {joinHitches} from '../../logbook/sea-time/hitches';
import {rankName} from '../../logbook/sea-time/ranks';
import {vesselTypeName} from '../../logbook/sea-time/vesselTypes';
import {chip, chipWidthFor, type Part, widthFor} from './blocks';
import type {Career} from './career';
import {messages} from './messages';
import type {Section} from './pages';
import {type Column, dateColumnWidth, table, tableDate} from './table';
import {vesselName} from './vesselName';

/** One row's contracts, the newest first. */
type Hitches = Contract[];

/** As the latest contract that states it has it. */
const stated = <Field extends keyof Contract>(
  hitches: Hitches,
  field: Field,
): Contract[Field] | undefined =>
  hitches.find(contract => contract[field])?.[field];

/** A ship can change her flag or her manager between two hitches. */
const everyStated = (hitches: Hitches, field: 'flag' | 'company'): string[] =>
  [...new Set(hitches.map(contract => contract[field]))].filter(Boolean);

const period = (hitches: Hitches, today: Day, locale: Locale): Part[] => {
  const {t} = locale;
  const [latest] = hitches;
  const count = hitches.length;
  const phase = phaseOf(latest, today);
  const end =
    !isOverdue(latest, today) && (latest.signOff ?? latest.plannedEnd);
  return [
    ['body', tableDate(hitches[count - 1].signOn, locale)],
    ['body', end && tableDate(end, locale)],
    count > 1 && ['detail', t(messages.contractCount, {count})],
    phase !== 'finished' &&
      chip(phase, t(phase === 'planned' ? terms.planned : terms.onBoard)),
  ];
};

const timeServed = (
  hitches: Hitches,
  {profile, today}: Career,
  {t, number}: Locale,
): Part[] => {
  const {length, seaDays} = seaTimeOf(hitches, profile.countingMethod, today);
  return [
    seaDays > 0 && ['strong', number(seaDays)],
    length.months > 0 && ['detail', t(messages.monthsAndDays, {...length})],
  ];
};

export const seaServiceTable = (career: Career, locale: Locale): Section => {
  const {profile, contracts, today} = career;
  const {t, language} = locale;
  const country = memoised(locale.country);
  const amount = memoised((value?: number) =>
    value ? locale.number(value) : '–',
  );
  const power = memoised((value?: number) =>
    value ? t(messages.power, {value: amount(value)}) : '',
  );
  const isStated = (...fields: (keyof Contract)[]): boolean =>
    fields.some(field => stated(contracts, field));

  const columns: (Column<Hitches> | false)[] = [
    {
      headings: [t(messages.vessel)],
      width: 116,
      isFlexible: true,
      partsOf: hitches => {
        const imo = stated(hitches, 'imo');
        return [
          ...vesselName(hitches, locale),
          ['detail', imo && `IMO ${imo}`],
        ];
      },
    },
    isStated('vesselType', 'flag') && {
      headings: [t(messages.type), t(messages.flag)],
      width: 128,
      isFlexible: true,
      partsOf: hitches => [
        ['body', vesselTypeName(stated(hitches, 'vesselType') ?? '', language)],
        ['detail', everyStated(hitches, 'flag').map(country).join(', ')],
      ],
    },
    isStated('grossTonnage', 'deadweight') && {
      headings: [t(messages.grossTonnage), t(messages.deadweight)],
      width: 56,
      partsOf: hitches => [
        ['body', amount(stated(hitches, 'grossTonnage'))],
        ['detail', amount(stated(hitches, 'deadweight'))],
      ],
    },
    isStated('engineType', 'enginePowerKw') && {
      headings: [t(messages.engine)],
      width: 120,
      isFlexible: true,
      partsOf: hitches => [
        ['small', stated(hitches, 'engineType')],
        ['detail', power(stated(hitches, 'enginePowerKw'))],
      ],
    },
    {
      headings: [t(terms.rank), t(messages.company)],
      width: 126,
      isFlexible: true,
      partsOf: hitches => [
        ['strong', rankName(hitches[0].rank, language)],
        ['detail', everyStated(hitches, 'company').join(', ')],
      ],
    },
    {
      headings: [t(messages.signOn), t(messages.signOff)],
      width: Math.max(
        dateColumnWidth('body', locale),
        chipWidthFor([t(terms.planned), t(terms.onBoard)]),
      ),
      partsOf: hitches => period(hitches, today, locale),
    },
    {
      headings: [t(messages.days)],
      width: widthFor('detail', [
        t(messages.monthsAndDays, {months: 10, days: 10}),
      ]),
      align: 'right',
      partsOf: hitches => timeServed(hitches, career, locale),
    },
  ];
  return table(
    t(sectionNames.seaService),
    columns.filter(column => column !== false),
    profile.reportJoinsHitches
      ? joinHitches(contracts, today)
      : contracts.map(contract => [contract]),
  );
};
