import {createAction} from '@reduxjs/toolkit';
import type {RestoreOutcome} from '../logbook/backup/outcome';
import type {Instant} from '../logbook/records/fields';
import type {Logbook} from '../logbook/records/logbook';

// What happened, for the slices and listeners that more than one feature has.

/** The app was launched or came back to the foreground. */
export const appOpened = createAction('appOpened');

/** The app store says that a purchase has changed. */
export const billingChanged = createAction('billingChanged');

/** The user saved these on this device. */
export const recordsSaved = createAction<Partial<Logbook>>('recordsSaved');

export const storingFilesFailed = createAction('storingFilesFailed');

export const backupRestored = createAction<{
  outcome: RestoreOutcome;
  usesCalendar: boolean;
  /** Present when the backup now holds all that is here. */
  backedUpAt?: Instant;
}>('backupRestored');
