import Papa from 'papaparse';
import {type Bytes, textOf} from '../bytes';
import {MAX_COLUMNS, numberedRows, type Sheet, textCell} from './cells';
import {readWorkbook} from './readWorkbook';
import {MAX_SHEET_MEGABYTES, MAX_SHEET_ROWS, SpreadsheetError} from './types';

const MAX_BASE64_LENGTH = Math.ceil((MAX_SHEET_MEGABYTES * 2 ** 20) / 3) * 4;

/** .xlsx and .ods, .xls, and what Excel saves as "Unicode text". */
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xd0\xcf\x11\xe0', '\xff\xfe'];
/** Anything binary, PDF, RTF, JSON and HTML. */
const ANOTHER_TYPE = /\0|^\s*(?:%PDF-|[{<])/;

const DELIMITERS = ['\t', ';', ',', '|'];
const EXCEL_DELIMITER_LINE = /^\ufeff?(?:sep=.\n)?/;
const OPENING_QUOTE =
  /(^|[\t;,|])"((?! *(?:[\t;,|]|$))[^"]*(?:""[^"]*)*" *(?=[\t;,|]|$))?/gm;

const decode = (bytes: Bytes): string => {
  try {
    return textOf(bytes);
  } catch {
    throw new SpreadsheetError('oldCodePage');
  }
};

/** A ditto mark would open a quoted cell and swallow the next rows. After a space it is text. */
const keepBareQuotes = (text: string): string =>
  text.replace(OPENING_QUOTE, (whole, before: string, quoted?: string) =>
    quoted ? whole : `${before} "`,
  );

const readText = (bytes: Bytes): Sheet => {
  // The library expects one kind of line end, and rows pasted together have several.
  const lines = decode(bytes).replace(/\r\n?/g, '\n');
  const text = keepBareQuotes(lines.replace(EXCEL_DELIMITER_LINE, ''));
  const {data, meta} = Papa.parse<string[]>(text, {
    delimitersToGuess: DELIMITERS,
    preview: MAX_SHEET_ROWS,
    // Only then does the cursor show where the rows that were read end.
    fastMode: false,
  });
  return {
    rows: numberedRows(
      data.map(row => row.slice(0, MAX_COLUMNS).map(textCell)),
    ),
    hasTooManyRows: /[^\s;,|"]/.test(text.slice(meta.cursor)),
  };
};

/** The cells of a file. Throws a SpreadsheetError if it has to be refused. */
export const readSheets = (base64: string): Sheet[] => {
  if (base64.length > MAX_BASE64_LENGTH) {
    throw new SpreadsheetError('tooLarge');
  }
  const bytes = atob(base64);
  if (WORKBOOK_SIGNATURES.some(signature => bytes.startsWith(signature))) {
    return readWorkbook(base64);
  }
  if (ANOTHER_TYPE.test(bytes)) {
    throw new SpreadsheetError('unreadable');
  }
  return [readText(bytes)];
};
