import type {Cell} from './cells';
import type {Zone} from './machineZone';
import type {Page} from './page';
import {printedName} from './printedName';
import {printShowsName, zoneShowsName} from './showsName';
import {tokensOf} from './words';
import {zoneLines} from './zoneText';

/** A zone's name of this length may have been cut to fit. */
const FULL_ZONE_NAME = 29;

const agrees = (
  printed: string,
  {holderName: inZone = '', nameLine = ''}: Zone,
): boolean => {
  const zoneWords = tokensOf(inZone);
  if (
    inZone.length >= FULL_ZONE_NAME &&
    printShowsName([printed], zoneWords.slice(0, -1).join(' '))
  ) {
    return true;
  }
  return (
    zoneShowsName([nameLine], printed) &&
    tokensOf(printed.replaceAll('-', ' ')).length >= zoneWords.length
  );
};

/** The zone's name, spelt as the page prints it where the two agree. */
const nameAsRead = (cells: Cell[], zone: Zone): string | undefined => {
  const printed = printedName(cells);
  return !zone.nameLine || (printed && agrees(printed, zone))
    ? printed
    : zone.holderName;
};

/** Whoever is named below the holder is a relative, or signs the page. */
const rowsDownTo = (name: string, lines: string[]): string[] => {
  const rows = tokensOf(name).map(word =>
    lines.findIndex(line => line.includes(word)),
  );
  return lines.slice(0, Math.max(...rows) + 1);
};

const isOwners = (
  lines: string[],
  zone: Zone,
  read: string | undefined,
  owner: string,
): boolean => {
  if (read && tokensOf(owner).length < 2) {
    return false;
  }
  if (
    zoneShowsName(zoneLines(lines), owner) ||
    (read && printShowsName([read], owner))
  ) {
    return true;
  }
  const isSomeoneElse = read && !printShowsName([owner], read);
  return isSomeoneElse
    ? !zone.holderName && printShowsName(rowsDownTo(read, lines), owner)
    : printShowsName(lines, owner);
};

/** The holder's name. Where that is the logbook's owner, it is spelt as the owner spells it. */
export const holderName = (
  {lines, cells, zone}: Page,
  ownerName = '',
): string | undefined => {
  const read = nameAsRead(cells, zone);
  const owner = ownerName.trim();
  return owner && isOwners(lines, zone, read, owner) ? owner : read;
};
