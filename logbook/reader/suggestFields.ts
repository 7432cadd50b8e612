import type {Day} from '../days';
import {
  type Category,
  MAX_NUMBER_LENGTH,
  MAX_TITLE_LENGTH,
} from '../records/document';
import {MAX_LINE_LENGTH} from '../records/fields';
import {documentKind} from './documentKind';
import {documentNumber} from './documentNumber';
import {heading} from './heading';
import {holderName} from './holderName';
import {issuer} from './issuer';
import {readPage} from './page';
import {readValidity} from './validity';

export interface Suggestions {
  holderName?: string;
  number?: string;
  issueDate?: Day;
  expiryDate?: Day;
  title?: string;
  issuer?: string;
  category?: Category;
}

const upTo = (length: number, text?: string): string | undefined =>
  text && text.length <= length ? text : undefined;

/**
 * What a recognised page says about its document. A value in doubt is left out:
 * a wrong expiry date would silence the reminders.
 */
export const suggestFields = (
  lines: string[],
  today: Day,
  ownerName?: string,
): Suggestions => {
  const page = readPage(lines, today);
  const {category, title} = documentKind(page);
  const holder = holderName(page, ownerName);
  const ownTitle = title ?? heading(page, holder);
  const found: Suggestions = {
    category,
    title: upTo(MAX_TITLE_LENGTH, ownTitle),
    holderName: upTo(MAX_LINE_LENGTH, holder),
    number: upTo(
      MAX_NUMBER_LENGTH,
      documentNumber(page.cells, category, page.zone.number),
    ),
    issuer: upTo(
      MAX_LINE_LENGTH,
      issuer(page, {category, title: ownTitle, holder}),
    ),
    ...readValidity(page, today)[0].chosen,
  };
  return Object.fromEntries(Object.entries(found).filter(([, value]) => value));
};
