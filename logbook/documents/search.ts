import type {Day} from '../days';
import {memoised} from '../memoised';
import type {Document} from '../records/document';
import {lettersAndDigits, plainWords} from '../text';
import {tradeNamesOf} from './tradeNames';

export type DocumentSearch = (
  documents: Document[],
  query: string,
) => Document[];

/**
 * Spaces and punctuation may fall anywhere, so `c1d` finds "C1/D". Letters alone
 * must begin a word for that, or `sso` would find "class of".
 */
const patternOf = (word: string): RegExp =>
  new RegExp(`${/\d/.test(word) ? '' : ' '}${[...word].join(' ?')}`);

const dayFirst = (day: Day = ''): string => day.split('-').reverse().join(' ');

/** `shownWords` gives what the screens add to a document, such as its category's name. */
export const createDocumentSearch = (
  shownWords: (document: Document) => string,
): DocumentSearch => {
  // A record never changes in place, so it is folded once and not at every key.
  const textsOf = memoised((document: Document) => {
    const {title, number, issuer, holderName, notes, issueDate, expiryDate} =
      document;
    const own = plainWords(
      [
        title,
        number,
        issuer,
        holderName,
        notes,
        dayFirst(issueDate),
        dayFirst(expiryDate),
        shownWords(document),
      ].join(' '),
    );
    return {own, withTradeNames: ` ${own} ${tradeNamesOf(title).join(' ')}`};
  }, new WeakMap());

  return (documents, query) => {
    const words = query
      .split(' ')
      .map(word => lettersAndDigits(word))
      .filter(Boolean);
    const patterns = words.map(patternOf);
    return documents.filter(document =>
      words.every((word, index) => {
        const {own, withTradeNames} = textsOf(document);
        return own.includes(word) || patterns[index].test(withTradeNames);
      }),
    );
  };
};
