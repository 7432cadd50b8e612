import {USUAL_TITLES} from '../documents/usualTitles';
import {CATEGORIES, type Category} from '../records/document';
import type {Cell} from './cells';
import type {Page} from './page';
import {phraseFinder, type PhraseTable} from './phrases';
import {KIND_PHRASES} from './vocabulary/headings';
import {keyWordsOf} from './words';

export interface Kind {
  category?: Category;
  title?: string;
}

/** A place where the page names a kind of document. */
interface Mention extends Kind {
  name: string;
  /** As in "Passport No.", which any page may print. */
  isQuoted: boolean;
}

export const IDENTITY_PAPERS: (Category | undefined)[] = [
  'passport',
  'visa',
  'seamansBook',
];
const COURSES: (Category | undefined)[] = ['stcw', 'other'];
const QUOTING_LABELS = ['passportNumber', 'visaNumber', 'bookNumber'];
const CATEGORY_BY_ZONE_CODE: Record<string, Category | undefined> = {
  P: 'passport',
  V: 'visa',
};

// What follows "Passport" in "Passport: HB7302165" or "Passport HB7302165".
const VALUE_AFTER = /^ ?:|^ [A-Z]{0,3}\d{4}/;
// "holder of Certificate of Competency No. 7302"
const HELD_ALREADY = /\b(?:holder of|holding|grade of)\b/i;

const findKinds = phraseFinder<string>(
  Object.values(USUAL_TITLES).reduce<PhraseTable<string>>(
    (table, titles) => ({...table, ...titles}),
    KIND_PHRASES,
  ),
);

const kindNamed = (name: string): Kind => {
  const category = CATEGORIES.find(each => name in USUAL_TITLES[each]);
  return category
    ? {category, title: name}
    : {category: CATEGORIES.find(each => each === name)};
};

/** The usual titles and the categories that a text names. */
export const kindsIn = (text: string): Kind[] =>
  findKinds(keyWordsOf(text))
    .map(({kind}) => kindNamed(kind))
    .filter(({category}) => category);

/** Reads the page as one text, since a title may wrap onto the next line. */
const mentionsIn = (cells: Cell[]): Mention[] => {
  const cellOfWord = cells.flatMap(cell => cell.words.map(() => cell));
  return findKinds(cells.flatMap(({words}) => words)).map(
    ({kind: name, end, lastWord}) => {
      const {text, segments} = cellOfWord[lastWord];
      const kind = kindNamed(name);
      const isQuoted =
        HELD_ALREADY.test(text.slice(Math.max(0, end - 50), end)) ||
        (IDENTITY_PAPERS.includes(kind.category) &&
          (segments.some(segment => QUOTING_LABELS.includes(segment.kind)) ||
            VALUE_AFTER.test(text.slice(end, end + 10))));
      return {...kind, name, isQuoted};
    },
  );
};

const categoryFrom = (mentions: Mention[]): Category | undefined => {
  // After "certifies that" comes the course, but also talk of other papers.
  const statement = mentions.findIndex(({name}) => name === 'statement');
  const heading = mentions.find(
    ({category, isQuoted}, at) =>
      category &&
      !isQuoted &&
      (statement < 0 || at < statement || COURSES.includes(category)),
  );
  if (heading) {
    return heading.category;
  }
  if (mentions.some(({name}) => name === 'convention')) {
    return 'stcw';
  }
  return mentions.every(({isQuoted}) => isQuoted)
    ? mentions[0]?.category
    : undefined;
};

/** What the page first calls itself, and its first usual title of that category. */
export const documentKind = ({cells, zone}: Page): Kind => {
  const mentions = mentionsIn(cells);
  const printed = categoryFrom(mentions);
  const inZone = CATEGORY_BY_ZONE_CODE[zone.code?.[0] ?? ''];
  // Several states give a seaman's book the zone of a passport.
  const category = printed === 'seamansBook' ? printed : inZone ?? printed;
  if (category === 'passport') {
    return kindNamed('Passport');
  }
  const titled = mentions.filter(
    mention =>
      mention.title &&
      (mention.category === category ||
        (category === 'stcw' && mention.category === 'other')),
  );
  const first = titled.find(
    ({isQuoted}) => !isQuoted || IDENTITY_PAPERS.includes(category),
  );
  return {category: first?.category ?? category, title: first?.title};
};
