import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'joining.title', defaultMessage: 'Ready to join?'},
  contract: {id: 'joining.contract', defaultMessage: 'Contract'},
  offer: {id: 'joining.offer', defaultMessage: 'An offer'},
  joiningDate: {id: 'joining.joiningDate', defaultMessage: 'Joining date'},
  length: {id: 'joining.length', defaultMessage: 'Length in months'},
  endDate: {id: 'joining.endDate', defaultMessage: 'Or the exact end date'},
  inThePast: {id: 'joining.inThePast', defaultMessage: 'This date has passed.'},
  beforeJoiningDate: {
    id: 'joining.beforeJoiningDate',
    defaultMessage: 'This date must be on or after the joining date.',
  },
  enterDates: {
    id: 'joining.enterDates',
    defaultMessage: 'Enter dates from today on to check your documents.',
  },
  more: {id: 'joining.more', defaultMessage: 'and {count, number} more'},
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
