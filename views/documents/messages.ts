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
  notificationsOffTitle: {
    id: 'documents.notificationsOffTitle',
    defaultMessage: 'Notifications are off',
  },
  notificationsOff: {
    id: 'documents.notificationsOff',
    defaultMessage: 'Dittybox cannot warn you before a document expires.',
  },
  turnOn: {id: 'documents.turnOn', defaultMessage: 'Turn on notifications'},
  remindersFailed: {
    id: 'documents.remindersFailed',
    defaultMessage:
      'Some reminders could not be set. Dittybox tries again each time you open it.',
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
