import {PAY_BASES} from '../records/contract';
import {type ContractFields, phaseOf} from '../sea-time/contracts';
import {tidy} from '../text';
import {readImo} from './cellNumbers';
import type {Entry, ReportProblem} from './entries';
import {type DateContext, readPlannedEnd, readServiceDates} from './readDates';
import {readFlag} from './readFlag';
import {readMeasures} from './readMeasures';
import {readPay} from './readPay';
import {COLUMN_FIELDS, type ColumnField, type SheetProblem} from './types';

interface ReadEntry {
  /** Absent when the row is skipped. */
  contract?: ContractFields;
  needsCurrency: boolean;
  problems: SheetProblem[];
}

const readParticulars = ({cells}: Entry, report: ReportProblem) => {
  const line = (field: ColumnField) => tidy(cells[field]?.text ?? '');
  const code = (
    field: ColumnField,
    read: (text: string) => string | undefined,
  ) => {
    const cell = cells[field];
    const value = cell && read(cell.text);
    if (cell && !value) {
      report(field, 'notRecognised');
    }
    return value;
  };
  return {
    vesselName: line('vesselName'),
    imo: code('imo', readImo),
    flag: code('flag', readFlag) ?? '',
    vesselType: line('vesselType'),
    rank: line('rank'),
    company: line('company'),
    engineType: line('engineType'),
    notes: cells.notes?.text.replaceAll('\r\n', '\n') ?? '',
  };
};

/** A row needs its vessel and its dates. Any other value that cannot be read is left out. */
export const readEntry = (
  entry: Entry,
  context: DateContext,
  usualCurrency: string,
): ReadEntry => {
  const {row, cells, undivided} = entry;
  const problems: SheetProblem[] = [];
  const reporter =
    (isRowSkipped: boolean): ReportProblem =>
    (field, reason) => {
      const text = (cells[field] ?? undivided[field])?.text ?? '';
      problems.push({row, field, text, reason, isRowSkipped});
    };
  const skipRow = reporter(true);
  const skipValue = reporter(false);

  if (!cells.vesselName) {
    skipRow('vesselName', undivided.vesselName ? 'ambiguous' : 'missing');
  }
  const dates = cells.vesselName && readServiceDates(entry, context, skipRow);
  if (!dates) {
    return {needsCurrency: false, problems};
  }
  COLUMN_FIELDS.filter(field => undivided[field]).forEach(field =>
    skipValue(field, 'ambiguous'),
  );
  const isFinished = phaseOf(dates, context.today) === 'finished';
  const read = {
    ...readParticulars(entry, skipValue),
    ...dates,
    plannedEnd: readPlannedEnd(entry, dates.signOn, context, skipValue),
    ...readMeasures(entry, skipValue),
    ...readPay(entry, {isFinished, usualCurrency}, skipValue),
  };
  const hasAmount = [...PAY_BASES, 'amountPaid' as const].some(
    field => read[field] !== undefined,
  );
  return {
    contract: {...read, currency: read.currency ?? usualCurrency},
    needsCurrency: hasAmount && !read.currency,
    problems,
  };
};
