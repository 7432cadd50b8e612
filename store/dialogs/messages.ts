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
      'Your records have reached the limit of {megabytes} MB of text, so this was not saved. Delete a record or shorten long notes to make room.',
  },
  alreadyRenewed: {
    id: 'dialogs.alreadyRenewed',
    defaultMessage:
      'This document has been renewed meanwhile. Edit that renewal instead.',
  },
  datesChanged: {
    id: 'dialogs.datesChanged',
    defaultMessage:
      'A date was changed on your other device meanwhile, and the two no longer fit together. Open the form again.',
  },
  lockedMeanwhile: {
    id: 'dialogs.lockedMeanwhile',
    defaultMessage:
      'Dittybox was locked before the file was ready. Keep the app open, and try again.',
  },
  notSavedThere: {
    id: 'dialogs.notSavedThere',
    defaultMessage:
      'The place that you chose did not take the file. Check its free space, or choose another.',
  },
  libraryDenied: {
    id: 'dialogs.libraryDenied',
    defaultMessage:
      'Dittybox has no access to your photos. Allow it in the system settings.',
  },
  noCalendar: {
    id: 'dialogs.noCalendar',
    defaultMessage:
      'This device has no calendar that takes new events. Add one in your calendar app, then try again.',
  },
});
