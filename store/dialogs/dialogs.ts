import type {Message, MessageValues} from '../../i18n/locale';
import {
  LogbookFullError,
  MAX_LOGBOOK_BYTES,
  MEGABYTE,
} from '../../logbook/records/size';
import {LibraryDeniedError} from '../../services/images';
import {UserError} from '../errors';
import {selectIsLocked} from '../lock/selectors';
import {selectLocale} from '../logbook';
import type {Thunk} from '../types';
import {messages} from './messages';

export interface Confirmation {
  title: Message;
  message: Message;
  /** Never personal data: an alert stays above the lock. */
  values?: MessageValues;
  confirm: Message;
  dismiss?: Message;
  /** False when confirming loses nothing. */
  destructive?: boolean;
}

/** An answer given over the lock counts as no. */
export const askToConfirm =
  ({
    title,
    message,
    values,
    confirm,
    dismiss = messages.cancel,
    destructive = true,
  }: Confirmation): Thunk<Promise<boolean>> =>
  async (_dispatch, getState, {dialogs}) => {
    const {t} = selectLocale(getState());
    const confirmed = await dialogs.ask({
      title: t(title),
      message: t(message, values),
      confirmLabel: t(confirm),
      dismissLabel: t(dismiss),
      destructive,
    });
    return confirmed && !selectIsLocked(getState());
  };

export const showAlert =
  (title: Message, message: string): Thunk =>
  (_dispatch, getState, {dialogs}) => {
    const {t} = selectLocale(getState());
    return dialogs.tell({
      title: t(title),
      message,
      dismissLabel: t(messages.ok),
    });
  };

/** Gives what the user is told. An unexpected error is logged, and gets `fallback`. */
export const reportError =
  (error: unknown, fallback: Message = messages.failed): Thunk<string> =>
  (_dispatch, getState, {logger}) => {
    const {t, number} = selectLocale(getState());
    if (error instanceof LogbookFullError) {
      return t(messages.logbookFull, {
        megabytes: number(MAX_LOGBOOK_BYTES / MEGABYTE),
      });
    }
    if (error instanceof LibraryDeniedError) {
      return t(messages.libraryDenied);
    }
    if (error instanceof UserError) {
      return t(error.userMessage);
    }
    logger.error('action', error);
    return t(fallback);
  };

export const showError =
  (error: unknown): Thunk =>
  dispatch =>
    dispatch(showAlert(messages.failedTitle, dispatch(reportError(error))));
