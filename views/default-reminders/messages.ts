import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'defaultReminders.title', defaultMessage: 'Default reminders'},
  note: {
    id: 'defaultReminders.note',
    defaultMessage:
      'Every new document starts with these. Documents that you already have keep their own.',
  },
});
