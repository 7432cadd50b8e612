import {hasAny, type Term} from './headingWords';
import type {ColumnField} from './types';

/** A doubtful heading counts only where the values bear it out. */
export const CONFIDENCE = {doubtful: 0, likely: 1, sure: 2};
const {doubtful, likely, sure} = CONFIDENCE;

export type CellPart = ColumnField | 'ignored';

export type Meaning = [part: CellPart, confidence: number];

/** The first that applies wins, so "Vessel flag" is a flag. */
const PARTICULARS: [Term[], ...Meaning][] = [
  [['other', 'otherTable', 'place', 'net'], 'ignored', doubtful],
  [['imo'], 'imo', sure],
  [['flag'], 'flag', sure],
  [['kilowatts'], 'enginePowerKw', sure],
  [['horsepower', 'metricHorsepower'], 'enginePowerHp', sure],
  [['power'], 'enginePowerKw', likely],
  [['rank'], 'rank', sure],
  [['engine'], 'engineType', sure],
  [['deadweight'], 'deadweight', sure],
  [['gross'], 'grossTonnage', sure],
  [['tonnage'], 'grossTonnage', likely],
  [['currency'], 'currency', sure],
  [['notes'], 'notes', sure],
  [['agent'], 'company', likely],
  [['company'], 'company', sure],
  [['country'], 'flag', doubtful],
];

export const payMeaning = (terms: Term[]): Meaning | undefined => {
  const has = (...wanted: Term[]) => hasAny(terms, ...wanted);
  if (!has('wage', 'rate', 'earnings', 'paid') || has('rank')) {
    return undefined;
  }
  const countsDaysPaid =
    has('day', 'month') && !has('wage', 'rate', 'earnings');
  if (has('other', 'year', 'date') || countsDaysPaid) {
    return ['ignored', doubtful];
  }
  const confidence = has('unknown', 'currency') ? likely : sure;
  if (has('day', 'month')) {
    return [has('month') ? 'monthlyWage' : 'dayRate', confidence];
  }
  if (has('paid')) {
    return [has('amount') ? 'amountPaid' : 'paidStatus', confidence];
  }
  if (has('total', 'contract', 'earnings')) {
    return ['totalPay', confidence];
  }
  // A bare "Rate" may be for a day or for a month.
  return has('wage') ? ['monthlyWage', confidence] : ['ignored', doubtful];
};

export const dateMeaning = (terms: Term[]): Meaning | undefined => {
  const has = (...wanted: Term[]) => hasAny(terms, ...wanted);
  const subjects = has('date') ? terms.filter(term => term !== 'place') : terms;
  if (
    has('name', 'type') ||
    PARTICULARS.some(([named]) => hasAny(subjects, ...named))
  ) {
    return undefined;
  }
  const starts = has('signOn', 'start');
  const ends = has('signOff', 'end');
  const confidence = has('signOn', 'signOff') ? sure : likely;
  if (has('planned')) {
    return starts
      ? ['ignored', doubtful]
      : ['plannedEnd', ends ? sure : doubtful];
  }
  if (starts !== ends && !(has('from') && has('end'))) {
    return [starts ? 'signOn' : 'signOff', confidence];
  }
  if (has('vessel') && !has('date', 'period')) {
    return undefined;
  }
  if (starts || ends || (has('from') && has('to'))) {
    return ['period', doubtful];
  }
  if (has('from', 'to')) {
    return [
      has('from') ? 'signOn' : 'signOff',
      has('unknown') ? doubtful : likely,
    ];
  }
  return has('period', 'date', 'onBoard') ? ['period', doubtful] : undefined;
};

export const particularMeaning = (terms: Term[]): Meaning | undefined => {
  const has = (...wanted: Term[]) => hasAny(terms, ...wanted);
  const particular = PARTICULARS.find(([named]) => has(...named));
  const saysMore = has(
    'unknown',
    'contract',
    'rankOrOther',
    'day',
    'month',
    'year',
  );
  if (particular) {
    const [, part, confidence] = particular;
    return [part, saysMore ? Math.min(likely, confidence) : confidence];
  }
  if (has('type')) {
    return ['vesselType', saysMore && !has('vessel') ? doubtful : sure];
  }
  if (has('rankOrOther')) {
    return ['rank', doubtful];
  }
  if (has('vessel')) {
    return ['vesselName', saysMore ? likely : sure];
  }
  return has('name') && !saysMore ? ['vesselName', doubtful] : undefined;
};
