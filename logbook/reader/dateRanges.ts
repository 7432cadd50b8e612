import {type Day, plusMonths} from '../days';
import type {Segment} from './segments';
import type {DateLabel} from './vocabulary/dateLabels';

/** What the page says that each of its dates is. */
export type Labelling = Map<Segment, DateLabel>;

/** A shorter stretch is more likely a course or a voyage than a validity. */
const SHORTEST_VALIDITY_MONTHS = 11;

// The "to" of "3 May to 7 May", or the "r. do" of "3.05.2027 r. do 7.05.2027".
const RANGE_WORD =
  /^(?:[rг]\. )?(?:to|and|through|until|till|do|bis|bis zum|tot|tot en met|t\/m|au|al|hasta|по|до)$/i;
const STARTS_VALIDITY: (DateLabel | undefined)[] = ['validFrom', 'validity'];
const VAGUE_LABELS: (DateLabel | undefined)[] = ['from', 'dated', undefined];

export const couldBeValidity = (from: Day, to: Day): boolean =>
  to >= plusMonths(from, SHORTEST_VALIDITY_MONTHS);

/** Labels both ends of each "3 May to 7 May" among the segments. */
export const labelRanges = (
  segments: Segment[],
  labelling: Labelling,
): void => {
  segments.forEach((first, at) => {
    const [next, afterNext] = segments.slice(at + 1, at + 3);
    const last = next && RANGE_WORD.test(next.text) ? afterNext : next;
    if (!first.day || !last?.day) {
      return;
    }
    const label = labelling.get(first);
    const isRange = (labelling.get(last) ?? 'until') === 'until';
    const isCourse =
      label === 'otherDate' ||
      (VAGUE_LABELS.includes(label) && !couldBeValidity(first.day, last.day));
    if (isRange && STARTS_VALIDITY.includes(label)) {
      labelling.set(first, 'validFrom').set(last, 'expires');
    } else if (isRange && isCourse) {
      labelling.set(first, 'otherDate').set(last, 'otherDate');
    }
  });
};
