import type {Locale} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {groupBy} from '../../logbook/groupBy';
import type {Contract} from '../../logbook/records/contract';
import {GROUP_KEYS} from '../../logbook/sea-time/breakdown';
import {rankName} from '../../logbook/sea-time/ranks';
import {brand, lightColors} from '../../theme/colors';
import {
  type Block,
  type Cell,
  cell,
  row,
  widthFor,
  wrappingRow,
} from './blocks';
import {html} from './html';
import {messages} from './messages';
import {PAGE_WIDTH, TEXT_STYLES} from './sizes';

/** From the latest rank back. Neighbours differ in lightness too, for grey printers. */
const RANK_COLORS = [
  brand.navy,
  '#3D8BD9',
  '#EDBE5A',
  '#1F7A63',
  '#C3B1E6',
  '#A8432A',
  '#9CCB86',
  '#7A2E6B',
];
const EARLIER_RANKS_COLOR = lightColors.outline;

const SWATCH_WIDTH = 14;
const ENTRY_GAP = 8;

interface Legend {
  rows: Block[];
  colorOf(contract: Contract): string;
}

const entry = (color: string, name: string): Cell => {
  const width = Math.min(
    PAGE_WIDTH,
    SWATCH_WIDTH + widthFor('small', [name]) + ENTRY_GAP,
  );
  const swatch = {
    html: html`<div class="swatch" style="background:${color}"></div>`,
    height: TEXT_STYLES.small.height,
  };
  return cell(
    width,
    row('plain', [
      cell(SWATCH_WIDTH, [swatch]),
      cell(width - SWATCH_WIDTH, [['small', name]]),
    ]),
  );
};

/** Takes the contracts newest first. */
export const rankLegend = (
  contracts: Contract[],
  {t, language}: Locale,
): Legend => {
  const ranks = groupBy(contracts, GROUP_KEYS.rank);
  const keys = [...ranks.keys()];
  const entries = [...ranks.values()]
    .slice(0, RANK_COLORS.length)
    .map(([{rank}], index) =>
      entry(RANK_COLORS[index], rankName(rank, language) || t(terms.notStated)),
    );
  if (ranks.size > RANK_COLORS.length) {
    entries.push(entry(EARLIER_RANKS_COLOR, t(messages.earlierRanks)));
  }
  return {
    rows: wrappingRow('spaced', PAGE_WIDTH, entries),
    colorOf: contract =>
      RANK_COLORS[keys.indexOf(GROUP_KEYS.rank(contract))] ??
      EARLIER_RANKS_COLOR,
  };
};
