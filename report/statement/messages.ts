import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  fileName: {id: 'statement.fileName', defaultMessage: 'Earnings {year}'},
  vessel: {id: 'statement.vessel', defaultMessage: 'Vessel'},
  imo: {id: 'statement.imo', defaultMessage: 'IMO'},
  flag: {id: 'statement.flag', defaultMessage: 'Flag'},
  from: {id: 'statement.from', defaultMessage: 'From'},
  to: {id: 'statement.to', defaultMessage: 'To'},
  days: {id: 'statement.days', defaultMessage: 'Days'},
  basis: {id: 'statement.basis', defaultMessage: 'Basis'},
  estimate: {id: 'statement.estimate', defaultMessage: 'Estimate'},
  actual: {id: 'statement.actual', defaultMessage: 'Actual'},
  sharedDays: {
    id: 'statement.sharedDays',
    defaultMessage: 'Days shared by two contracts',
  },
  totalDays: {id: 'statement.totalDays', defaultMessage: 'Total sea days'},
  total: {id: 'statement.total', defaultMessage: 'Total'},
  currency: {id: 'statement.currency', defaultMessage: 'Currency'},
});
