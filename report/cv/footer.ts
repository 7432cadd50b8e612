import type {Locale} from '../../i18n/locale';
import {type Block, cell, row, widthFor} from './blocks';
import type {Career} from './career';
import {messages} from './messages';
import {PAGE_WIDTH} from './sizes';

const NUMBER_WIDTH = 64;

/** The header has the whole name, however long. */
const MOST_NAME_LINES = 4;

/** Its height is the same on every page. */
export const footer = (
  {profile, today}: Career,
  {t, date}: Locale,
  page: number,
  pages: number,
): Block[] => {
  const asOf = t(messages.asOf, {date: date(today)});
  const asOfWidth = widthFor('label', [asOf]);
  const name = cell(PAGE_WIDTH - asOfWidth - NUMBER_WIDTH, [
    ['strong', profile.fullName],
  ]);
  return row('footer', [
    {...name, blocks: name.blocks.slice(0, MOST_NAME_LINES)},
    cell(asOfWidth, [['label', asOf]], 'right'),
    cell(NUMBER_WIDTH, [['strong', `${page} / ${pages}`]], 'right'),
  ]);
};
