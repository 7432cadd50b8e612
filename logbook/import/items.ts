import type {DraftAttachment} from '../attachments/edits';
import type {Page} from '../attachments/pages';
import {inOrder} from '../days';
import type {DocumentFields} from '../documents/edits';
import {titleFromFileName} from '../reader/fileTitle';
import {MAX_TITLE_LENGTH} from '../records/document';
import {lettersAndDigits, tidy} from '../text';
import {combinedReading, type Reading} from './reading';

export interface ImportedFile extends DraftAttachment {
  /** As the user knows it. */
  name: string;
  /** From the photo library, where files have no names that say anything. */
  isPhoto?: boolean;
  hash: string;
  /** One for each page. */
  readings: Reading[];
}

export type ImportedPage = Page<ImportedFile>;

/** One future document of an import. */
export interface ImportItem {
  /** That of its first page. */
  key: string;
  pages: ImportedPage[];
  reading: Reading;
  fields: DocumentFields;
  /** False when neither its pages nor its file's name gave one. */
  hasTitle: boolean;
  /** The user has seen it in the form, with these pages. */
  isChecked?: boolean;
  /** What the user changed, which outlasts a split or a join. */
  corrections?: Partial<DocumentFields>;
  /** Whether the user accepts each match that was offered for it. */
  answers?: Record<string, boolean>;
}

/** What an item needs besides its pages. */
export interface ItemContext {
  ownerName: string;
  /** Gives a usual title in the app's language. */
  translate(title: string): string;
  /** For a file with no name. */
  untitled: string;
}

// ".pdf" or ".jpeg"
const EXTENSION = /\.[a-z]{3,4}$/i;

export const pageKeyOf = (hash: string, index: number): string =>
  `${hash}/${index}`;

const readingOf = ({file, index}: ImportedPage): Reading =>
  file.readings[index];

export const itemOf = (
  pages: ImportedPage[],
  context: ItemContext,
  corrections?: Partial<DocumentFields>,
): ImportItem => {
  const [{file, index}] = pages;
  const reading = combinedReading(pages.map(readingOf));
  const {title, ...suggested} = {
    ...(file.isPhoto ? {} : titleFromFileName(file.name)),
    ...reading.suggestions,
  };
  const fields: DocumentFields = {
    category: 'other',
    title: title
      ? context.translate(title)
      : tidy(file.name.replace(EXTENSION, '')).slice(0, MAX_TITLE_LENGTH) ||
        context.untitled,
    number: '',
    holderName: context.ownerName,
    issuer: '',
    notes: '',
    ...suggested,
    ...corrections,
  };
  return {
    key: pageKeyOf(file.hash, index),
    pages,
    reading,
    // The two dates may come from different pages. Reminders need the expiry.
    fields: inOrder(fields.issueDate, fields.expiryDate)
      ? fields
      : {...fields, issueDate: undefined},
    hasTitle: Boolean(title ?? corrections?.title),
    corrections,
  };
};

const differ = (a: string | undefined, b: string | undefined): boolean =>
  Boolean(a && b && a !== b);

const isSameDocument = (
  {suggestions: a}: Reading,
  {suggestions: b}: Reading,
): boolean =>
  !differ(a.title, b.title) &&
  !differ(a.issueDate, b.issueDate) &&
  !differ(a.expiryDate, b.expiryDate) &&
  !differ(lettersAndDigits(a.number), lettersAndDigits(b.number));

/** An item for each file. Files with one number, such as a card's two sides, are joined. */
export const itemsOf = (
  filesPages: ImportedPage[][],
  context: ItemContext,
): ImportItem[] => {
  const items: ImportItem[] = [];
  const placesByNumber = new Map<string, number>();
  for (const pages of filesPages) {
    const item = itemOf(pages, context);
    const number = lettersAndDigits(item.fields.number);
    const place = number ? placesByNumber.get(number) : undefined;
    if (
      place !== undefined &&
      isSameDocument(items[place].reading, item.reading)
    ) {
      items[place] = itemOf([...items[place].pages, ...pages], context);
    } else {
      placesByNumber.set(number, items.length);
      items.push(item);
    }
  }
  return items;
};

/** Where further documents seem to begin: at a titled page whose number or date is of its own. */
export const likelyStarts = ({pages}: ImportItem): number[] => {
  const starts: number[] = [];
  let current = readingOf(pages[0]);
  pages.map(readingOf).forEach((reading, place) => {
    const {title, number, expiryDate} = reading.suggestions;
    const isStart =
      title && (number || expiryDate) && !isSameDocument(current, reading);
    current = isStart ? reading : combinedReading([current, reading]);
    if (isStart) {
      starts.push(place);
    }
  });
  return starts;
};

/** A new document begins at each of these places. The first keeps what the user typed. */
export const splitItem = (
  item: ImportItem,
  starts: number[],
  context: ItemContext,
): ImportItem[] =>
  [0, ...starts].map((start, part) =>
    itemOf(
      item.pages.slice(start, starts[part]),
      context,
      part === 0 ? item.corrections : undefined,
    ),
  );

export const joinItems = (
  first: ImportItem,
  second: ImportItem,
  context: ItemContext,
): ImportItem =>
  itemOf([...first.pages, ...second.pages], context, {
    ...second.corrections,
    ...first.corrections,
  });
