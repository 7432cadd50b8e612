import {type Day, plusMonths} from '../days';
import {compareText} from '../text';
import type {LabelledDate} from './labelledDates';
import type {Zone} from './machineZone';
import type {DateLabel} from './vocabulary/dateLabels';

interface Validity {
  issueDate?: Day;
  expiryDate?: Day;
}

type Dated = LabelledDate & {day: Day};

// Most trusted first.
const ISSUE_LABELS: DateLabel[] = ['issued', 'examined', 'dated', 'validFrom'];
const EXPIRY_LABELS: DateLabel[] = ['expires', 'validity'];

/** Nobody holds a seafarer's paper younger, and no paper lasts longer. */
const YOUNGEST_HOLDER_MONTHS = 15 * 12;
/** Past dates closer than this are more likely a course than a validity. */
const SHORTEST_VALIDITY_MONTHS = 11;

const withLabel = (dates: Dated[], label?: DateLabel): Dated[] =>
  dates.filter(date => date.label === label);

const withBestLabel = (dates: Dated[], labels: DateLabel[]): Dated[] =>
  labels
    .map(label => withLabel(dates, label))
    .find(found => found.length > 0) ?? [];

/** The dates that could be the document's own, earliest first. */
const candidates = (all: LabelledDate[], zone: Zone, today: Day): Dated[] => {
  const dates = all
    .filter((date): date is Dated => date.day !== undefined)
    .sort((a, b) => compareText(a.day, b.day));
  const births = new Set(withLabel(dates, 'born').map(({day}) => day));
  const latest =
    zone.expiryDate ?? (dates.length > 1 ? dates[dates.length - 1].day : today);
  const longAgo = plusMonths(
    latest < today ? latest : today,
    -YOUNGEST_HOLDER_MONTHS,
  );
  return dates.filter(
    ({day, label}) =>
      day !== zone.birthDate &&
      !births.has(day) &&
      (day > longAgo ||
        (label !== undefined && label !== 'dated') ||
        (label === 'dated' && births.size > 0)),
  );
};

/** Where a page quotes another document's expiry too, its own is by its issue date. */
const nearest = (dates: Dated[], issue?: Dated): Dated | undefined => {
  const distance = ({row}: Dated): number =>
    issue ? Math.abs(row - issue.row - 0.25) : 0;
  return [...dates].sort((a, b) => distance(b) - distance(a)).at(-1);
};

const saysNoExpiry = (all: LabelledDate[]): boolean =>
  all.some(({day, label}) => !day && label && EXPIRY_LABELS.includes(label));

/** The zone first, then labels, then the earliest and latest of the dates left. */
export const chooseDates = (
  all: LabelledDate[],
  zone: Zone,
  today: Day,
): Validity => {
  const dates = candidates(all, zone, today);
  const lastIssueDay =
    zone.expiryDate && zone.expiryDate < today
      ? zone.expiryDate
      : plusMonths(today, 1);
  const past = dates.filter(({day}) => day < lastIssueDay);
  const issue =
    withBestLabel(past, ISSUE_LABELS).at(-1) ??
    withLabel(past).find(({day}) => day <= today);

  const later = dates.filter(({day}) => !issue || day > issue.day);
  const soonest = issue
    ? plusMonths(issue.day, SHORTEST_VALIDITY_MONTHS)
    : today;
  const likely = saysNoExpiry(all)
    ? []
    : later.filter(({day}) => day > today || day >= soonest);
  const expiry =
    withLabel(later, 'extended').at(-1) ??
    nearest(withBestLabel(later, EXPIRY_LABELS), issue) ??
    withLabel(issue?.label || !issue ? later : likely, 'until').at(-1) ??
    withLabel(likely).at(-1);

  const expiryDate = zone.expiryDate ?? expiry?.day;
  const inOrder = issue && (!expiryDate || issue.day < expiryDate);
  return {issueDate: inOrder ? issue.day : undefined, expiryDate};
};
