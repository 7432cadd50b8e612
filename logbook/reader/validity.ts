import {type Day, daysBetween, plusMonths} from '../days';
import {chooseDates, type Validity} from './chooseDates';
import {type LabelledDate, labelledDates} from './labelledDates';
import type {Page} from './page';

/** One way to read a page's dates, and the issue and expiry dates that follow. */
interface Reading {
  dates: LabelledDate[];
  chosen: Validity;
}

const QUARTER_MONTHS = 3;
const QUARTER_DAYS = 365.25 / 4;

/** Documents last for whole quarters or years, to the day or to the day before. */
const isWholeTerm = ({issueDate, expiryDate}: Validity): boolean => {
  if (!issueDate || !expiryDate) {
    return false;
  }
  const quarters = Math.round(
    daysBetween(issueDate, expiryDate) / QUARTER_DAYS,
  );
  const end = plusMonths(issueDate, quarters * QUARTER_MONTHS);
  return [0, 1].includes(daysBetween(expiryDate, end));
};

/** A reading loses its issue date when that would lie ahead. */
const isLikelier = (one: Validity, other: Validity): boolean =>
  (isWholeTerm(one) && !isWholeTerm(other)) ||
  (Boolean(one.issueDate) &&
    !other.issueDate &&
    Boolean(one.expiryDate || !other.expiryDate));

/** The page's one reading, or its two if nothing settles them: day first, then month first. */
export const readValidity = (page: Page, today: Day): Reading[] => {
  const read = (dates: LabelledDate[]): Reading => ({
    dates,
    chosen: chooseDates(dates, page, today),
  });
  const dayFirst = read(labelledDates(page.cells));
  if (!dayFirst.dates.some(({ifMonthFirst}) => ifMonthFirst)) {
    return [dayFirst];
  }
  const monthFirst = read(
    dayFirst.dates.map(date => ({...date, day: date.ifMonthFirst ?? date.day})),
  );
  if (isLikelier(monthFirst.chosen, dayFirst.chosen)) {
    return [monthFirst];
  }
  return isLikelier(dayFirst.chosen, monthFirst.chosen)
    ? [dayFirst]
    : [dayFirst, monthFirst];
};
