import {createSelector} from '@reduxjs/toolkit';
import {useDeferredValue, useMemo, useState} from 'react';
import {useLocale} from '../../helpers/locale';
import {useOnAction, useSelect} from '../../helpers/store';
import type {Locale} from '../../i18n/locale';
import {categoryNames} from '../../i18n/messages';
import {titleIn} from '../../i18n/titles';
import {currentDocuments} from '../../logbook/documents/current';
import {groupByStatus, soonestFirst} from '../../logbook/documents/groups';
import {createDocumentSearch} from '../../logbook/documents/search';
import type {DocumentStatus} from '../../logbook/documents/status';
import {memoised} from '../../logbook/memoised';
import type {Category, Document} from '../../logbook/records/document';
import {live} from '../../logbook/records/stamps';
import {recordsSaved} from '../../store/events';
import {selectDocuments} from '../../store/logbook';
import {selectToday} from '../../store/session';

export interface Group {
  key: DocumentStatus | 'archived';
  count: number;
  /** Empty while the group is folded. */
  data: Document[];
}

export interface Filter {
  query: string;
  category?: Category;
}

interface Groups {
  filter: Filter;
  setFilter(filter: Filter): void;
  groups: Group[];
  toggleArchive(): void;
}

const NO_FILTER: Filter = {query: ''};

const searchIn = memoised((locale: Locale) => {
  const categoryWords = memoised(
    (category: Category) => `${category} ${locale.t(categoryNames[category])}`,
  );
  return createDocumentSearch(
    ({category, title}) =>
      `${categoryWords(category)} ${titleIn(locale, title)}`,
  );
});

const filtered = (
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

const selectAllGroups = createSelector(
  [selectDocuments, selectToday],
  (documents, today) => [
    ...groupByStatus(currentDocuments(documents), today),
    {
      status: 'archived' as const,
      documents: soonestFirst(documents.filter(({archived}) => archived)),
    },
  ],
);

export const useGroups = (): Groups => {
  const locale = useLocale();
  const allGroups = useSelect(selectAllGroups);
  const [filter, setFilter] = useState(NO_FILTER);
  const shownFilter = useDeferredValue(filter);
  const isSearching = shownFilter.query.trim() !== '';
  const [archiveOpen, setArchiveOpen] = useState({
    browsing: false,
    searching: true,
  });
  const mode = isSearching ? 'searching' : 'browsing';
  const isArchiveOpen = archiveOpen[mode];

  useOnAction(recordsSaved, ({payload}) => {
    const saved = live(payload.documents ?? []);
    if (filtered(saved, filter, locale).length < saved.length) {
      setFilter(NO_FILTER);
    }
  });

  const groups = useMemo(
    () =>
      allGroups
        .map(({status, documents}) => {
          const found = filtered(documents, shownFilter, locale);
          return {
            key: status,
            count: found.length,
            data: status === 'archived' && !isArchiveOpen ? [] : found,
          };
        })
        .filter(group => group.count > 0),
    [allGroups, shownFilter, locale, isArchiveOpen],
  );

  return {
    filter,
    setFilter: next => {
      setFilter(next);
      setArchiveOpen({...archiveOpen, searching: true});
    },
    groups,
    toggleArchive: () =>
      setArchiveOpen({...archiveOpen, [mode]: !isArchiveOpen}),
  };
};
