import {type Day, plusDays, plusMonths} from '../days';
import {currentDocuments} from '../documents/current';
import {soonestFirst} from '../documents/groups';
import type {Document} from '../records/document';
import type {Period} from '../sea-time/periods';

// Border officers want six months on a passport, and contracts get extended.
const PASSPORT_MARGIN_MONTHS = 6;
const OTHER_MARGIN_DAYS = 30;

export type ShortfallReason = 'beforeJoining' | 'onBoard' | 'tooSoonAfter';

export interface Shortfall {
  document: Document;
  expiryDate: Day;
  reason: ShortfallReason;
}

const reasonFor = (expiryDate: Day, voyage: Period): ShortfallReason => {
  if (expiryDate < voyage.from) {
    return 'beforeJoining';
  }
  return expiryDate <= voyage.to ? 'onBoard' : 'tooSoonAfter';
};

/** The documents that will not last the voyage, the soonest to expire first. */
export const shortfallsFor = (
  documents: Document[],
  voyage: Period,
): Shortfall[] => {
  const passportMargin = plusMonths(voyage.to, PASSPORT_MARGIN_MONTHS);
  const otherMargin = plusDays(voyage.to, OTHER_MARGIN_DAYS);
  return soonestFirst(currentDocuments(documents)).flatMap(document => {
    const {category, expiryDate} = document;
    const margin = category === 'passport' ? passportMargin : otherMargin;
    return expiryDate && expiryDate <= margin
      ? [{document, expiryDate, reason: reasonFor(expiryDate, voyage)}]
      : [];
  });
};
