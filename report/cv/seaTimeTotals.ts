import type {Locale, Message} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {seaTimeBy, type SeaTimeGroup} from '../../logbook/sea-time/breakdown';
import {rankName} from '../../logbook/sea-time/ranks';
import {vesselTypeName} from '../../logbook/sea-time/vesselTypes';
import {type Block, type Cell, cell, gap, row, widthFor} from './blocks';
import type {Career} from './career';
import {html} from './html';
import type {Section} from './pages';
import {PAGE_WIDTH, TEXT_STYLES} from './sizes';

const LIST_GAP = 20;
const LIST_WIDTH = (PAGE_WIDTH - LIST_GAP) / 2;
const BAR_WIDTH = 56;

const bar = (share: number): Block => ({
  html: html`<div
    class="bar"
    style="width:${Math.ceil(share * BAR_WIDTH)}px"></div>`,
  height: TEXT_STYLES.body.height,
});

const list = (
  title: Message,
  groups: SeaTimeGroup[],
  nameOf: typeof rankName,
  {t, duration, language}: Locale,
): Cell => {
  const lengths = groups.map(({length}) => duration(length));
  const lengthWidth = widthFor('body', lengths);
  return cell(LIST_WIDTH, [
    ...row('columns', [cell(LIST_WIDTH, [['detail', t(title)]])]),
    ...groups.flatMap(({name, seaDays}, index) =>
      row('entry', [
        cell(LIST_WIDTH - BAR_WIDTH - lengthWidth, [
          ['body', nameOf(name, language) || t(terms.notStated)],
        ]),
        cell(BAR_WIDTH, [bar(seaDays / groups[0].seaDays)]),
        cell(lengthWidth, [['body', lengths[index]]], 'right'),
      ]),
    ),
  ]);
};

export const seaTimeTotals = (
  {profile, contracts, today}: Career,
  locale: Locale,
): Section => {
  const method = profile.countingMethod;
  const ranks = seaTimeBy('rank', contracts, method, today);
  if (ranks.length === 0) {
    return {rows: []};
  }
  const types = seaTimeBy('vesselType', contracts, method, today);
  return {
    title: locale.t(terms.totalSeaTime),
    rows: row('plain', [
      list(terms.byRank, ranks, rankName, locale),
      gap(LIST_GAP),
      list(terms.byVesselType, types, vesselTypeName, locale),
    ]),
  };
};
