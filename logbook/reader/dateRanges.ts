import {type Day, plusMonths} from '../days';
import type {Piece} from './pieces';
import type {DateLabel} from './vocabulary/dateLabels';

/** What the page says that each of its dates is. */
export type Labelling = Map<Piece, DateLabel>;

/** A shorter stretch is more likely a course or a voyage than a validity. */
const SHORTEST_VALIDITY_MONTHS = 11;

const RANGE_WORD =
  /^(?:[rг]\. )?(?:to|and|through|until|till|do|bis|bis zum|tot|tot en met|t\/m|au|al|hasta|по|до)$/i;
const STARTS_VALIDITY: (DateLabel | undefined)[] = ['validFrom', 'validity'];
const SAYS_NOTHING: (DateLabel | undefined)[] = ['from', 'dated', undefined];

export const couldBeValidity = (from: Day, to: Day): boolean =>
  to >= plusMonths(from, SHORTEST_VALIDITY_MONTHS);

/** Labels both ends of each "3 May to 7 May" among the pieces. */
export const labelRanges = (pieces: Piece[], labelling: Labelling): void => {
  pieces.forEach((first, at) => {
    const [next, afterNext] = pieces.slice(at + 1, at + 3);
    const last = next && RANGE_WORD.test(next.text) ? afterNext : next;
    if (!first.day || !last?.day) {
      return;
    }
    const label = labelling.get(first);
    const endsOpenly = (labelling.get(last) ?? 'until') === 'until';
    const isCourse =
      label === 'otherDate' ||
      (SAYS_NOTHING.includes(label) && !couldBeValidity(first.day, last.day));
    if (endsOpenly && STARTS_VALIDITY.includes(label)) {
      labelling.set(first, 'validFrom').set(last, 'expires');
    } else if (endsOpenly && isCourse) {
      labelling.set(first, 'otherDate').set(last, 'otherDate');
    }
  });
};
