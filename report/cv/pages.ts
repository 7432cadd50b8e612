import type {Locale} from '../../i18n/locale';
import {type Block, cell, heightOf, row} from './blocks';
import {messages} from './messages';
import {PAGE_WIDTH} from './sizes';

/** One without rows is not printed. */
export interface Section {
  title?: string;
  /** Printed under the title on each page that the section reaches. */
  head?: Block[];
  rows: Block[];
}

const TALLEST_UNBROKEN_SECTION = 200;
const FEWEST_ROWS_ON_A_PAGE = 2;

/** The groups of rows between which a page may end. */
const unbrokenGroups = (rows: Block[]): Block[][] => {
  if (heightOf(rows) <= TALLEST_UNBROKEN_SECTION) {
    return [rows];
  }
  const middle = [...rows];
  const first = middle.splice(0, FEWEST_ROWS_ON_A_PAGE);
  const last = middle.splice(-FEWEST_ROWS_ON_A_PAGE);
  return [first, ...middle.map(each => [each]), last];
};

const headingOf = (title: string | undefined, head: Block[] = []): Block[] =>
  title
    ? [...row('heading', [cell(PAGE_WIDTH, [['title', title]])]), ...head]
    : head;

/** Fills pages of that height. A heading goes wherever its first rows go. */
export const paginate = (
  sections: Section[],
  height: number,
  {t}: Locale,
): Block[][] => {
  const pages: Block[][] = [[]];
  let used = 0;
  for (const {title, head, rows} of sections) {
    const groups = unbrokenGroups(rows).filter(group => group.length > 0);
    for (const [index, group] of groups.entries()) {
      let blocks = index === 0 ? [...headingOf(title, head), ...group] : group;
      if (used + heightOf(blocks) > height) {
        pages.push([]);
        used = 0;
        if (index > 0) {
          const continued = title && t(messages.continued, {title});
          blocks = [...headingOf(continued, head), ...group];
        }
      }
      pages[pages.length - 1].push(...blocks);
      used += heightOf(blocks);
    }
  }
  return pages;
};
