import Papa from 'papaparse';
import type {Locale} from '../../i18n/locale';
import {terms} from '../../i18n/messages';
import {minorUnitDigits, toMajorUnits} from '../../logbook/sea-time/currencies';
import type {StatementRow} from '../../logbook/sea-time/statement';
import {messages} from './messages';

// Without it Excel reads the file in the system's own code page.
const BYTE_ORDER_MARK = '\ufeff';

const LOOKS_LIKE_FORMULA = /^\s*[=+\-@]/;

export const statementName = (year: string, {t}: Locale): string =>
  t(messages.fileName, {year: year.replace('/', '-')});

const cellsOf = (
  {contract, served, days, earnings}: StatementRow,
  locale: Locale,
): (string | number)[] => {
  const {currency} = contract;
  const amount = (minorUnits: number | undefined): string =>
    minorUnits === undefined
      ? ''
      : toMajorUnits(minorUnits, currency)
          .toFixed(minorUnitDigits(currency))
          .replace('.', locale.decimalMark);
  return [
    contract.vesselName,
    contract.imo ?? '',
    locale.country(contract.flag),
    served.from,
    served.to,
    days,
    currency,
    amount(earnings?.earned),
    amount(earnings?.paid),
    amount(earnings?.unpaid),
  ];
};

export const statementCsv = (rows: StatementRow[], locale: Locale): string => {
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
  ].map(message => locale.t(message));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      {fields, data: rows.map(row => cellsOf(row, locale))},
      {
        // Where decimals follow a comma, Excel expects semicolons between cells.
        delimiter: locale.decimalMark === ',' ? ';' : ',',
        escapeFormulae: LOOKS_LIKE_FORMULA,
      },
    )
  );
};
