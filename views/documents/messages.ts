import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'documents.title', defaultMessage: 'Documents'},
  add: {id: 'documents.add', defaultMessage: 'Add'},
  scan: {id: 'documents.scan', defaultMessage: 'Scan'},
  emptyTitle: {id: 'documents.emptyTitle', defaultMessage: 'No documents yet'},
  empty: {
    id: 'documents.empty',
    defaultMessage:
      'Scan a certificate, or add it by hand. Dittybox warns you weeks before it expires.',
  },
  group: {id: 'documents.group', defaultMessage: '{name} ({count, number})'},
  archived: {id: 'documents.archived', defaultMessage: 'Archived'},
  importFolder: {
    id: 'documents.importFolder',
    defaultMessage: 'Bring in PDFs and photos',
  },
  filter: {id: 'documents.filter', defaultMessage: 'Filter by category'},
  allCategories: {id: 'documents.allCategories', defaultMessage: 'All'},
  details: {id: 'documents.details', defaultMessage: 'Details'},
  syncStoppedTitle: {
    id: 'documents.syncStoppedTitle',
    defaultMessage: 'Sync turned itself off',
  },
  syncStopped: {
    id: 'documents.syncStopped',
    defaultMessage:
      'Sync turned itself off: iCloud no longer holds this device’s records.',
  },
  backupDue: {
    id: 'documents.backupDue',
    defaultMessage: 'Some of your records are in no backup.',
  },
  backUp: {id: 'documents.backUp', defaultMessage: 'Back up'},
  mayPause: {
    id: 'documents.mayPause',
    defaultMessage: 'Android may pause your reminders while you are at sea.',
  },
  pausingTitle: {
    id: 'documents.pausingTitle',
    defaultMessage: 'Keep your reminders alive at sea',
  },
  pausing: {
    id: 'documents.pausing',
    defaultMessage:
      'Android pauses apps that go unused for a few months, and their reminders stop. In Android’s settings for Dittybox, turn off pausing of unused apps. A calendar entry is a good second reminder.',
  },
  gotIt: {id: 'documents.gotIt', defaultMessage: 'Got it'},
  allLast: {
    id: 'documents.allLast',
    defaultMessage: 'All your documents last the contract',
  },
  someLapse: {
    id: 'documents.someLapse',
    defaultMessage:
      '{count, plural, one {# document will not last the contract} other {# documents will not last the contract}}',
  },
  until: {id: 'documents.until', defaultMessage: '{vessel}, until {date}'},
  checkOffer: {
    id: 'documents.checkOffer',
    defaultMessage: 'Will my papers last a contract?',
  },
});
