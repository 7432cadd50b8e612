import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'restoreResult.title', defaultMessage: 'Import backup'},
  restored: {id: 'restoreResult.restored', defaultMessage: 'Backup restored'},
  added: {id: 'restoreResult.added', defaultMessage: 'Added'},
  updated: {id: 'restoreResult.updated', defaultMessage: 'Updated'},
  skipped: {id: 'restoreResult.skipped', defaultMessage: 'Skipped'},
  removed: {id: 'restoreResult.removed', defaultMessage: 'Removed'},
  skippedNote: {
    id: 'restoreResult.skippedNote',
    defaultMessage:
      'A record is skipped when this device has the same or a newer version of it, or deleted it later.',
  },
  calendar: {
    id: 'restoreResult.calendar',
    defaultMessage:
      'You had expiry dates in your calendar. Dittybox needs access again to keep them up to date.',
  },

  done: {id: 'restoreResult.done', defaultMessage: 'Done'},
});
