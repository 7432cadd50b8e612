import type {Day} from '../days';
import {compareText, tidy} from '../text';
import {dateFinder} from './findDates';
import {readZone} from './machineZone';

/** Every distinct date on the page, its machine-readable zone included, earliest first. */
export const datesOnPage = (lines: string[], today: Day): Day[] => {
  const {birthDate, expiryDate} = readZone(lines, today);
  const inZone = [birthDate, expiryDate].flatMap(day => day ?? []);
  const printed = lines
    .flatMap(line => line.normalize().split('\t'))
    .map(tidy)
    .flatMap(dateFinder(lines, today))
    .map(({day}) => day);
  return [...new Set([...printed, ...inZone])].sort(compareText);
};
