import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  fullName: {id: 'person.fullName', defaultMessage: 'Full name'},
  fullNameHint: {
    id: 'person.fullNameHint',
    defaultMessage: 'As in your passport.',
  },
});
