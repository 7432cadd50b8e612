import {createSelector} from '@reduxjs/toolkit';
import {currentDocuments} from '../../logbook/documents/current';
import {groupBy} from '../../logbook/groupBy';
import type {Contract} from '../../logbook/records/contract';
import type {Category, Document} from '../../logbook/records/document';
import {ownerKeyOf} from '../../logbook/records/owners';
import {inReportOrder} from '../../report/cv/order';
import {
  selectAttachments,
  selectContracts,
  selectDocuments,
  selectProfile,
} from '../../store/logbook';
import type {RootState} from '../../store/rootReducer';

export interface SendGroup {
  key: Category | 'evidence' | 'archived';
  data: (Document | Contract)[];
}

/** All that has a file, in the order in which it is sent. */
export const selectSendGroups = createSelector(
  [
    selectDocuments,
    selectContracts,
    selectAttachments,
    (state: RootState) => selectProfile(state).language,
  ],
  (documents, contracts, attachments, language): SendGroup[] => {
    const owners = new Set(attachments.map(ownerKeyOf));
    const withFiles = inReportOrder(
      documents.filter(({id}) => owners.has(ownerKeyOf({documentId: id}))),
      language,
    );
    const groups: SendGroup[] = [
      ...[
        ...groupBy(currentDocuments(withFiles), ({category}) => category),
      ].map(([key, data]) => ({key, data})),
      {
        key: 'evidence',
        data: contracts.filter(({id}) =>
          owners.has(ownerKeyOf({contractId: id})),
        ),
      },
      {key: 'archived', data: withFiles.filter(({archived}) => archived)},
    ];
    return groups.filter(({data}) => data.length > 0);
  },
);
