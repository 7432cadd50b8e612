import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {useLocale} from '../../helpers/locale';
import type {Message} from '../../i18n/locale';
import {BackupError, type BackupErrorReason} from '../../logbook/backup/format';
import {
  MAX_SCAN_MEGABYTES,
  MAX_TEXT_MEGABYTES,
} from '../../logbook/backup/split';
import {describeError} from '../../store/dialogs/dialogs';
import {messages} from './messages';

const REASONS: Record<BackupErrorReason, Message> = {
  empty: messages.empty,
  notUtf8: messages.notUtf8,
  notJson: messages.notJson,
  cutOff: messages.cutOff,
  otherFormat: messages.otherFormat,
  newerVersion: messages.newerVersion,
  badValue: messages.badValue,
  tooMuchText: messages.tooMuchText,
  scanTooLarge: messages.scanTooLarge,
};

export const Failure: FC<{error: unknown}> = ({error}) => {
  const locale = useLocale();
  const {t} = locale;
  if (!(error instanceof BackupError)) {
    return (
      <Banner
        kind="error"
        title={t(messages.failed)}
        text={describeError(error, locale)}
      />
    );
  }
  return (
    <Banner
      kind="error"
      title={t(
        error.reason === 'newerVersion'
          ? messages.updateTitle
          : messages.invalid,
      )}
      text={t(REASONS[error.reason], {
        place: error.place,
        textLimit: MAX_TEXT_MEGABYTES,
        scanLimit: MAX_SCAN_MEGABYTES,
      })}
    />
  );
};
