import {type Day, inOrder} from '../days';
import {currentDocuments} from '../documents/current';
import type {DocumentFields} from '../documents/edits';
import {documentStatus} from '../documents/status';
import {tradeNamesOf} from '../documents/tradeNames';
import {groupBy} from '../groupBy';
import {type Document, MAX_NOTES_LENGTH} from '../records/document';
import {compareText, lettersAndDigits, plainWords} from '../text';
import type {ImportItem, ItemContext} from './items';

/** What an item is to an existing document, or to a later edition in the same import. */
export interface Match {
  action: 'attach' | 'renew' | 'archive';
  document: DocumentFields & {id: string};
  /** Otherwise it is only offered, since different documents can share a title or a number. */
  isSure: boolean;
}

const isLaterEdition = (a: DocumentFields, b: DocumentFields): boolean =>
  a.expiryDate && b.expiryDate
    ? a.expiryDate > b.expiryDate
    : !inOrder(a.issueDate, b.issueDate ?? b.expiryDate);

const titleKeyOf = (
  {category, title}: DocumentFields,
  {translate}: ItemContext,
): string =>
  `${category} ${tradeNamesOf(title)[0] ?? plainWords(translate(title))}`;

const isKnownTitle = ({title}: DocumentFields): boolean =>
  tradeNamesOf(title).length > 0;

const matchByNumber = (
  {fields, hasTitle}: ImportItem,
  numbered: Document[],
  context: ItemContext,
): Match | undefined => {
  const titled = numbered.filter(
    each =>
      !hasTitle || titleKeyOf(each, context) === titleKeyOf(fields, context),
  );
  const sharesTitle = titled.length > 0;
  const candidates = sharesTitle ? titled : numbered;
  const document =
    candidates.find(
      ({expiryDate}) => expiryDate && expiryDate === fields.expiryDate,
    ) ??
    candidates.find(({archived}) => !archived) ??
    candidates.find(each => !isLaterEdition(fields, each));
  if (!document) {
    return undefined;
  }
  if (isLaterEdition(fields, document)) {
    return {
      action: 'renew',
      document,
      isSure: sharesTitle && Boolean(fields.expiryDate),
    };
  }
  const losesNoDate =
    !fields.expiryDate || fields.expiryDate === document.expiryDate;
  const isSure = sharesTitle
    ? losesNoDate || !document.archived
    : losesNoDate && !(isKnownTitle(fields) && isKnownTitle(document));
  return {action: 'attach', document, isSure};
};

/** `current` are the existing documents with its title, and `imported` the items. */
const matchByTitle = (
  {fields}: ImportItem,
  current: Document[],
  imported: Match['document'][],
  today: Day,
): Match | undefined => {
  const later = [...current, ...imported].find(each =>
    isLaterEdition(each, fields),
  );
  if (later && documentStatus(fields.expiryDate, today) === 'expired') {
    return {action: 'archive', document: later, isSure: true};
  }
  const older = current.find(each => isLaterEdition(fields, each));
  if (older) {
    return {action: 'renew', document: older, isSure: false};
  }
  return later && {action: 'archive', document: later, isSure: false};
};

/** By the item's key. */
export const matchesFor = (
  items: ImportItem[],
  documents: Document[],
  context: ItemContext,
  today: Day,
): Map<string, Match> => {
  const byNumber = groupBy(documents, ({number}) => lettersAndDigits(number));
  byNumber.delete('');
  const currentByTitle = groupBy(currentDocuments(documents), each =>
    titleKeyOf(each, context),
  );
  const importedByTitle = groupBy(
    items.map(({key, fields}) => ({...fields, id: key})),
    each => titleKeyOf(each, context),
  );

  const matches = new Map<string, Match>();
  // A document is renewed once, by its latest edition.
  const renewedIds = new Set<string>();
  const latestFirst = [...items].sort((a, b) =>
    compareText(b.fields.expiryDate ?? '', a.fields.expiryDate ?? ''),
  );
  for (const item of latestFirst) {
    const title = titleKeyOf(item.fields, context);
    const stillOpen = (found: Document[] = []): Document[] =>
      found.filter(
        each => !(renewedIds.has(each.id) && isLaterEdition(item.fields, each)),
      );
    const match =
      matchByNumber(
        item,
        stillOpen(byNumber.get(lettersAndDigits(item.fields.number))),
        context,
      ) ??
      matchByTitle(
        item,
        stillOpen(currentByTitle.get(title)),
        importedByTitle.get(title) ?? [],
        today,
      );
    if (match) {
      matches.set(item.key, match);
    }
    if (match?.action === 'renew') {
      renewedIds.add(match.document.id);
    }
  }
  return matches;
};

const keyOf = ({action, document}: Match): string => `${action} ${document.id}`;

/** The user's tick, which holds only for the match that it was given to. */
export const answerTo = (item: ImportItem, match: Match): boolean | undefined =>
  item.answers?.[keyOf(match)];

export const withAnswer = (
  item: ImportItem,
  match: Match,
  accepts: boolean,
): ImportItem => ({
  ...item,
  answers: {...item.answers, [keyOf(match)]: accepts},
});

/** The match that saving will act on. */
export const acceptedMatch = (
  item: ImportItem,
  match: Match | undefined,
): Match | undefined =>
  match && (answerTo(item, match) ?? match.isSure) ? match : undefined;

/** A file that is attached fills what its document lacks, and adds its notes. */
export const withAttachedValues = (
  document: DocumentFields,
  file: DocumentFields,
): DocumentFields => {
  const expiryDate = document.expiryDate ?? file.expiryDate;
  const issueDate =
    document.issueDate ??
    (expiryDate === file.expiryDate ? file.issueDate : undefined);
  return {
    ...document,
    ...(inOrder(issueDate, expiryDate) && {issueDate, expiryDate}),
    issuer: document.issuer || file.issuer,
    notes: `${document.notes}\n${file.notes}`.trim().slice(0, MAX_NOTES_LENGTH),
  };
};
