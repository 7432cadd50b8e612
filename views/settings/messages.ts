import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'settings.title', defaultMessage: 'Settings'},
  profile: {id: 'settings.profile', defaultMessage: 'Profile'},
  pro: {id: 'settings.pro', defaultMessage: 'Dittybox Pro'},
  preferences: {id: 'settings.preferences', defaultMessage: 'Preferences'},
  defaultReminders: {
    id: 'settings.defaultReminders',
    defaultMessage: 'Default reminders',
  },
  reminderDays: {
    id: 'settings.reminderDays',
    defaultMessage: 'Days before expiry: {days}',
  },
  noReminders: {id: 'settings.noReminders', defaultMessage: 'None'},
  thisDevice: {id: 'settings.thisDevice', defaultMessage: 'This device'},
  lock: {id: 'settings.lock', defaultMessage: 'App lock'},
  lockDetail: {
    id: 'settings.lockDetail',
    defaultMessage:
      'Face, fingerprint or passcode at launch and after a minute away',
  },
  lockFailed: {
    id: 'settings.lockFailed',
    defaultMessage: 'That was not recognised, so the lock is unchanged.',
  },
  calendar: {id: 'settings.calendar', defaultMessage: 'Calendar'},
  calendarUnset: {
    id: 'settings.calendarUnset',
    defaultMessage: 'Choose where expiry dates go',
  },
  sync: {id: 'settings.sync', defaultMessage: 'Sync with iCloud'},
  syncOff: {
    id: 'settings.syncOff',
    defaultMessage: 'Keeps your iPhone and iPad alike',
  },
  syncNeedsPro: {id: 'settings.syncNeedsPro', defaultMessage: 'Needs Pro'},
  syncedAt: {
    id: 'settings.syncedAt',
    defaultMessage: 'Last synced on {date} at {time}',
  },
  signedOut: {
    id: 'settings.signedOut',
    defaultMessage:
      'Sign in to iCloud and turn on iCloud Drive in the system settings.',
  },
  full: {id: 'settings.full', defaultMessage: 'Your iCloud storage is full.'},
  unreachable: {
    id: 'settings.unreachable',
    defaultMessage: 'Waiting for iCloud. Your changes are safe on this device.',
  },
  damaged: {
    id: 'settings.damaged',
    defaultMessage:
      'Another device’s records in iCloud are damaged. Open Dittybox on that device to mend them.',
  },
  unexpected: {
    id: 'settings.unexpected',
    defaultMessage:
      'Sync failed inside Dittybox. Your changes are safe on this device, and it tries again.',
  },
  deviceFull: {
    id: 'settings.deviceFull',
    defaultMessage: 'This device has no room for the changes from iCloud.',
  },
  backup: {id: 'settings.backup', defaultMessage: 'Backup'},
  backupNote: {
    id: 'settings.backupNote',
    defaultMessage:
      'One file with everything you entered, scans included. Keep a copy somewhere other than this device.',
  },
  export: {id: 'settings.export', defaultMessage: 'Export backup'},
  lastBackup: {
    id: 'settings.lastBackup',
    defaultMessage: 'Last backup: {date}',
  },
  noBackup: {id: 'settings.noBackup', defaultMessage: 'No backup yet'},
  import: {id: 'settings.import', defaultMessage: 'Import backup'},
  version: {id: 'settings.version', defaultMessage: 'Version {version}'},
});
