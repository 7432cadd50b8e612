import {useMemo, useState} from 'react';
import {useSelect} from '../../helpers/store';
import {currentDocuments} from '../../logbook/documents/current';
import {groupByStatus, soonestFirst} from '../../logbook/documents/groups';
import {searchDocuments} from '../../logbook/documents/search';
import type {DocumentStatus} from '../../logbook/documents/status';
import type {Document} from '../../logbook/records/document';
import {selectDocuments} from '../../store/logbook';
import {selectToday} from '../../store/session';

export interface Group {
  key: DocumentStatus | 'archived';
  count: number;
  /** Empty while the group is folded. */
  data: Document[];
}

export const useGroups = (
  query: string,
): {groups: Group[]; toggleArchive(): void} => {
  const documents = useSelect(selectDocuments);
  const today = useSelect(selectToday);
  const [archiveOpen, setArchiveOpen] = useState(false);

  const everything = useMemo(
    () => [
      ...groupByStatus(currentDocuments(documents), today),
      {
        status: 'archived' as const,
        documents: soonestFirst(documents.filter(({archived}) => archived)),
      },
    ],
    [documents, today],
  );

  const groups = useMemo(
    () =>
      everything
        .map(group => {
          const found = searchDocuments(group.documents, query);
          const isFolded = group.status === 'archived' && !archiveOpen;
          return {
            key: group.status,
            count: found.length,
            data: isFolded ? [] : found,
          };
        })
        .filter(group => group.count > 0),
    [everything, query, archiveOpen],
  );

  return {groups, toggleArchive: () => setArchiveOpen(!archiveOpen)};
};
