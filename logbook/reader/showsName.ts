import {fold, plainWords} from '../text';

/** A surname and the given names may have their labels between them. */
const MOST_ROWS_APART = 4;
/** A word this long is still itself with any one letter wrong, save its last. */
const LONG_WORD = 7;

/** What a recogniser may give for a letter. */
const MISREADINGS: Record<string, string | undefined> = {
  b: '[b8]',
  c: '[c¢]',
  d: '[do0]',
  e: '[ef]',
  g: '[g6c]',
  i: '[il1t|[]',
  j: '[ji]',
  l: '[li1t|]',
  m: '(?:[mhn]|rn)',
  o: '[o0qd]',
  q: '[qo0]',
  s: '[s5]',
  u: '[uv]',
  w: '(?:[wvhu]|vv)',
  z: '[z2]',
};

// A zone may write the Ü of "Krüger" as UE, and the Å of "Håkon" as AA.
const SPELT_OUT_LETTERS = /[äöøüåþð]/g;
const SPELT_OUT: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ø: 'oe',
  ü: 'ue',
  å: 'aa',
  þ: 'th',
  ð: 'd',
};

// A zone's "<", or the C, K, S or L that it is read as.
const FILLER = '[<cksl]';

const spellingPatterns = (word: string): string[] => {
  const letters = [...word].map(letter => MISREADINGS[letter] ?? letter);
  // The last letter tells Kowalska from Kowalski.
  const withOneWrong = letters
    .slice(1, -1)
    .map((_, at) =>
      [...letters.slice(0, at + 1), '[^<]?', ...letters.slice(at + 2)].join(''),
    );
  return word.length < LONG_WORD ? [letters.join('')] : withOneWrong;
};

/** A pattern for each word of the name, in any spelling. Initials are left out. */
const wordPatterns = (name: string): string[] => {
  const speltOut = name
    .normalize()
    .toLowerCase()
    .replace(SPELT_OUT_LETTERS, letter => SPELT_OUT[letter]);
  const [words, inZone] = [name, speltOut].map(each =>
    plainWords(each).split(' '),
  );
  return words.flatMap((word, at) =>
    word.length > 1
      ? [...new Set([word, inZone[at]])].flatMap(spellingPatterns).join('|')
      : [],
  );
};

/** Whether rows close together print every word of the name, even misread. */
export const printShowsName = (rows: string[], name: string): boolean => {
  const folded = rows.map(fold);
  const [first, ...others] = wordPatterns(name).map(word => {
    // "mar1owe" in "name: mar1owe, ines", but not in "marlowes".
    const pattern = new RegExp(`(?:^|[^a-zа-я])(?:${word})(?![a-zа-я])`);
    return folded.map(row => pattern.test(row));
  });
  return (first ?? []).some(
    (isShown, at) =>
      isShown &&
      others.every(shown =>
        shown
          .slice(Math.max(0, at - MOST_ROWS_APART), at + MOST_ROWS_APART + 1)
          .includes(true),
      ),
  );
};

/** Whether a zone's line has every word of the name, with only fillers around it. */
export const zoneShowsName = (lines: string[], name: string): boolean => {
  // A zone writes O'Neill as ONEILL.
  const words = wordPatterns(name.replaceAll("'", '').replaceAll('’', ''));
  const anyWord = words.join('|');
  const before = `(?:^.{4,6}|^|<|${anyWord})${FILLER}{0,3}`;
  const after = `${FILLER}{0,3}(?:<|$|${anyWord})|${FILLER}{4}`;
  // "ines" in "p<normarlowes<ineskkari<<llll".
  const patterns = words.map(
    word => new RegExp(`${before}(?:${word})(?:${after})`, 'i'),
  );
  return (
    words.length > 0 &&
    lines.some(line => patterns.every(pattern => pattern.test(line)))
  );
};
