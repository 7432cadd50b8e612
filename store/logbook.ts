import {
  createSelector,
  createSlice,
  lruMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type Locale, localeFor} from '../i18n/locale';
import {currentDocuments} from '../logbook/documents/current';
import {groupBy} from '../logbook/groupBy';
import type {Attachment} from '../logbook/records/attachment';
import type {Contract} from '../logbook/records/contract';
import type {Document} from '../logbook/records/document';
import {
  emptyLogbook,
  type Logbook,
  mapRecords,
} from '../logbook/records/logbook';
import {
  liveAttachments,
  type OwnerIds,
  ownerKeyOf,
} from '../logbook/records/owners';
import type {Language} from '../logbook/records/preferences';
import type {Profile} from '../logbook/records/profile';
import {live} from '../logbook/records/stamps';
import {reminderDaysOf} from '../logbook/reminders/rules';
import {newestFirst} from '../logbook/sea-time/contracts';
import {compareText} from '../logbook/text';

/** All that backup and sync carry. Thunks work out the next logbook whole. */
export const logbookSlice = createSlice({
  name: 'logbook',
  initialState: emptyLogbook,
  reducers: {
    logbookReplaced: (_state, action: PayloadAction<Logbook>) => action.payload,
    /** Before onboarding there is no profile to edit, only a language to show. */
    languagePreviewed: (state, action: PayloadAction<Language>) => {
      state.profile.language = action.payload;
    },
  },
});

export const {logbookReplaced, languagePreviewed} = logbookSlice.actions;

type State = {logbook: Logbook};

/** Not `state.logbook` itself, which redux-persist replaces at every flush. */
export const selectLogbook: (state: State) => Logbook = createSelector(
  [(state: State) => state.logbook],
  logbook => ({profile: logbook.profile, ...mapRecords(kind => logbook[kind])}),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectProfile = (state: State): Profile => state.logbook.profile;

export const selectLocale = (state: State): Locale =>
  localeFor(state.logbook.profile.language);

/** Archived ones too. */
export const selectDocuments = createSelector(
  [(state: State) => state.logbook.documents],
  documents => live(documents),
);

export const selectCurrentDocuments = createSelector(
  [selectDocuments],
  currentDocuments,
);

/** What the free limit counts. */
export const selectDocumentCount = (state: State): number =>
  selectCurrentDocuments(state).length;

export const selectDocument = (
  state: State,
  id: string | undefined,
): Document | undefined =>
  selectDocuments(state).find(document => document.id === id);

export const selectContracts = createSelector(
  [(state: State) => state.logbook.contracts],
  contracts => newestFirst(live(contracts)),
);

export const selectContract = (
  state: State,
  id: string | undefined,
): Contract | undefined =>
  selectContracts(state).find(contract => contract.id === id);

/** The same list for as long as it has the same attachments, whatever happens to their owners. */
export const selectAttachments: (state: State) => Attachment[] = createSelector(
  [
    (state: State) => state.logbook.attachments,
    (state: State) => state.logbook.documents,
    (state: State) => state.logbook.contracts,
  ],
  (attachments, documents, contracts) =>
    liveAttachments(attachments, {documents, contracts}),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

const selectAttachmentsByOwner = createSelector(
  [(state: State) => state.logbook.attachments],
  attachments =>
    groupBy(
      live(attachments).sort((a, b) => compareText(a.createdAt, b.createdAt)),
      ownerKeyOf,
    ),
);

const NO_ATTACHMENTS: Attachment[] = [];

/** In their order. */
export const selectAttachmentsOf = (
  state: State,
  owner: OwnerIds,
): Attachment[] =>
  selectAttachmentsByOwner(state).get(ownerKeyOf(owner)) ?? NO_ATTACHMENTS;

export const selectReminderDays = createSelector(
  [
    (state: State) => state.logbook.reminderRules,
    (_state: State, documentId: string) => documentId,
  ],
  reminderDaysOf,
);
