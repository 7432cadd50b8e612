import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'seaTime.title', defaultMessage: 'Sea Time'},
  emptyTitle: {id: 'seaTime.emptyTitle', defaultMessage: 'No sea service yet'},
  empty: {
    id: 'seaTime.empty',
    defaultMessage:
      'Log each contract, and Dittybox totals your sea days and earnings.',
  },
  logFirst: {id: 'seaTime.logFirst', defaultMessage: 'Log your first contract'},
  add: {id: 'seaTime.add', defaultMessage: 'Add contract'},
  year: {id: 'seaTime.year', defaultMessage: 'Year'},
  allYears: {id: 'seaTime.allYears', defaultMessage: 'All years'},
  totalDays: {id: 'seaTime.totalDays', defaultMessage: 'Total sea days'},
  daysThisYear: {id: 'seaTime.daysThisYear', defaultMessage: 'Days this year'},
  daysInYear: {id: 'seaTime.daysInYear', defaultMessage: 'Sea days in {year}'},
  breakdown: {
    id: 'seaTime.breakdown',
    defaultMessage: 'Breakdown and revalidation',
  },
  earningsForTax: {
    id: 'seaTime.earningsForTax',
    defaultMessage: 'Earnings for tax',
  },
  percent: {id: 'seaTime.percent', defaultMessage: '{percent, number} %'},
  progress: {id: 'seaTime.progress', defaultMessage: 'Progress'},
  overdue: {
    id: 'seaTime.overdue',
    defaultMessage:
      '{vessel} was planned to end on {date}. Have you signed off?',
  },
  overtaken: {
    id: 'seaTime.overtaken',
    defaultMessage:
      '{vessel} has no sign-off date, yet a later contract has begun. Have you signed off?',
  },
  enterSignOff: {
    id: 'seaTime.enterSignOff',
    defaultMessage: 'Enter the sign-off date',
  },
});
