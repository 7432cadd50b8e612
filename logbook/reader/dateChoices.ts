import {type Day, plusMonths} from '../days';
import {readPage} from './page';
import {readValidity} from './validity';
import {validMonths} from './validMonths';

export interface DateChoices {
  /** Both readings of a suggested date, day first and then month first. */
  ambiguous: {issueDate?: [Day, Day]; expiryDate?: [Day, Day]};
  /** The suggested issue date plus "valid for five years", where no end date is printed. */
  workedOutExpiry?: Day;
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
  const months = !expiryDate && validMonths(lines);
  return issueDate && months
    ? {ambiguous, workedOutExpiry: plusMonths(issueDate, months)}
    : {ambiguous};
};
