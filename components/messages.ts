import {defineMessages} from 'react-intl';

export const common = defineMessages({
  cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
  close: {id: 'common.close', defaultMessage: 'Close'},
  save: {id: 'common.save', defaultMessage: 'Save'},
  delete: {id: 'common.delete', defaultMessage: 'Delete'},
  share: {id: 'common.share', defaultMessage: 'Share'},
  import: {id: 'common.import', defaultMessage: 'Import'},
  exporting: {id: 'common.exporting', defaultMessage: 'Writing the backup…'},
  calendarFailed: {
    id: 'common.calendarFailed',
    defaultMessage:
      'Your calendar could not be updated, so it may show old dates.',
  },
  syncPaused: {
    id: 'common.syncPaused',
    defaultMessage: 'Sync is paused, because Pro has ended.',
  },
  syncStopped: {
    id: 'common.syncStopped',
    defaultMessage:
      'iCloud no longer holds what this device saved there, as after a change of account or phone. Nothing was merged or sent. Check that the iCloud account is yours, then turn sync on again in Settings.',
  },
  updateThisDevice: {
    id: 'common.updateThisDevice',
    defaultMessage:
      'Your other device has a newer Dittybox. Update it here too, to go on syncing.',
  },
  retry: {id: 'common.retry', defaultMessage: 'Retry'},
  openSettings: {id: 'common.openSettings', defaultMessage: 'Open settings'},
  syncPending: {id: 'common.syncPending', defaultMessage: 'Sync pending'},
  restoreBackup: {
    id: 'common.restoreBackup',
    defaultMessage: 'Restore from a backup',
  },
  privacyPolicy: {id: 'common.privacyPolicy', defaultMessage: 'Privacy policy'},
  language: {id: 'common.language', defaultMessage: 'Language'},
  noPasscode: {
    id: 'common.noPasscode',
    defaultMessage:
      'This device has no screen lock. Set a passcode in the system settings, then try again.',
  },
});

export const messages = defineMessages({
  search: {id: 'parts.search', defaultMessage: 'Search'},
  clearSearch: {id: 'parts.clearSearch', defaultMessage: 'Clear search'},
  noMatches: {id: 'parts.noMatches', defaultMessage: 'Nothing found'},
  noMatchesHint: {
    id: 'parts.noMatchesHint',
    defaultMessage: 'Check the spelling, or try fewer words.',
  },
  calendarDenied: {
    id: 'parts.calendarDenied',
    defaultMessage:
      'Calendar access is off, so expiry dates cannot be added to your calendar or kept up to date there.',
  },
  freeLimit: {
    id: 'parts.freeLimit',
    defaultMessage: '{count, number} of {limit, number} in the free version',
  },
  overFreeLimit: {
    id: 'parts.overFreeLimit',
    defaultMessage: 'Adding more than {limit, number} needs Pro',
  },
  exported: {id: 'parts.exported', defaultMessage: 'Backup saved'},
  exportedHint: {
    id: 'parts.exportedHint',
    defaultMessage: 'Keep a copy somewhere other than this device.',
  },
  exportedWithout: {
    id: 'parts.exportedWithout',
    defaultMessage:
      '{count, plural, one {# scan or file is left out, because it is missing on this device or damaged.} other {# scans or files are left out, because they are missing on this device or damaged.}}',
  },
  exportFailedTitle: {
    id: 'parts.exportFailedTitle',
    defaultMessage: 'The backup was not saved',
  },
  exportFailed: {
    id: 'parts.exportFailed',
    defaultMessage:
      'The file could not be written on this device. Check that there is free space, then try again.',
  },
  yearStart: {id: 'parts.yearStart', defaultMessage: 'Tax year starts on'},
});
