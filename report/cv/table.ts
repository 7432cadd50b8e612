import type {Locale} from '../../i18n/locale';
import type {Day} from '../../logbook/days';
import {type Align, cell, type Part, row, widthFor} from './blocks';
import type {Section} from './pages';
import {PAGE_WIDTH, type TextStyle} from './sizes';

export interface Column<Item> {
  /** One for each line of its cells. */
  headings: string[];
  width: number;
  /** Such columns share what the others leave, in proportion to their widths. */
  isFlexible?: boolean;
  align?: Align;
  partsOf(item: Item): Part[];
}

const totalWidth = (columns: {width: number}[]): number =>
  columns.reduce((sum, {width}) => sum + width, 0);

export const table = <Item>(
  title: string,
  columns: Column<Item>[],
  items: Item[],
): Section => {
  const flexible = totalWidth(columns.filter(({isFlexible}) => isFlexible));
  const stretch = 1 + (PAGE_WIDTH - totalWidth(columns)) / flexible;
  const fitted = columns.map(column =>
    column.isFlexible
      ? {...column, width: Math.floor(column.width * stretch)}
      : column,
  );
  return {
    title,
    head: row(
      'columns',
      fitted.map(({width, headings, align}) =>
        cell(
          width,
          headings.map(heading => ['detail', heading]),
          align,
        ),
      ),
    ),
    rows: items.flatMap(item =>
      row(
        'entry',
        fitted.map(({width, partsOf, align}) =>
          cell(width, partsOf(item), align),
        ),
      ),
    ),
  };
};

/** Russian forms leave out the "г." after a year. */
export const tableDate = (day: Day, {date}: Locale): string =>
  date(day).replace(/\sг\.$/, '');

/** Wide enough for the month with the longest name. */
export const dateColumnWidth = (style: TextStyle, locale: Locale): number =>
  widthFor(
    style,
    Array.from({length: 12}, (_, index) =>
      tableDate(`2000-${String(index + 1).padStart(2, '0')}-28`, locale),
    ),
  );
