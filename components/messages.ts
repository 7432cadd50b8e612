import {defineMessages} from 'react-intl';

export const common = defineMessages({
  cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
  close: {id: 'common.close', defaultMessage: 'Close'},
  save: {id: 'common.save', defaultMessage: 'Save'},
  delete: {id: 'common.delete', defaultMessage: 'Delete'},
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
  yearStart: {id: 'parts.yearStart', defaultMessage: 'Tax year starts on'},
});
