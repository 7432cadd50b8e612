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
  daysLeft: {
    id: 'seaTime.daysLeft',
    defaultMessage:
      '{days, plural, =0 {Last day on board} one {# day left} other {# days left}}',
  },
  dayOnBoard: {
    id: 'seaTime.dayOnBoard',
    defaultMessage: 'Day {day, number} on board',
  },
  joiningIn: {
    id: 'seaTime.joiningIn',
    defaultMessage:
      '{days, plural, one {Joining in # day} other {Joining in # days}}',
  },
  estimated: {
    id: 'seaTime.estimated',
    defaultMessage: 'Wages are estimated from your sea days.',
  },
  chooseGoal: {
    id: 'seaTime.chooseGoal',
    defaultMessage: 'Choose a licence to aim for',
  },
  importSheet: {
    id: 'seaTime.importSheet',
    defaultMessage: 'Bring in a spreadsheet',
  },
  shareSheet: {
    id: 'seaTime.shareSheet',
    defaultMessage: 'Share as a spreadsheet',
  },
  wagesTitle: {id: 'seaTime.wagesTitle', defaultMessage: 'Include your wages?'},
  wagesMessage: {
    id: 'seaTime.wagesMessage',
    defaultMessage:
      'The spreadsheet has every contract with its particulars and your notes.',
  },
  withWages: {id: 'seaTime.withWages', defaultMessage: 'With wages'},
  withoutWages: {id: 'seaTime.withoutWages', defaultMessage: 'Without wages'},
});
