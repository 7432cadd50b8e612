import {createSelector} from '@reduxjs/toolkit';
import {useMemo, useState} from 'react';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {currentDocuments} from '../../logbook/documents/current';
import {groupByStatus, soonestFirst} from '../../logbook/documents/groups';
import type {DocumentStatus} from '../../logbook/documents/status';
import type {Document} from '../../logbook/records/document';
import {selectDocuments} from '../../store/logbook';
import {selectToday} from '../../store/session';
import {type Filter, filtered, NO_FILTER} from './filter';

export interface Group {
  key: DocumentStatus | 'archived';
  count: number;
  /** Empty while the group is folded. */
  data: Document[];
}

interface Groups {
  setFilter(filter: Filter): void;
  groups: Group[];
  toggleArchive(): void;
}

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

  const isSearching = filter.query.trim() !== '';
  const [archiveOpen, setArchiveOpen] = useState({
    browsing: false,
    searching: true,
  });
  const mode = isSearching ? 'searching' : 'browsing';
  const isArchiveOpen = archiveOpen[mode];

  const groups = useMemo(
    () =>
      allGroups
        .map(({status, documents}) => {
          const found = filtered(documents, filter, locale);
          return {
            key: status,
            count: found.length,
            data: status === 'archived' && !isArchiveOpen ? [] : found,
          };
        })
        .filter(group => group.count > 0),
    [allGroups, filter, locale, isArchiveOpen],
  );

  return {
    setFilter: next => {
      setFilter(next);
      setArchiveOpen({...archiveOpen, searching: true});
    },
    groups,
    toggleArchive: () =>
      setArchiveOpen({...archiveOpen, [mode]: !isArchiveOpen}),
  };
};
