import {createSelector} from '@reduxjs/toolkit';
import {startTransition, useEffect, useMemo, useState} from 'react';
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

// About as many as the list keeps mounted, and as fit above a keyboard.
const MOUNTED_ROWS = 30;
const FIRST_HITS = 3;

const upToRow = (groups: Group[], limit: number): Group[] => {
  const [first, ...rest] = groups;
  return first && limit > 0
    ? [
        {...first, data: first.data.slice(0, limit)},
        ...upToRow(rest, limit - first.data.length),
      ]
    : [];
};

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

  // A longer query first shows the hits whose rows are there already. The rest follow.
  const [rowLimit, setRowLimit] = useState(Infinity);
  useEffect(() => startTransition(() => setRowLimit(Infinity)), [rowLimit]);

  return {
    setFilter: next => {
      if (next.query.length > filter.query.length) {
        const mounted = upToRow(groups, MOUNTED_ROWS).flatMap(({data}) => data);
        setRowLimit(
          Math.max(FIRST_HITS, filtered(mounted, next, locale).length),
        );
      }
      setFilter(next);
      setArchiveOpen({...archiveOpen, searching: true});
    },
    groups: upToRow(groups, rowLimit),
    toggleArchive: () =>
      setArchiveOpen({...archiveOpen, [mode]: !isArchiveOpen}),
  };
};
