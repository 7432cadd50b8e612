import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  daysBefore: {
    id: 'rules.daysBefore',
    defaultMessage:
      '{days, plural, =0 {On the day} one {# day before} other {# days before}}',
  },
  remove: {id: 'rules.remove', defaultMessage: 'Remove reminder: {rule}'},
  change: {id: 'rules.change', defaultMessage: 'Change reminder: {rule}'},
  passed: {
    id: 'rules.passed',
    defaultMessage:
      '{count, plural, one {# reminder has passed} other {# reminders have passed}}',
  },
  removeTitle: {
    id: 'rules.removeTitle',
    defaultMessage: 'Remove this reminder?',
  },
  removeMessage: {
    id: 'rules.removeMessage',
    defaultMessage:
      'Adding it back would need Pro. You can change its days instead.',
  },
  removeConfirm: {id: 'rules.removeConfirm', defaultMessage: 'Remove'},
  notificationsOff: {
    id: 'rules.notificationsOff',
    defaultMessage: 'Notifications are off, so no reminder can reach you.',
  },
  turnOn: {id: 'rules.turnOn', defaultMessage: 'Turn on'},
  failed: {
    id: 'rules.failed',
    defaultMessage:
      'Some reminders could not be set. Dittybox tries again each time you open it.',
  },
  addReminder: {id: 'rules.addReminder', defaultMessage: 'Add reminder'},
  add: {id: 'rules.add', defaultMessage: 'Add'},
  days: {id: 'rules.days', defaultMessage: 'Days before expiry'},
  outOfRange: {
    id: 'rules.outOfRange',
    defaultMessage: 'Enter a whole number from 0 to {max}.',
  },
  duplicate: {
    id: 'rules.duplicate',
    defaultMessage: 'There is already a reminder on that day.',
  },
});
