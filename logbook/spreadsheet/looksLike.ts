import type {Day} from '../days';
import {recogniseRank} from '../sea-time/ranks';
import {recogniseVesselType} from '../sea-time/vesselTypes';
import {datesIn, endsOnBoard} from './cellDates';
import {currencyIn, hasOneNumber, isMeasurement, readImo} from './cellNumbers';
import type {Cell} from './cells';
import {readPaidStatus, saysOnBoard} from './cellWords';
import {readFlag} from './readFlag';
import type {ColumnField} from './types';

const MORE_THAN_A_NUMBER = /[^\d\s.,/)-]/;

/** Whether a cell holds the kind of value that the field takes. */
export const looksLike = (
  field: ColumnField,
  cell: Cell,
  today: Day,
): boolean => {
  const {text} = cell;
  switch (field) {
    case 'signOn':
    case 'plannedEnd':
      return datesIn(cell, today).length === 1;
    case 'signOff':
      return datesIn(cell, today).length === 1 || saysOnBoard(text);
    case 'period':
      return (
        datesIn(cell, today).length === 2 ||
        (datesIn(cell, today).length === 1 && endsOnBoard(text))
      );
    case 'imo':
      return readImo(text) !== undefined;
    case 'flag':
      return readFlag(text) !== undefined;
    case 'rank':
      return recogniseRank(text) !== undefined;
    case 'vesselType':
      return recogniseVesselType(text) !== undefined;
    case 'currency':
      return !hasOneNumber(cell) && currencyIn(text) !== undefined;
    case 'paidStatus':
      return readPaidStatus(text) !== undefined;
    case 'grossTonnage':
    case 'deadweight':
    case 'enginePowerKw':
    case 'enginePowerHp':
      return isMeasurement(cell);
    case 'monthlyWage':
    case 'dayRate':
    case 'totalPay':
    case 'amountPaid':
      return hasOneNumber(cell);
    case 'vesselName':
    case 'company':
    case 'engineType':
    case 'notes':
      return MORE_THAN_A_NUMBER.test(text);
  }
};

/** True of more than half of the cells. */
export const mostLookLike = (
  field: ColumnField,
  cells: Cell[],
  today: Day,
): boolean =>
  cells.filter(cell => looksLike(field, cell, today)).length > cells.length / 2;
