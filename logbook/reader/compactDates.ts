import type {Day} from '../days';
import {dayFrom} from './dateParts';
import type {Segment} from './segments';

const LABELS: (Segment['kind'] | undefined)[] = [
  'issued',
  'examined',
  'dated',
  'validFrom',
  'expires',
  'until',
  'validity',
  'born',
];

// "20270312" or "2O270312", the second date of "20270312 to 20320311", and what is left.
const COMPACT_DATES =
  /^([\dO]{8})(?:(?: ?[-–] ?| to | )([\dO]{8}))?(?:[ .,]+(.*))?$/;
// "20270312"
const YEAR_FIRST = /^((?:19|20)\d\d)(\d\d)(\d\d)/;
// "12032027"
const YEAR_LAST = /^(\d\d)(\d\d)((?:19|20)\d\d)/;

const asDate = (text: string, today: Day): Segment => {
  const digits = text.replaceAll('O', '0');
  const day = [
    digits.match(YEAR_FIRST)?.slice(1),
    digits.match(YEAR_LAST)?.slice(1).reverse(),
  ]
    .map(parts => parts && dayFrom(parts, today))
    .find(Boolean);
  return {kind: day ? 'date' : 'text', text, day};
};

/**
 * Eight digits are a date only where a label says so. `labelBefore` stands
 * beside or above the first segment.
 */
export const withCompactDates = (
  segments: Segment[],
  labelBefore: Segment | undefined,
  today: Day,
): Segment[] =>
  segments.flatMap((segment, at) => {
    const [, first, second, rest] = segment.text.match(COMPACT_DATES) ?? [];
    if (!first || !LABELS.includes((segments[at - 1] ?? labelBefore)?.kind)) {
      return segment;
    }
    const dates = [first, second]
      .filter(Boolean)
      .map(text => asDate(text, today));
    return rest ? dates.concat({kind: 'text', text: rest}) : dates;
  });
