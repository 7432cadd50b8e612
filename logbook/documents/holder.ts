import type {Document} from '../records/document';
import {plainWords} from '../text';

const SHORTEST_NAME = 3;
const COMPARED_LETTERS = 3;

const namesIn = (name: string): string[] =>
  plainWords(name)
    .split(' ')
    .filter(word => word.length >= SHORTEST_NAME);

const isCyrillic = (name: string): boolean => /[а-я]/i.test(name);

/**
 * Each name has a part that the other lacks, as a spouse's has. A middle name,
 * an initial, another ending or another alphabet is not plain enough.
 */
const isPlainlyAnother = (holderName: string, ownName: string): boolean => {
  const [theirs, ours] = [holderName, ownName].map(name =>
    namesIn(name).map(word => word.slice(0, COMPARED_LETTERS)),
  );
  return (
    isCyrillic(holderName) === isCyrillic(ownName) &&
    theirs.some(start => !ours.includes(start)) &&
    ours.some(start => !theirs.includes(start))
  );
};

/** Whether the user has yet to be asked whose document it is. */
export const needsHolderQuestion = (
  {holderName, belongsTo, archived}: Document,
  ownName: string,
): boolean =>
  !belongsTo &&
  !archived &&
  holderName !== ownName &&
  isPlainlyAnother(holderName, ownName);
