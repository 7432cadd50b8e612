import {memoised} from '../../logbook/memoised';

/** In ems, and generous enough for both Roboto and San Francisco. */
const CHARACTERS_BY_WIDTH: [number, string][] = [
  [0.25, "ijlłıі'’"],
  [0.29, 'IІ !,.:;·\u00a0\u202f'],
  [0.38, 'frt()[]{}|'],
  [0.42, '/\\"'],
  [0.47, '-г'],
  [0.54, 'kszxзкхтэ?*'],
  [0.56, 'acvyJLŁавсуья_'],
  [0.59, 'ehnuFбелнпчГ'],
  [0.62, 'bdgopqøßEдийорЕ'],
  [0.64, '0123456789PSTZцъЗРТУ#$'],
  [0.68, 'ABKRVXYАБВКХЬЭЯ&+<=>~–'],
  [0.76, 'CDGHNOQUØмфДИЛНОПСЦЧ'],
  [0.84, 'wжшыюФЪ%'],
  [0.89, 'mMщМЫ'],
  [1.02, 'WæœÆŒЖШЩЮ@—'],
];

/** Other scripts and emoji come from fonts that we know nothing about. */
const UNKNOWN_WIDTH = 1.3;

const WIDTHS = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map(character => [character, width]),
  ),
);

const ACCENTS = /[\u0300-\u036f]/g;
const WORDS = /[^ ]+ */g;
const PARTS_OF_WORD = /[^/-]*[ /-]+|[^/-]+/g;
const LETTERS_WITH_MARKS = /.\p{M}*/gu;

/** The most that the text takes on one line, in ems. */
export const emsOf = memoised((text: string): number => {
  let ems = 0;
  for (const character of text.normalize('NFD').replace(ACCENTS, '')) {
    ems += WIDTHS.get(character) ?? UNKNOWN_WIDTH;
  }
  return ems;
});

const wrapParagraph = (paragraph: string, maxEms: number): string[] => {
  const splitIfLong = (piece: string, parts: RegExp): string[] =>
    emsOf(piece.trimEnd()) > maxEms ? piece.match(parts) ?? [] : [piece];
  const pieces = splitIfLong(paragraph, WORDS)
    .flatMap(word => splitIfLong(word, PARTS_OF_WORD))
    .flatMap(part => splitIfLong(part, LETTERS_WITH_MARKS));
  const lines = [''];
  let ems = 0;
  for (const piece of pieces) {
    if (ems + emsOf(piece.trimEnd()) > maxEms) {
      lines.push('');
      ems = 0;
    }
    lines[lines.length - 1] += piece;
    ems += emsOf(piece);
  }
  return lines.map(line => line.trim()).filter(Boolean);
};

/** Only a word that is longer than a line is broken, at a hyphen or slash if it has one. */
export const wrap = (text: string, maxEms: number): string[] =>
  emsOf(text) <= maxEms && !text.includes('\n')
    ? [text]
    : text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, maxEms));
