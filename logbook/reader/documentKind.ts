import {USUAL_TITLES} from '../documents/usualTitles';
import {CATEGORIES, type Category} from '../records/document';
import type {Cell} from './cells';
import {phraseFinder, type PhraseTable} from './phrases';
import {CERTIFICATE} from './vocabulary/numberLabels';

interface Kind {
  category?: Category;
  title?: string;
}

interface Sign extends Kind {
  name: string;
  /** As in "Passport No.", which any page may print. */
  isQuoted: boolean;
}

/** Phrases that are none of the usual titles but still say what a page is. */
const HEADINGS = {
  stcw: `certificate of proficiency, endorsement attesting, visa attestant|reconnaissance,
    świadectwo przeszkolenia, befähigungsnachweis, certificado de suficiencia`,
  medical:
    'medical examination|fitness, yellow fever, seediensttauglichkeit, reconocimiento médico',
  visa: 'visa|evisa|wiza|visum|visado|виза',
  seamansBook: 'seaman|seafarer passport, паспорт моряка',
  // Medicals and seaman's books cite the convention too, so it decides last.
  convention: 'stcw|пднв, certification and watchkeeping',
  statement: 'certify|certifies that',
  unknown: `${CERTIFICATE}|letter|licence|license|report`,
};

const IDENTITY_PAPERS: (Category | undefined)[] = [
  'passport',
  'visa',
  'seamansBook',
];
const COURSES: (Category | undefined)[] = ['stcw', 'other'];
const QUOTING_LABELS = ['passportNumber', 'visaNumber', 'bookNumber'];
const VALUE_AFTER = /^ ?:|^ [A-Z]{0,3}\d{4}/;

const findSigns = phraseFinder<string>(
  Object.values(USUAL_TITLES).reduce<PhraseTable<string>>(
    (table, titles) => ({...table, ...titles}),
    HEADINGS,
  ),
);

const signsIn = ({text, pieces}: Cell): Sign[] => {
  const hasQuotingLabel = pieces.some(({kind}) =>
    QUOTING_LABELS.includes(kind),
  );
  return findSigns(text).map(({kind: name, end}) => {
    const titled = CATEGORIES.find(each => name in USUAL_TITLES[each]);
    const category = titled ?? CATEGORIES.find(each => each === name);
    const isQuoted =
      IDENTITY_PAPERS.includes(category) &&
      (hasQuotingLabel || VALUE_AFTER.test(text.slice(end, end + 10)));
    return {name, category, title: titled && name, isQuoted};
  });
};

const categoryFrom = (signs: Sign[]): Category | undefined => {
  // After "certifies that" comes the course, but also talk of other papers.
  const statement = signs.findIndex(({name}) => name === 'statement');
  const heading = signs.find(
    ({category, isQuoted}, at) =>
      category &&
      !isQuoted &&
      (statement < 0 || at < statement || COURSES.includes(category)),
  );
  if (heading) {
    return heading.category;
  }
  if (signs.some(({name}) => name === 'convention')) {
    return 'stcw';
  }
  return signs.every(({isQuoted}) => isQuoted) ? signs[0]?.category : undefined;
};

/** What the page first calls itself, and its first usual title of that category. */
export const documentKind = (cells: Cell[], inZone?: Category): Kind => {
  const signs = cells.flatMap(signsIn);
  const printed = categoryFrom(signs);
  // Several states give a seaman's book the zone of a passport.
  const category = printed === 'seamansBook' ? printed : inZone ?? printed;
  const title = signs.find(
    sign => sign.title && sign.category === category,
  )?.title;
  return {category, title};
};
