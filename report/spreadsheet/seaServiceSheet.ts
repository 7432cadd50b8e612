import {type CellObject, utils, write} from '@e965/xlsx';
import type {Locale} from '../../i18n/locale';
import {type Day, daysBetween} from '../../logbook/days';
import type {Contract} from '../../logbook/records/contract';
import {
  type ContractFields,
  newestFirst,
} from '../../logbook/sea-time/contracts';
import {nameIn} from '../../logbook/sea-time/names';
import {DAY_ZERO} from '../../logbook/spreadsheet/cellDates';
import {ON_BOARD, PAID_STATUS_WORDS} from '../../logbook/spreadsheet/cellWords';
import {columnName} from '../../logbook/spreadsheet/columnNames';
import {readFlag} from '../../logbook/spreadsheet/readFlag';
import {PARTICULARS, WAGES} from '../../logbook/spreadsheet/types';

interface SheetOptions {
  withWages: boolean;
  today: Day;
}

type Field = keyof ContractFields;

const SHEET_NAME = {
  names:
    'Sea service, Praktyka pływania, Seefahrtzeit, Vaartijd, Service en mer, Embarques, Плавательный стаж',
};

const DATE_FORMAT = 'dd mmm yyyy';

// In characters.
const NARROWEST_COLUMN = DATE_FORMAT.length;
const WIDEST_COLUMN = 50;
const COLUMN_MARGIN = 3;

const plainCell = (value?: string | number): CellObject | undefined => {
  if (typeof value === 'number') {
    return {t: 'n', v: value};
  }
  // The text format keeps "=1+1" and "2/O" as they are even after an edit.
  return value ? {t: 's', v: value, z: '@'} : undefined;
};

const dateCell = (day?: Day): CellObject | undefined =>
  day ? {t: 'n', v: daysBetween(DAY_ZERO, day), z: DATE_FORMAT} : undefined;

/** The code stands in for a name that two countries share, such as Congo. */
const flagName = (code: string, {country}: Locale): string =>
  readFlag(country(code)) === code ? country(code) : code;

const cellOf = (
  contract: Contract,
  field: Field,
  locale: Locale,
  today: Day,
): CellObject | undefined => {
  switch (field) {
    case 'signOn':
    case 'plannedEnd':
      return dateCell(contract[field]);
    case 'signOff':
      return !contract.signOff && contract.signOn <= today
        ? plainCell(nameIn(locale.language, ON_BOARD))
        : dateCell(contract.signOff);
    case 'flag':
      return plainCell(flagName(contract.flag, locale));
    case 'paidStatus':
      return plainCell(
        nameIn(locale.language, PAID_STATUS_WORDS[contract.paidStatus]),
      );
    default:
      return plainCell(contract[field]);
  }
};

const widthOf = (cells: (CellObject | undefined)[]): number => {
  const lengths = cells.map(cell => String(cell?.v ?? '').length);
  return (
    Math.min(WIDEST_COLUMN, Math.max(NARROWEST_COLUMN, ...lengths)) +
    COLUMN_MARGIN
  );
};

/** An .xlsx workbook as base64, with a row for each contract, newest first. */
export const seaServiceSheet = (
  contracts: Contract[],
  locale: Locale,
  {withWages, today}: SheetOptions,
): string => {
  const fields: Field[] = [
    ...PARTICULARS,
    ...(withWages ? WAGES : []),
    'notes',
  ];
  const rows = [
    fields.map(field => plainCell(columnName(field, locale.language))),
    ...newestFirst(contracts).map(contract =>
      fields.map(field => cellOf(contract, field, locale, today)),
    ),
  ];
  const sheet = utils.aoa_to_sheet(rows, {dense: true});
  sheet['!cols'] = fields.map((_, index) => ({
    wch: widthOf(rows.map(row => row[index])),
  }));
  return write(utils.book_new(sheet, nameIn(locale.language, SHEET_NAME)), {
    type: 'base64',
    bookType: 'xlsx',
    // Otherwise the library stores text as if it were a formula's result.
    bookSST: true,
  });
};
