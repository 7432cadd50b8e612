import type {Day} from '../days';
import {compareText} from '../text';
import {readPage} from './page';
import {readValidity} from './validity';

/** Every distinct date on the page, its machine-readable zone included, earliest first. */
export const datesOnPage = (lines: string[], today: Day): Day[] => {
  const page = readPage(lines, today);
  const {dates, chosen} = readValidity(page, today)[0];
  const days = [
    ...dates.map(({day}) => day),
    chosen.issueDate,
    page.zone.birthDate,
    page.zone.expiryDate,
  ];
  return [...new Set(days.flatMap(day => day ?? []))].sort(compareText);
};
