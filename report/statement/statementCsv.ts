import Papa from 'papaparse';
import type {Locale, Message} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {minorUnitDigits, toMajorUnits} from '../../logbook/sea-time/currencies';
import type {Earnings} from '../../logbook/sea-time/earnings';
import type {Statement, StatementRow} from '../../logbook/sea-time/statement';
import {messages} from './messages';

// Without it Excel reads the file in the system's own code page.
const BYTE_ORDER_MARK = '\ufeff';

const LOOKS_LIKE_FORMULA = /^\s*[=+\-@]/;

export const statementName = (year: string, {t}: Locale): string =>
  t(messages.fileName, {year: year.replace('/', '-')});

type Cells = (string | number)[];

const moneyCells = (
  currency: string,
  earnings: Earnings | undefined,
  {decimalMark}: Locale,
): Cells => [
  currency,
  ...(['earned', 'paid', 'unpaid'] as const).map(amount =>
    earnings
      ? toMajorUnits(earnings[amount], currency)
          .toFixed(minorUnitDigits(currency))
          .replace('.', decimalMark)
      : '',
  ),
];

const rowCells = (
  {contract, served, days, earnings, isEstimate}: StatementRow,
  locale: Locale,
): Cells => [
  contract.vesselName,
  contract.imo ?? '',
  locale.country(contract.flag),
  served?.from ?? '',
  served?.to ?? '',
  days,
  ...moneyCells(contract.currency, earnings, locale),
  earnings ? locale.t(isEstimate ? messages.estimate : messages.actual) : '',
];

const totalsCells = (
  {rows, seaDays, totals}: Statement,
  locale: Locale,
): Cells[] => {
  const {t} = locale;
  const upToDays = (label: Message): Cells => [t(label), '', '', '', ''];
  const sharedDays = rows.reduce((sum, {days}) => sum + days, 0) - seaDays;
  return [
    ...(sharedDays > 0
      ? [[...upToDays(messages.sharedDays), -sharedDays]]
      : []),
    [...upToDays(messages.totalDays), seaDays],
    ...totals.map(total => {
      const hasEstimate = rows.some(
        row => row.isEstimate && row.contract.currency === total.currency,
      );
      return [
        ...upToDays(messages.total),
        '',
        ...moneyCells(total.currency, total, locale),
        t(hasEstimate ? messages.estimate : messages.actual),
      ];
    }),
  ];
};

export const statementCsv = (statement: Statement, locale: Locale): string => {
  const data = [
    ...statement.rows.map(row => rowCells(row, locale)),
    ...totalsCells(statement, locale),
  ];
  const fields = [
    messages.vessel,
    messages.imo,
    messages.flag,
    messages.from,
    messages.to,
    messages.days,
    messages.currency,
    terms.earned,
    terms.paid,
    terms.unpaid,
    messages.basis,
  ].map(message => locale.t(message));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      {fields, data},
      {
        // Where decimals follow a comma, Excel expects semicolons between cells.
        delimiter: locale.decimalMark === ',' ? ';' : ',',
        escapeFormulae: LOOKS_LIKE_FORMULA,
      },
    )
  );
};
