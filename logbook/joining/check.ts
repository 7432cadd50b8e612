import {type Day, plusDays, plusMonths} from '../days';
import {currentDocuments, ownDocuments} from '../documents/current';
import {isVaccinationOrDrugTest} from '../documents/tradeNames';
import type {Document} from '../records/document';
import type {Period} from '../sea-time/periods';
import {compareText} from '../text';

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
  return ownDocuments(currentDocuments(documents))
    .flatMap(document => {
      const {category, expiryDate} = document;
      const margin = category === 'passport' ? passportMargin : otherMargin;
      // A margin past the year 9999 is no day, and does not compare as one.
      return expiryDate && (expiryDate <= voyage.to || expiryDate <= margin)
        ? [{document, expiryDate, reason: reasonFor(expiryDate, voyage)}]
        : [];
    })
    .sort((a, b) => compareText(a.expiryDate, b.expiryDate));
};

const ESSENTIALS = ['passport', 'medical'] as const;
export type Essential = (typeof ESSENTIALS)[number];

/** Nobody joins without these two. Both always expire, so one with no date proves nothing. */
export const missingEssentials = (documents: Document[]): Essential[] => {
  const dated = ownDocuments(currentDocuments(documents)).filter(
    ({category, title, expiryDate}) =>
      expiryDate && !(category === 'medical' && isVaccinationOrDrugTest(title)),
  );
  return ESSENTIALS.filter(
    essential => !dated.some(({category}) => category === essential),
  );
};
