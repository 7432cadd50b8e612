import {MAX_LINE_LENGTH} from '../records/fields';
import {fold} from '../text';
import type {Cell} from './cells';
import {type LabelledValue, labelledValues} from './labelledValues';
import type {Piece} from './pieces';
import {NAME_LABELS, type NameLabel} from './vocabulary/nameLabels';
import {
  FORMS_OF_ADDRESS,
  HEADING_WORDS,
  PARTICLES,
  SENTENCE_WORDS,
} from './vocabulary/nameWords';
import {LETTERS, tokensOf} from './words';

const MOST_WORDS = 8;
/** A zone's name of this length may have been cut to fit. */
const FULL_ZONE_NAME = 29;

const NAME_WORD = new RegExp(`^[${LETTERS}][${LETTERS}'’.-]*,?$`);
const ZERO_AMONG_CAPITALS = /(?<=[A-Z])0(?![\d/-])|\b0(?=[A-Z]{2})/g;
const MONSIEUR_OR_DON = /^[MD]\.ª? (?=\S{3,} \S)/;
const LOOSE_END = /,$|(?<=\S{3})\.$|,? \S$/;
// A zone writes Ü as UE or U and Å as AA or A, so only consonants compare.
const NOT_A_CONSONANT = /[^b-df-hj-np-tv-z]/g;

const oneOf = (list: string): ((token: string) => boolean) => {
  const words = new Set(tokensOf(list));
  return token => words.has(fold(token).replace(/[.,:]/g, ''));
};
const isFormOfAddress = oneOf(FORMS_OF_ADDRESS);
const isParticle = oneOf(PARTICLES);
const isSentenceWord = oneOf(SENTENCE_WORDS);
const isHeadingWord = oneOf(HEADING_WORDS);

const hasCapital = (token: string): boolean => token !== token.toLowerCase();

const isNameWord = (token: string): boolean =>
  NAME_WORD.test(token) &&
  !isSentenceWord(token) &&
  (hasCapital(token) || isParticle(token));

const readName = (text: string): string | undefined => {
  const untitled = tokensOf(text.replace(MONSIEUR_OR_DON, ''))
    .slice(0, 2 * MOST_WORDS)
    .filter(token => !token.split('/').some(isFormOfAddress))
    .join(' ');
  const tokens = tokensOf(untitled.replace(ZERO_AMONG_CAPITALS, 'O'));
  const end = tokens.findIndex(token => !isNameWord(token));
  const run = end < 0 ? tokens : tokens.slice(0, end);
  const words = run.slice(0, run.map(hasCapital).lastIndexOf(true) + 1);
  const name = words.join(' ').replace(LOOSE_END, '');
  const isName =
    name.length > 1 && words.length <= MOST_WORDS && !words.some(isHeadingWord);
  return isName ? name : undefined;
};

/** Every other value in the row is taken for one word, and the name is the rest. */
const shareOfRow = (_: Piece, labels: Piece[], values: Piece[]): string => {
  const tokens = values.flatMap(({kind, text}) =>
    kind === 'text' ? tokensOf(text) : '|',
  );
  const isName = labels.map(({kind}) => kind in NAME_LABELS);
  const after = labels.length - 1 - isName.lastIndexOf(true);
  const isWholeRow = tokens.length >= labels.length;
  return tokens
    .slice(isName.indexOf(true), isWholeRow ? tokens.length - after : undefined)
    .join(' ');
};

const joinedParts = (found: LabelledValue[]): LabelledValue[] => {
  const first = (label: NameLabel): LabelledValue | undefined =>
    found.find(value => value.label === label);
  const parts = [
    first('surname') ?? first('name'),
    first('givenNames') ?? first('name'),
    first('middleName'),
  ].flatMap(part => part ?? []);
  // Labels that share a line share its value too.
  const distinct = parts.filter(
    (part, at) =>
      part.value !== parts[at - 1]?.value || part.cell !== parts[at - 1].cell,
  );
  const value = distinct.map(part => part.value).join(' ');
  return parts.slice(0, 1).map(part => ({...part, value}));
};

const printedName = (cells: Cell[]): string | undefined => {
  const found = labelledValues(cells, {
    labels: NAME_LABELS,
    read: readName,
    share: shareOfRow,
  });
  const whole = found.filter(
    ({label, cell}) =>
      label === 'fullName' ||
      label === 'certifies' ||
      (label === 'holder' && cell.pieces[0].kind === label),
  );
  // The holder is named before the doctor or the official who signs.
  return [...joinedParts(found), ...whole]
    .filter(({value}) => value.includes(' ') && value.length <= MAX_LINE_LENGTH)
    .sort((a, b) => a.cell.row - b.cell.row)[0]?.value;
};

const isSameName = (printed: string, inZone: string): boolean => {
  const [full, short] = [printed, inZone].map(name =>
    fold(name).replace(NOT_A_CONSONANT, ''),
  );
  return inZone.length >= FULL_ZONE_NAME
    ? full.startsWith(short)
    : full === short;
};

/** The zone's name, spelt as the page prints it where the two agree. */
export const holderName = (
  cells: Cell[],
  inZone?: string,
): string | undefined => {
  const printed = printedName(cells);
  return !inZone || (printed && isSameName(printed, inZone)) ? printed : inZone;
};
