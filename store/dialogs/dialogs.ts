import type {Locale, Message} from '../../i18n/locale';
import {
  LogbookFullError,
  MAX_LOGBOOK_BYTES,
  MEGABYTE,
} from '../../logbook/records/size';
import {NoCalendarError} from '../calendar';
import {selectLocale} from '../logbook';
import {selectIsLocked} from '../selectors';
import type {Thunk} from '../types';
import {messages} from './messages';

interface Confirmation {
  title: Message;
  message: Message;
  confirm: Message;
  dismiss?: Message;
}

/** Asks before something is lost. An answer given over the lock counts as no. */
export const confirmDestructive =
  ({
    title,
    message,
    confirm,
    dismiss = messages.cancel,
  }: Confirmation): Thunk<Promise<boolean>> =>
  async (_dispatch, getState, {dialogs}) => {
    const {t} = selectLocale(getState());
    const confirmed = await dialogs.ask({
      title: t(title),
      message: t(message),
      confirmLabel: t(confirm),
      dismissLabel: t(dismiss),
      destructive: true,
    });
    return confirmed && !selectIsLocked(getState());
  };

export const describeError = (error: unknown, {t, number}: Locale): string => {
  if (error instanceof LogbookFullError) {
    return t(messages.logbookFull, {
      megabytes: number(MAX_LOGBOOK_BYTES / MEGABYTE),
    });
  }
  return t(
    error instanceof NoCalendarError ? messages.noCalendar : messages.failed,
  );
};

export const showError =
  (error: unknown): Thunk =>
  (_dispatch, getState, {dialogs}) => {
    const locale = selectLocale(getState());
    return dialogs.tell({
      title: locale.t(messages.failedTitle),
      message: describeError(error, locale),
      dismissLabel: locale.t(messages.ok),
    });
  };
