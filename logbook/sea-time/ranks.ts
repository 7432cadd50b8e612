import {memoised} from '../memoised';
import type {Language} from '../records/preferences';
import {fold, plainWords, tidy} from '../text';
import {nameIn} from './names';
import {type Level, LEVELS, type Rank, RANKS} from './rankTable';

/** The other ways of writing a word that many ranks have. */
const SPELLINGS = {
  1: 'i first pierwszy erster erste eerste premier primer primero первый',
  2: 'ii second drugi zweiter zweite tweede deuxieme segundo segunda второй',
  3: 'iii third trzeci dritter dritte derde troisieme tercer tercero tercera третий',
  4: 'iv fourth czwarty vierter vierte vierde quatrieme cuarto четвертый',
  chief: 'ch chf',
  officer: 'off offr ofcr',
  engineer: 'eng engr',
  assistant: 'asst',
  помощник: 'пом',
  механик: 'мех',
};

// 2nd, 2e, 2ème, 2º, 2-й
const NUMBER_WITH_ENDING =
  /\b([1-4])(?:st|nd|rd|th|ste|de|e|er|eme|do|ro|o|º| ?и| ?ои| ?го)(?= )/g;

/** Duties and grades that do not change the rank, as in "2/O (SDPO)". */
const EXTRAS =
  /\b(?:[sj]?dpo|sso|senior|sr|snr|junior|jr|jnr|relief|unlimited)\b/g;

const usualWords = new Map(
  Object.entries(SPELLINGS).flatMap(([usual, others]) =>
    fold(others)
      .split(' ')
      .map(word => [word, usual]),
  ),
);

/** The same for "2nd Off.", "Second Officer" and "II OFF". */
const keyOf = (words: string): string =>
  words
    .replace(NUMBER_WITH_ENDING, '$1')
    .split(' ')
    .map(word => usualWords.get(word) ?? word)
    .join('');

let ranksByKey: Map<string, Rank> | undefined;

/** The rank that the user's text stands for, if the table knows it. */
export const recogniseRank = memoised((text: string): Rank | undefined => {
  ranksByKey ??= new Map(
    RANKS.flatMap(rank =>
      `${rank.names},${rank.others}`
        .split(',')
        .map(name => [keyOf(plainWords(name)), rank]),
    ),
  );
  const words = plainWords(text);
  return (
    ranksByKey.get(keyOf(words)) ??
    ranksByKey.get(keyOf(tidy(words.replace(EXTRAS, ''))))
  );
});

/** A recognised rank's usual name, and any other text as it is. */
export const rankName = (text: string, language: Language): string => {
  const rank = recogniseRank(text);
  return rank ? nameIn(language, rank) : tidy(text);
};

export const usualRanks = memoised((language: Language) =>
  RANKS.map(rank => nameIn(language, rank)),
);

export const isAtLeast = (least: Level, {level}: Rank): boolean =>
  LEVELS.indexOf(level) >= LEVELS.indexOf(least);
