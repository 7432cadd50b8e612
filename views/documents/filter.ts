import type {Locale} from '../../i18n/locale';
import {categoryNames} from '../../i18n/messages';
import {titleIn} from '../../i18n/titles';
import {createDocumentSearch} from '../../logbook/documents/search';
import {memoised} from '../../logbook/memoised';
import type {Category, Document} from '../../logbook/records/document';

export interface Filter {
  query: string;
  category?: Category;
}

export const NO_FILTER: Filter = {query: ''};

export const searchIn = memoised((locale: Locale) =>
  createDocumentSearch(
    ({category, title}) =>
      `${category} ${locale.t(categoryNames[category])} ${titleIn(
        locale,
        title,
      )}`,
  ),
);

export const filtered = (
  documents: Document[],
  {query, category}: Filter,
  locale: Locale,
): Document[] =>
  searchIn(locale)(
    category
      ? documents.filter(document => document.category === category)
      : documents,
    query,
  );
