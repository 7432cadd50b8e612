import type {Day} from '../days';
import {hasValidImoCheckDigit} from '../sea-time/imo';
import type {Cell} from './cells';
import type {CellPart} from './headingMeanings';
import {mostLookLike} from './looksLike';
import type {Heading} from './readHeading';
import type {ColumnField} from './types';

export interface Column {
  index: number;
  heading: Heading;
  /** Its first few values. */
  samples: Cell[];
  /** What each cell holds, in order. */
  parts: CellPart[];
  /** The parts that are read from this column. */
  fields: ColumnField[];
}

export const withField = (column: Column, field: ColumnField): Column => ({
  ...column,
  parts: [field],
  fields: [field],
});

/** The vessel comes last, since it is the first text that is nothing else. */
const GUESSED: ColumnField[] = [
  'period',
  'signOn',
  'signOff',
  'imo',
  'rank',
  'flag',
  'vesselType',
  'vesselName',
];

/** A bare "Date" or "Period" over single dates does not say which date. */
const isFree = ({fields, parts}: Column): boolean =>
  fields.length === 0 && parts.every(part => part === 'period');

const guessColumn = (
  field: ColumnField,
  columns: Column[],
  today: Day,
): Column | undefined => {
  const has = (wanted: ColumnField) =>
    columns.some(({fields}) => fields.includes(wanted));
  const fitting = (kind: ColumnField, among = columns) =>
    among.filter(
      column => isFree(column) && mostLookLike(kind, column.samples, today),
    );
  if (has(field)) {
    return undefined;
  }
  switch (field) {
    case 'period':
      return has('signOn') ? undefined : fitting(field)[0];
    case 'signOn':
    case 'signOff': {
      // With a date column to spare, it is not plain which is which.
      const wanted = [has('signOn'), has('signOff')].filter(
        found => !found,
      ).length;
      const dated = has('period') ? [] : fitting('signOff');
      return dated.length > wanted || (field === 'signOff' && !has('signOn'))
        ? undefined
        : dated[0];
    }
    case 'imo':
      return fitting(field).find(({samples}) =>
        samples.every(({text}) => hasValidImoCheckDigit(text)),
      );
    case 'flag':
      // Under a heading that we do not know, countries may be a trading area.
      return fitting(
        field,
        columns.filter(({heading}) => !heading.text),
      )[0];
    case 'vesselName':
      return fitting(field).find(
        ({samples}) =>
          !mostLookLike('signOff', samples, today) &&
          !mostLookLike('flag', samples, today),
      );
    default:
      return fitting(field)[0];
  }
};

/** Gives each field that no heading names to a column whose values plainly hold it. */
export const guessColumns = (named: Column[], today: Day): Column[] =>
  GUESSED.reduce((columns, field) => {
    const guessed = guessColumn(field, columns, today);
    return columns.map(column =>
      column === guessed ? withField(column, field) : column,
    );
  }, named);
