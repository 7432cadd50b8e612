import type {Day} from '../days';
import {readPage} from './page';
import {readValidity} from './validity';
import {readValidMonths} from './validMonths';

export interface DateChoices {
  /** Both readings of a suggested date, day first and then month first. */
  ambiguous: {issueDate?: [Day, Day]; expiryDate?: [Day, Day]};
  /** From "valid for five years", where there is an issue date and no end date. */
  validMonths?: number;
}

/** The dates that only the user can settle. */
export const dateChoices = (lines: string[], today: Day): DateChoices => {
  const [suggested, monthFirst] = readValidity(
    readPage(lines, today),
    today,
  ).map(({chosen}) => chosen);
  const ambiguous: DateChoices['ambiguous'] = {};
  for (const field of ['issueDate', 'expiryDate'] as const) {
    const [one, other] = [suggested[field], monthFirst?.[field]];
    if (one && other && one !== other) {
      ambiguous[field] = [one, other];
    }
  }
  const {issueDate, expiryDate} = suggested;
  const months = !expiryDate && readValidMonths(lines);
  return issueDate && months ? {ambiguous, validMonths: months} : {ambiguous};
};
