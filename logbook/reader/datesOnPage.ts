import type {Day} from '../days';
import {compareText} from '../text';
import {dateFinder} from './findDates';
import {readZone} from './machineZone';
import {textRows} from './textRows';

/** Every distinct date on the page, its machine-readable zone included, earliest first. */
export const datesOnPage = (lines: string[], today: Day): Day[] => {
  const {birthDate, expiryDate} = readZone(lines, today);
  const inZone = [birthDate, expiryDate].flatMap(day => day ?? []);
  const findDates = dateFinder(lines, today);
  const printed = textRows(lines, findDates)
    .flat()
    .flatMap(findDates)
    .map(({day}) => day);
  return [...new Set([...printed, ...inZone])].sort(compareText);
};
