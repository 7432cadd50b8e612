import {dotted} from '../../i18n/lists';
import type {Locale, Message} from '../../i18n/locale';
import {sectionNames, terms} from '../../i18n/messages';
import {seaTimeOf} from '../../logbook/sea-time/breakdown';
import {phaseOf} from '../../logbook/sea-time/contracts';
import {type Experience, experienceOf} from '../../logbook/sea-time/experience';
import {rankName} from '../../logbook/sea-time/ranks';
import {byVessel} from '../../logbook/sea-time/vessels';
import {vesselTypeName} from '../../logbook/sea-time/vesselTypes';
import {type Block, cell, gap, row} from './blocks';
import type {Career} from './career';
import {messages} from './messages';
import type {Section} from './pages';
import {PAGE_WIDTH} from './sizes';

type Figure = [label: Message, years: number, subject?: string];

const INDENT = 12;

const figures = (
  {present, withCompany = 0, inRank, onType, onTankers}: Experience,
  {t, years, language}: Locale,
): Block[] => {
  const named: Figure[] = [
    [terms.withCompany, withCompany, present.company],
    [terms.inRank, inRank, rankName(present.rank, language)],
    [terms.onType, onType, vesselTypeName(present.vesselType, language)],
  ];
  const shown = named.filter(([, , subject]) => subject);
  // "0 years" would only count against someone who sails on dry cargo.
  if (onTankers > 0) {
    shown.push([terms.onTankers, onTankers]);
  }
  if (shown.length === 0) {
    return [];
  }
  const width = Math.floor((PAGE_WIDTH - INDENT) / shown.length);
  return row('figures', [
    gap(INDENT),
    ...shown.map(([label, value, subject]) =>
      cell(width, [
        ['detail', t(label)],
        ['figure', years(value)],
        ['body', subject],
      ]),
    ),
  ]);
};

const totals = (
  {profile, contracts, today}: Career,
  {t, duration}: Locale,
): Block[] => {
  const served = contracts.filter(
    contract => phaseOf(contract, today) !== 'planned',
  );
  const {length, seaDays} = seaTimeOf(served, profile.countingMethod, today);
  const text = dotted(
    t(messages.total, {duration: duration(length)}),
    length.months > 0 && t(terms.days, {days: seaDays}),
    t(messages.contractCount, {count: served.length}),
    t(messages.vesselCount, {count: byVessel(served).length}),
  );
  return row('totals', [
    gap(INDENT),
    cell(PAGE_WIDTH - INDENT, [['strong', text]]),
  ]);
};

export const summary = (career: Career, locale: Locale): Section => {
  const experience = experienceOf(career.contracts, career.today);
  return {
    title: locale.t(sectionNames.summary),
    rows: experience
      ? [...figures(experience, locale), ...totals(career, locale)]
      : [],
  };
};
