import {inOrder} from '../days';
import type {DocumentFields} from '../documents/edits';
import {tradeNamesOf} from '../documents/tradeNames';
import {groupBy} from '../groupBy';
import type {Document} from '../records/document';
import {compareText, plainWords} from '../text';
import type {ImportItem, ItemContext} from './items';
import {numberKeyOf} from './reading';

/** An existing document that an item belongs to, or takes the place of. */
export interface Match {
  action: 'attach' | 'renew';
  document: Document;
  /** By its number. A title alone may be another document's too, so it is only offered. */
  isSure: boolean;
}

const titleKeyOf = (
  {category, title}: DocumentFields,
  {translate}: ItemContext,
): string =>
  `${category} ${tradeNamesOf(title)[0] ?? plainWords(translate(title))}`;

const isLaterEdition = (fields: DocumentFields, document: Document): boolean =>
  !document.archived && !inOrder(fields.expiryDate, document.expiryDate);

/** By the item's key. */
export const matchesFor = (
  items: ImportItem[],
  documents: Document[],
  context: ItemContext,
): Map<string, Match> => {
  const byNumber = groupBy(documents, ({number}) => numberKeyOf(number));
  const byTitle = groupBy(documents, document => titleKeyOf(document, context));
  byNumber.delete('');

  const matchFor = (fields: DocumentFields): Match | undefined => {
    const numbered = byNumber.get(numberKeyOf(fields.number)) ?? [];
    const same =
      numbered.find(({expiryDate}) => expiryDate === fields.expiryDate) ??
      numbered.find(({archived}) => !archived) ??
      numbered.find(({expiryDate}) => inOrder(fields.expiryDate, expiryDate));
    if (same) {
      return {
        action: isLaterEdition(fields, same) ? 'renew' : 'attach',
        document: same,
        isSure: true,
      };
    }
    const older = byTitle
      .get(titleKeyOf(fields, context))
      ?.find(document => isLaterEdition(fields, document));
    return older && {action: 'renew', document: older, isSure: false};
  };

  const matches = new Map<string, Match>();
  const renewed = new Set<Document>();
  const latestFirst = [...items].sort((a, b) =>
    compareText(b.fields.expiryDate ?? '', a.fields.expiryDate ?? ''),
  );
  for (const {key, fields} of latestFirst) {
    const match = matchFor(fields);
    // A document is renewed once, by its latest edition.
    if (match && !(match.action === 'renew' && renewed.has(match.document))) {
      matches.set(key, match);
      if (match.action === 'renew') {
        renewed.add(match.document);
      }
    }
  }
  return matches;
};

/** The match that saving will act on. */
export const acceptedMatch = (
  item: ImportItem,
  match: Match | undefined,
): Match | undefined =>
  item.acceptsMatch ?? match?.isSure ? match : undefined;
