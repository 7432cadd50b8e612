import {type Day, plusDays, plusMonths} from '../days';
import {compareText} from '../text';
import {couldBeValidity} from './dateRanges';
import {issueBeforeExpiry} from './issueBeforeExpiry';
import type {LabelledDate} from './labelledDates';
import type {Zone} from './machineZone';
import type {Page} from './page';
import type {DateLabel} from './vocabulary/dateLabels';

export interface Validity {
  issueDate?: Day;
  expiryDate?: Day;
}

type Dated = LabelledDate & {day: Day};

// Most trusted first.
const ISSUE_LABELS: DateLabel[] = ['issued', 'examined', 'dated', 'validFrom'];
const EXPIRY_LABELS: DateLabel[] = ['expires', 'validity'];

/** Nobody holds a seafarer's paper younger, and no paper lasts longer. */
const YOUNGEST_HOLDER_MONTHS = 15 * 12;
/** Ten years, and the months that some states carry over from the last one. */
const LONGEST_PASSPORT_MONTHS = 11 * 12;
/** A paper may be dated a little ahead of the day that it is handed over. */
const POSTDATED_MONTHS = 1;

const withLabel = (dates: Dated[], label: DateLabel): Dated[] =>
  dates.filter(date => date.label === label);

const withBestLabel = (dates: Dated[], labels: DateLabel[]): Dated[] =>
  labels
    .map(label => withLabel(dates, label))
    .find(found => found.length > 0) ?? [];

/** Takes out what is called a birth date, and what is old enough to be one. */
const withoutBirthDates = (dates: Dated[], zone: Zone, today: Day): Dated[] => {
  const births = new Set(withLabel(dates, 'born').map(({day}) => day));
  // A lone date has no other to be measured against.
  const latest =
    zone.expiryDate ?? (dates.length > 1 ? dates[dates.length - 1].day : today);
  const longAgo = plusMonths(
    latest < today ? latest : today,
    -YOUNGEST_HOLDER_MONTHS,
  );
  const hasClearLabel = ({label}: Dated): boolean =>
    label !== undefined && label !== 'dated';
  return dates
    .filter(({day}) => day !== zone.birthDate && !births.has(day))
    .filter(date => date.day > longAgo || hasClearLabel(date));
};

const withoutQuotedDates = (dates: Dated[]): Dated[] => {
  const own = dates.filter(({isQuoted}) => !isQuoted);
  return own.length > 0 ? own : dates;
};

const chooseIssue = (dates: Dated[], today: Day): Dated | undefined => {
  const latest = plusMonths(today, POSTDATED_MONTHS);
  const possible = dates.filter(({day}) => day <= latest);
  return (
    withBestLabel(possible, ISSUE_LABELS).at(-1) ??
    possible.find(
      ({day, label}) => day <= today && (!label || label === 'from'),
    )
  );
};

/** Where a page quotes another document's expiry too, its own is by its issue date. */
const nearestTo = (
  issue: Dated | undefined,
  dates: Dated[],
): Dated | undefined => {
  if (!issue) {
    return dates.at(-1);
  }
  const downThePage = [...dates].sort((a, b) => a.row - b.row);
  return downThePage.find(({row}) => row >= issue.row) ?? downThePage.at(-1);
};

const labelledExpiry = (later: Dated[], issue?: Dated): Dated | undefined =>
  withLabel(later, 'extended').at(-1) ??
  nearestTo(issue, withBestLabel(later, EXPIRY_LABELS));

const likelyExpiry = (
  later: Dated[],
  issue: Dated | undefined,
  today: Day,
): Dated | undefined =>
  [
    withLabel(later, 'until'),
    later.filter(({label}) => !label),
    withLabel(later, 'dated'),
  ]
    .flatMap(dates => dates.slice(-1))
    .find(({day}) => day > today || (issue && couldBeValidity(issue.day, day)));

const saysNoExpiry = ({day, label}: LabelledDate): boolean =>
  !day && (label === 'until' || EXPIRY_LABELS.some(each => each === label));

const issueByZone = (
  dates: Dated[],
  {lines, zone}: Page,
  expiry: Day,
  today: Day,
): Day | undefined => {
  const earliest = plusMonths(expiry, -LONGEST_PASSPORT_MONTHS);
  const daysOfMonth = [expiry, plusDays(expiry, 1)].map(day => day.slice(-2));
  // A passport lasts whole months, so any other date without a label is misread.
  const fits = ({day, label}: Dated): boolean =>
    Boolean(label) ||
    !zone.code?.startsWith('P') ||
    daysOfMonth.includes(day.slice(-2));
  const printed = chooseIssue(
    dates.filter(
      date => date.day >= earliest && date.day < expiry && fits(date),
    ),
    today,
  );
  return printed?.label === 'issued'
    ? printed.day
    : issueBeforeExpiry(lines, expiry, today) ?? printed?.day;
};

/** The zone first, then labels, then the earliest and latest of the dates left. */
export const chooseDates = (
  found: LabelledDate[],
  page: Page,
  today: Day,
): Validity => {
  const {zone} = page;
  const inOrder = found
    .filter((date): date is Dated => date.day !== undefined)
    .sort((a, b) => compareText(a.day, b.day));
  const dates = withoutQuotedDates(withoutBirthDates(inOrder, zone, today));
  const {expiryDate} = zone;
  if (expiryDate) {
    return {issueDate: issueByZone(dates, page, expiryDate, today), expiryDate};
  }
  const issue = chooseIssue(dates, today);
  const later = dates.filter(({day}) => !issue || day > issue.day);
  const expiry =
    labelledExpiry(later, issue) ??
    (found.some(saysNoExpiry) ? undefined : likelyExpiry(later, issue, today));
  return {issueDate: issue?.day, expiryDate: expiry?.day};
};
