import type {ContractFields} from '../sea-time/contracts';
import {
  isMeasurement,
  type Measure,
  measureNamedIn,
  MEASURES,
  numberIn,
} from './cellNumbers';
import type {Cell} from './cells';
import type {Entry, ReportProblem} from './entries';
import {hasAny, termsIn} from './headingWords';
import type {ProblemReason} from './types';

type Measures = Pick<
  ContractFields,
  'grossTonnage' | 'deadweight' | 'enginePowerKw'
>;

const DECIMALS = 2;
const KW_PER_HORSEPOWER = 0.7457;
const KW_PER_METRIC_HORSEPOWER = 0.7355;

/** What a spreadsheet set to English makes of a typed "23.245". */
const THOUSANDS_AS_DECIMALS = /^\d{1,3}\.\d{3}$/;

const measurementIn = (cell: Cell): number | ProblemReason => {
  if (cell.number === undefined) {
    return isMeasurement(cell) ? numberIn(cell, DECIMALS) : 'notANumber';
  }
  return THOUSANDS_AS_DECIMALS.test(cell.text)
    ? 'ambiguous'
    : numberIn(cell, DECIMALS);
};

const kilowattsOf = (horsepower: number, unit: string): number => {
  const isMetric = hasAny(termsIn(unit), 'metricHorsepower');
  return Math.round(
    horsepower * (isMetric ? KW_PER_METRIC_HORSEPOWER : KW_PER_HORSEPOWER),
  );
};

/** A unit in the cell outranks the column's, and stated kilowatts outrank converted ones. */
export const readMeasures = (
  {cells, headings}: Entry,
  report: ReportProblem,
): Measures => {
  const found: Partial<Record<Measure, number>> = {};
  for (const field of MEASURES) {
    const cell = cells[field];
    if (!cell) {
      continue;
    }
    const value = measurementIn(cell);
    if (typeof value !== 'number') {
      report(field, value);
      continue;
    }
    const measure = measureNamedIn(cell) ?? field;
    found[measure] =
      measure === 'enginePowerHp'
        ? kilowattsOf(value, `${headings[field]} ${cell.text}`)
        : value;
  }
  return {
    grossTonnage: found.grossTonnage,
    deadweight: found.deadweight,
    enginePowerKw: found.enginePowerKw ?? found.enginePowerHp,
  };
};
