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
  'born',
];

// "20270312", or "20270312 20320311" under two labels.
const ONLY_COMPACT_DATES = /^\d{8}(?: \d{8})*\.?$/;
// "20270312"
const YEAR_FIRST = /^((?:19|20)\d\d)(\d\d)(\d\d)/;
// "12032027"
const YEAR_LAST = /^(\d\d)(\d\d)((?:19|20)\d\d)/;

const asDate = (text: string, today: Day): Segment => {
  const day = [
    text.match(YEAR_FIRST)?.slice(1),
    text.match(YEAR_LAST)?.slice(1).reverse(),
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
  segments.flatMap((segment, at) =>
    ONLY_COMPACT_DATES.test(segment.text) &&
    LABELS.includes((segments[at - 1] ?? labelBefore)?.kind)
      ? segment.text.split(' ').map(text => asDate(text, today))
      : segment,
  );
