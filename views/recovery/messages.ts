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
      'Your documents, scans and contracts are not touched. A reset turns off only the app lock, sync and calendar updates.',
  },
  retryFailed: {
    id: 'recovery.retryFailed',
    defaultMessage: 'That did not help. It still cannot be opened.',
  },
  restoreProTitle: {
    id: 'recovery.restoreProTitle',
    defaultMessage: 'Pro needs restoring',
  },
  restorePro: {
    id: 'recovery.restorePro',
    defaultMessage:
      'If you have Pro, its record was lost with the settings. It comes back when you open Dittybox with a connection, or choose Restore purchases.',
  },
  leftOut: {id: 'recovery.leftOut', defaultMessage: 'Damaged, and left out'},
  openReadable: {
    id: 'recovery.openReadable',
    defaultMessage: 'Open what is readable',
  },
  afresh: {id: 'recovery.afresh', defaultMessage: 'Start afresh'},
  afreshTitle: {
    id: 'recovery.afreshTitle',
    defaultMessage: 'Start with no records?',
  },
  afreshMessage: {
    id: 'recovery.afreshMessage',
    defaultMessage:
      'If sync is on, iCloud fills it again. Otherwise your records will no longer be in the app.',
  },
  keptNote: {
    id: 'recovery.keptNote',
    defaultMessage:
      'Whichever you choose, a copy of the damaged data and its scans stays on this device for {days} days.',
  },
});
