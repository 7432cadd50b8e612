import type {Day} from '../days';

export interface DateChoices {
  /** Both readings of a suggested date, day first and then month first. */
  ambiguous: {issueDate?: [Day, Day]; expiryDate?: [Day, Day]};
  /** The end of "valid for five years", where the page prints no end date. */
  workedOutExpiry?: Day;
}

/** The dates that only the user can settle. */
export const dateChoices = (_lines: string[], _today: Day): DateChoices => ({
  ambiguous: {},
});
