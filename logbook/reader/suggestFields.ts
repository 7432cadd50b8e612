import type {Day} from '../days';
import type {Category} from '../records/document';
import {cellsOf} from './cells';
import {chooseDates} from './chooseDates';
import {documentKind} from './documentKind';
import {documentNumber} from './documentNumber';
import {holderName} from './holderName';
import {labelledDates} from './labelledDates';
import {readZone} from './machineZone';

export interface Suggestions {
  holderName?: string;
  number?: string;
  issueDate?: Day;
  expiryDate?: Day;
  title?: string;
  issuer?: string;
  category?: Category;
}

/**
 * What a recognised page says about its document. A value in doubt is left out:
 * a wrong expiry date would silence the reminders.
 */
export const suggestFields = (
  lines: string[],
  today: Day,
  _ownerName?: string,
): Suggestions => {
  const zone = readZone(lines, today);
  const cells = cellsOf(lines, today);
  const kind = documentKind(cells, zone.category);
  const found: Suggestions = {
    ...kind,
    holderName: holderName(cells, zone.holderName),
    number: documentNumber(cells, kind.category, zone.number),
    ...chooseDates(labelledDates(cells), zone, today),
  };
  return Object.fromEntries(Object.entries(found).filter(([, value]) => value));
};
