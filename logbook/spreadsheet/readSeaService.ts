import type {Day} from '../days';
import {tidy} from '../text';
import {assignColumns} from './assignColumns';
import {type Cell, filled} from './cells';
import {chooseTables, haveSameLayout} from './chooseTables';
import {readFileDates} from './dateOrder';
import {entriesOf} from './entries';
import type {Table} from './findTables';
import type {Column} from './guessColumns';
import {readEntry} from './readEntry';
import {readSheets} from './readSheets';
import {tidyTable} from './tidyTable';
import {
  type ReadOptions,
  type SeaServiceSheet,
  type SheetColumn,
  SpreadsheetError,
} from './types';

const USUAL_CURRENCY = 'USD';

const DATE_FIELDS = ['signOn', 'signOff', 'period', 'plannedEnd'] as const;

const tablesIn = (base64: string, today: Day): Table[] => {
  const sheets = readSheets(base64);
  if (
    sheets.every(
      ({rows, hasTooManyRows}) => rows.length === 0 && !hasTooManyRows,
    )
  ) {
    throw new SpreadsheetError('empty');
  }
  const tables = chooseTables(sheets, today);
  if (tables.some(({sheet}) => sheet.hasTooManyRows)) {
    throw new SpreadsheetError('tooManyRows');
  }
  return tables.map(table => tidyTable(table, today));
};

const describeColumn = ({
  index,
  heading,
  samples,
  fields: [field, ...others],
}: Column): SheetColumn => ({
  index,
  heading: heading.text,
  sample: tidy(samples[0]?.text ?? ''),
  field,
  otherFields: others.length > 0 ? others : undefined,
});

/**
 * Finds the contracts in a workbook, or in rows of UTF-8 text.
 * Throws a SpreadsheetError when the file is refused whole.
 */
export const readSeaService = (
  base64: string,
  today: Day,
  options: ReadOptions = {},
): SeaServiceSheet => {
  const tables = tablesIn(base64, today);
  // The user sees the first table's columns, so changes reach only tables like it.
  const columns = tables.map(table =>
    assignColumns(
      table,
      today,
      haveSameLayout(table, tables[0]) ? options.columns : {},
    ),
  );
  const entries = tables.flatMap(({rows}, index) =>
    entriesOf(rows, columns[index], today),
  );

  const {order, example, readingsOf} = readFileDates(
    entries.flatMap(({cells}) =>
      filled(DATE_FIELDS.map(field => cells[field])),
    ),
    DATE_FIELDS.map(field => entries[0]?.headings[field] ?? ''),
    today,
  );
  const chosenOrder = example ? options.dateOrder ?? order : order;
  const daysIn = (cell: Cell) =>
    readingsOf(cell).map(readings => readings[chosenOrder]);
  const latestSignOn = filled(
    entries.map(({cells}) => cells.signOn ?? cells.period),
  )
    .flatMap(cell => daysIn(cell)[0] ?? [])
    .filter(day => day <= today)
    .sort()
    .at(-1);

  const read = entries.map(entry =>
    readEntry(
      entry,
      {today, daysIn, latestSignOn},
      options.currency ?? USUAL_CURRENCY,
    ),
  );
  return {
    contracts: read.flatMap(({contract}) => contract ?? []),
    needsDateOrder: example !== undefined && !options.dateOrder,
    dateExample: example,
    needsCurrency: read.some(({needsCurrency}) => needsCurrency),
    columns: columns[0].map(describeColumn),
    problems: read.flatMap(({problems}) => problems),
  };
};
