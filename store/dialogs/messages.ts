import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  ok: {id: 'dialogs.ok', defaultMessage: 'OK'},
  cancel: {id: 'dialogs.cancel', defaultMessage: 'Cancel'},
  failedTitle: {id: 'dialogs.failedTitle', defaultMessage: 'That didn’t work'},
  failed: {
    id: 'dialogs.failed',
    defaultMessage:
      'Your records are unchanged. Check that the device has free space, then try again.',
  },
  logbookFull: {
    id: 'dialogs.logbookFull',
    defaultMessage:
      'Your records have reached the limit of {megabytes} MB of text, so this was not saved. Shorten long notes to make room.',
  },
  noCalendar: {
    id: 'dialogs.noCalendar',
    defaultMessage:
      'This device has no calendar that takes new events. Add one in your calendar app, then try again.',
  },
});
