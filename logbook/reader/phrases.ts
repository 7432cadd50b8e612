import {keyOf, SMALL_WORDS, type Span, type Word} from './words';

/**
 * Phrases by what they mean, with commas between them. A bar gives the choices
 * for one word: "valid until|till" stands for two phrases.
 */
export type PhraseTable<Kind extends string> = Record<Kind, string>;

interface FoundPhrase<Kind> extends Span {
  kind: Kind;
  /** Its last word's place among the words searched. */
  lastWord: number;
}

interface Phrase<Kind> {
  kind: Kind;
  choices: string[][];
}

const byFirstWord = <Kind extends string>(
  table: PhraseTable<Kind>,
): Map<string, Phrase<Kind>[]> => {
  const known = new Map<string, string[]>();
  const keysOf = (word: string): string[] => {
    const keys = known.get(word) ?? word.split('|').map(keyOf);
    known.set(word, keys);
    return keys;
  };
  const index = new Map<string, Phrase<Kind>[]>();
  for (const kind of Object.keys(table) as Kind[]) {
    for (const text of table[kind].split(',')) {
      const words = text.trim().split(' ').map(keysOf);
      const choices = words.filter(([key]) => !SMALL_WORDS.has(key));
      for (const key of choices[0]) {
        index.set(key, (index.get(key) ?? []).concat({kind, choices}));
      }
    }
  }
  return index;
};

const longestAt = <Kind>(
  phrases: Phrase<Kind>[],
  words: Word[],
  at: number,
): Phrase<Kind> | undefined =>
  phrases
    .filter(({choices}) =>
      choices.every((keys, step) => keys.includes(words[at + step]?.key)),
    )
    .sort((a, b) => b.choices.length - a.choices.length)[0];

/** Finds a table's phrases from left to right, taking the longest each time. */
export const phraseFinder = <Kind extends string>(
  table: PhraseTable<Kind>,
): ((words: Word[]) => FoundPhrase<Kind>[]) => {
  // Built at the first scan, to keep it out of the app's launch.
  let index: Map<string, Phrase<Kind>[]> | undefined;
  return words => {
    index ??= byFirstWord(table);
    const found: FoundPhrase<Kind>[] = [];
    for (let at = 0; at < words.length; at++) {
      const {key, start} = words[at];
      const phrases = index.get(key);
      const phrase = phrases && longestAt(phrases, words, at);
      if (phrase) {
        at += phrase.choices.length - 1;
        found.push({
          kind: phrase.kind,
          start,
          end: words[at].end,
          lastWord: at,
        });
      }
    }
    return found;
  };
};
