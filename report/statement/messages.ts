import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  fileName: {id: 'statement.fileName', defaultMessage: 'Earnings {year}'},
  vessel: {id: 'statement.vessel', defaultMessage: 'Vessel'},
  imo: {id: 'statement.imo', defaultMessage: 'IMO'},
  flag: {id: 'statement.flag', defaultMessage: 'Flag'},
  from: {id: 'statement.from', defaultMessage: 'From'},
  to: {id: 'statement.to', defaultMessage: 'To'},
  days: {id: 'statement.days', defaultMessage: 'Days'},
  currency: {id: 'statement.currency', defaultMessage: 'Currency'},
});
