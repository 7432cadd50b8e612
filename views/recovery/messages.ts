import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  logbookTitle: {
    id: 'recovery.logbookTitle',
    defaultMessage: 'Your records could not be opened',
  },
  deviceTitle: {
    id: 'recovery.deviceTitle',
    defaultMessage: 'Dittybox’s settings could not be opened',
  },
  unreadable: {
    id: 'recovery.unreadable',
    defaultMessage:
      'The device’s storage did not answer. Nothing has been changed. Retry, or restart the device.',
  },
  corrupt: {
    id: 'recovery.corrupt',
    defaultMessage: 'The stored data is damaged. Nothing has been changed.',
  },
  newerVersion: {
    id: 'recovery.newerVersion',
    defaultMessage:
      'A newer version of Dittybox saved this data. Nothing has been changed. Update the app to open it.',
  },
  reset: {id: 'recovery.reset', defaultMessage: 'Reset these settings'},
  resetNote: {
    id: 'recovery.resetNote',
    defaultMessage:
      'Your documents, scans and contracts are whole. A reset turns off only the app lock, sync and calendar updates.',
  },
});
