import {LETTERS, type Span} from './words';

export interface ProperName extends Span {
  text: string;
}

// "Harbour", "„Latarnia”", "(Pty)", "B.V." or "d'Armor".
const CAPITALISED = `(?:[dl]['’])?[("„“«]?\\p{Lu}[${LETTERS}\\d'’&./)"”»-]*`;
// The small words of "Maritime and Port Authority of Singapore".
const JOINING =
  'of|the|and|for|in|on|at|to|&|-|–|\\d|w|i|für|fiir|und|der|van|voor|en|de|des|du|la|et|del|y|di|e';
// "Urząd Morski w Gdyni" or "Harbour Training, Inc."
const PROPER_NAME = new RegExp(
  `(?<![^ :])${CAPITALISED}(?:(?: (?:${JOINING})){0,3} ${CAPITALISED}|, (?:Inc|INC|Ltd|LTD|LLC)\\.?){0,15}`,
  'gu',
);
// "Harbour", but not the "ee Ts Ea" that a patterned background is read as.
const REAL_WORD = new RegExp(`[${LETTERS}]{4}`);
// The "|" and "=" of "| Tae = Sree".
const STRAY_MARK = /[|=~<>{}\\¥£§_@]/;

/** Each run of capitalised words: the names of organisations, courses and people. */
export const properNames = (text: string): ProperName[] =>
  Array.from(text.matchAll(PROPER_NAME), ({0: name, index}) => ({
    text: name,
    start: index,
    end: index + name.length,
  }));

/** Whether the text looks like print, and not like a picture read as letters. */
export const isLegible = (text: string): boolean =>
  REAL_WORD.test(text) && !STRAY_MARK.test(text);
