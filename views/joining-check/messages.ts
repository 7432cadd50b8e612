import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'joining.title', defaultMessage: 'Ready to join?'},
  contract: {id: 'joining.contract', defaultMessage: 'Contract'},
  offer: {id: 'joining.offer', defaultMessage: 'An offer'},
  joiningDate: {id: 'joining.joiningDate', defaultMessage: 'Joining date'},
  length: {id: 'joining.length', defaultMessage: 'Length in months'},
  allLast: {id: 'joining.allLast', defaultMessage: 'Everything lasts'},
  someLapse: {
    id: 'joining.someLapse',
    defaultMessage:
      '{count, plural, one {# document will not last} other {# documents will not last}}',
  },
  beforeJoining: {
    id: 'joining.beforeJoining',
    defaultMessage: 'Expires before joining',
  },
  onBoard: {id: 'joining.onBoard', defaultMessage: 'Expires on board'},
  tooSoonAfter: {
    id: 'joining.tooSoonAfter',
    defaultMessage: 'Expires too soon after signing off',
  },
  margins: {
    id: 'joining.margins',
    defaultMessage:
      'Contracts get extended, so a passport should outlast your sign-off by six months, and anything else by 30 days.',
  },
});
