import type {Cell} from './cells';
import {organisationKind} from './organisations';
import type {Page} from './page';
import {phraseFinder} from './phrases';
import {isLegible, properNames} from './properNames';
import {printShowsName} from './showsName';
import {
  COMPLETED,
  COURSE_LABELS,
  DOCUMENT_WORDS,
  GENERAL_WORDS,
} from './vocabulary/headings';
import {NAME_LABELS} from './vocabulary/nameLabels';
import {NUMBER_LABELS} from './vocabulary/numberLabels';
import {keyWordsOf, tokensOf} from './words';

const MOST_WORDS = 14;

/** What a zone's code stands for. It is read more surely than a card's ornate heading. */
const NAME_BY_ZONE_CODE: [RegExp, string][] = [
  [/^V/, 'Visa'], // "VC"
  [/^(?:[IAC]R|R)/, 'Residence Permit'], // "IR" or "RP"
  [/^[I1][D<]/, 'Identity Card'], // "ID" or "I<"
];

// "Ice Navigation", but not "in ice" or "12 Quay Street".
const STARTS_WITH_CAPITAL = /^["„“«]?\p{Lu}/u;
// "This is to certify", "Score: 92" or "Regulation VI/1".
const SENTENCE_OR_FIELD =
  /\b(?:this|is|are|has|have|was|that|we|hereby|certifies|regulation|accordance|under)\b|:|\d{5}|www\./i;
// The end of "Welding Certificate No. 7302".
const NUMBER_AT_END = / (?:No|Nr|N[°º]|№|Number)\b.*| №.*/i;
// "Certificate of Proficiency in", with its subject on the next line.
const UNFINISHED = / (?:in|of|for|and|on|as|the|&|de|en)$/i;
// The words between "completed" and the course in "completed an approved course in Ice Navigation".
const LEAD_IN = /^[^A-ZА-Я\d]*/;
// What leads to a place, a date or an approver: "completed on", "a course approved by the".
const LEADS_ELSEWHERE = /\b(?:by|at|from|to|with|under)\b/;
// "Coast Guard approved course", which says who approved it and not what it was.
const APPROVER = /^(?:[A-Z]\S*[ -]){1,5}(?:approved|accredited)/;
// "Instructor" or "The Training Manager", under the name of whoever signs.
const SIGNATORY =
  /^(?:\S+ ){0,2}(?:instructor|director|manager|principal|assessor|trainer|signature)$/i;
// The marks around "“Ice Navigation”."
const QUOTES_AND_STOP = /^["„“«]|["”»]?[.,]?$/g;

const findDocumentWords = phraseFinder({document: DOCUMENT_WORDS});
const findGeneralWords = phraseFinder({general: GENERAL_WORDS});
const findLeadIns = phraseFinder({completed: COMPLETED, label: COURSE_LABELS});

/** Whether the text is set like a heading: short, capitalised and no sentence. */
export const isHeadingLine = (text: string): boolean =>
  STARTS_WITH_CAPITAL.test(text) &&
  !SENTENCE_OR_FIELD.test(text) &&
  isLegible(text) &&
  tokensOf(text).length <= MOST_WORDS;

export const namesDocument = (text: string): boolean =>
  findDocumentWords(keyWordsOf(text)).length > 0;

/** As "Certificate of Completion" is, which could head any course. */
const isGeneral = (text: string): boolean => {
  const words = keyWordsOf(text);
  return findGeneralWords(words).length === words.length;
};

const isField = ({segments}: Cell): boolean =>
  segments.some(({kind, day}) => day || kind === 'certifies') ||
  segments.every(({kind}) => kind !== 'text') ||
  (segments[0].kind !== 'holder' &&
    segments[0].kind in {...NAME_LABELS, ...NUMBER_LABELS});

const withNextLine = (text: string, {below}: Cell): string =>
  UNFINISHED.test(text) && below ? `${text} ${below.text}` : text;

/** The cell's text, if it could be all or part of a title. */
const titleIn = (cell?: Cell): string | undefined => {
  const text = cell?.text.replace(NUMBER_AT_END, '') ?? '';
  return cell &&
    isHeadingLine(text) &&
    !isField(cell) &&
    !organisationKind(text)
    ? withNextLine(text, cell)
    : undefined;
};

/** The course after "has completed" or "Course:", on that line or the next. */
const courseAfter = (cell: Cell): string | undefined => {
  const leadIn = findLeadIns(cell.words).find(
    ({kind, start}) => kind === 'completed' || start === 0,
  );
  if (!leadIn) {
    return undefined;
  }
  const rest = cell.text.slice(leadIn.end);
  const course = rest.replace(LEAD_IN, '');
  if (LEADS_ELSEWHERE.test(rest.slice(0, rest.length - course.length))) {
    return undefined;
  }
  const [name] = properNames(course);
  if (
    name?.start === 0 &&
    !isGeneral(name.text) &&
    isHeadingLine(name.text) &&
    !APPROVER.test(course)
  ) {
    return name.text;
  }
  const next = cell.right ?? cell.below;
  return SIGNATORY.test(next?.text ?? '') ||
    (SIGNATORY.test(next?.below?.text ?? '') &&
      !namesDocument(next?.text ?? ''))
    ? undefined
    : titleIn(next);
};

const printedHeading = (cells: Cell[], holder?: string): string | undefined => {
  const isSubject = (text?: string): boolean =>
    text !== undefined &&
    !isGeneral(text) &&
    !(holder && printShowsName([text], holder));
  const headings = cells.filter(
    cell => findDocumentWords(cell.words).length > 0,
  );
  const general = headings.find(({text}) =>
    isGeneral(text.replace(NUMBER_AT_END, '')),
  );
  const statement = cells.findIndex(({segments}) =>
    segments.some(({kind}) => kind in NAME_LABELS && kind !== 'holder'),
  );
  const top = statement < 0 ? cells : cells.slice(0, statement);
  // What stands over "Certificate" is more likely the letterhead.
  const underGeneral = headings.filter(
    ({row}) => row >= (general?.row ?? 0) && row <= (top.at(-1)?.row ?? 0),
  );
  const hasOrganisation = cells.some(({text, words}) =>
    organisationKind(text, words),
  );
  const likeliestFirst = [
    general,
    general?.below,
    ...underGeneral,
    ...headings,
    ...(cells[statement]?.segments.some(({kind}) => kind === 'certifies')
      ? top.slice(hasOrganisation ? 0 : 1).reverse()
      : []),
  ];
  const generalTitle = titleIn(general);
  return (
    [...cells.map(courseAfter), ...likeliestFirst.map(titleIn)].find(
      isSubject,
    ) ?? (generalTitle?.includes(' ') ? generalTitle : undefined)
  );
};

/** What a page with none of the usual titles calls itself: its course, else its heading. */
export const heading = (
  {cells, zone}: Page,
  holder?: string,
): string | undefined =>
  NAME_BY_ZONE_CODE.find(([code]) => code.test(zone.code ?? ''))?.[1] ??
  printedHeading(cells, holder)?.replace(QUOTES_AND_STOP, '');
