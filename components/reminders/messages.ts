import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  daysBefore: {
    id: 'rules.daysBefore',
    defaultMessage:
      '{days, plural, =0 {On the day} one {# day before} other {# days before}}',
  },
  remove: {id: 'rules.remove', defaultMessage: 'Remove reminder: {rule}'},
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
