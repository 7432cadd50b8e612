import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'earnings.title', defaultMessage: 'Earnings for tax'},
  year: {id: 'earnings.year', defaultMessage: 'Tax year'},
  seaDays: {id: 'earnings.seaDays', defaultMessage: 'Days at sea'},
  share: {id: 'earnings.share', defaultMessage: 'Share statement (CSV)'},
  noWages: {
    id: 'earnings.noWages',
    defaultMessage:
      'No earnings in this year. A contract earns once it has a monthly wage and days at sea.',
  },
});
