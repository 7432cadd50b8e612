import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'earnings.title', defaultMessage: 'Earnings for tax'},
  year: {id: 'earnings.year', defaultMessage: 'Tax year'},
  seaDays: {id: 'earnings.seaDays', defaultMessage: 'Days at sea'},
  share: {id: 'earnings.share', defaultMessage: 'Share statement (CSV)'},
  noWages: {
    id: 'earnings.noWages',
    defaultMessage:
      'No earnings in this year. A contract earns once it has pay and days at sea.',
  },
  notDaysAbroad: {
    id: 'earnings.notDaysAbroad',
    defaultMessage:
      'Sea days are not days abroad. Tax offices count those by rules of their own.',
  },
});
