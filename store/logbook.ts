import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {type Locale, localeFor} from '../i18n/locale';
import {currentDocuments, liveAttachments} from '../logbook/documents/current';
import type {Document} from '../logbook/records/document';
import {emptyLogbook, type Logbook} from '../logbook/records/logbook';
import type {Language, Profile} from '../logbook/records/profile';
import {live} from '../logbook/records/stamps';
import {reminderDaysOf} from '../logbook/reminders/rules';
import {newestFirst} from '../logbook/sea-time/contracts';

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
  [
    (state: State) => state.logbook.profile,
    (state: State) => state.logbook.documents,
    (state: State) => state.logbook.reminderRules,
    (state: State) => state.logbook.contracts,
    (state: State) => state.logbook.scans,
  ],
  (profile, documents, reminderRules, contracts, scans) => ({
    profile,
    documents,
    reminderRules,
    contracts,
    scans,
  }),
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

export const selectDocument = (
  state: State,
  id: string | undefined,
): Document | undefined =>
  selectDocuments(state).find(document => document.id === id);

export const selectContracts = createSelector(
  [(state: State) => state.logbook.contracts],
  contracts => newestFirst(live(contracts)),
);

export const selectAttachments = createSelector(
  [
    (state: State) => state.logbook.scans,
    (state: State) => state.logbook.documents,
  ],
  liveAttachments,
);

export const selectAttachmentsOf = createSelector(
  [
    selectAttachments,
    (_state: State, documentId: string | undefined) => documentId,
  ],
  (scans, documentId) => scans.filter(scan => scan.documentId === documentId),
);

export const selectReminderDays = createSelector(
  [
    (state: State) => state.logbook.reminderRules,
    (_state: State, documentId: string) => documentId,
  ],
  reminderDaysOf,
);
