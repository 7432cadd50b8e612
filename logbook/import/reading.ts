import type {Day} from '../days';
import {type DateChoices, dateChoices} from '../reader/dateChoices';
import {suggestFields, type Suggestions} from '../reader/suggestFields';

/** What the reader makes of one or more pages. */
export interface Reading extends DateChoices {
  suggestions: Suggestions;
}

export const readPage = (
  lines: string[],
  today: Day,
  ownerName: string,
): Reading => ({
  suggestions: suggestFields(lines, today, ownerName),
  ...dateChoices(lines, today),
});

/** Of several pages of one document, the first that has a value gives it. */
export const combinedReading = (readings: Reading[]): Reading => {
  const firstWith = (field: keyof Suggestions): Reading | undefined =>
    readings.find(({suggestions}) => suggestions[field]);
  return {
    suggestions: Object.assign(
      {},
      ...readings.map(({suggestions}) => suggestions).reverse(),
    ),
    ambiguous: {
      issueDate: firstWith('issueDate')?.ambiguous.issueDate,
      expiryDate: firstWith('expiryDate')?.ambiguous.expiryDate,
    },
    validMonths: readings.find(each => each.validMonths)?.validMonths,
  };
};
