import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'breakdown.title', defaultMessage: 'Breakdown'},
  method: {id: 'breakdown.method', defaultMessage: 'Counting method'},
  calendar: {id: 'breakdown.calendar', defaultMessage: 'Calendar months'},
  calendarNote: {
    id: 'breakdown.calendarNote',
    defaultMessage:
      'Whole calendar months of each period at sea, then the odd days at 30 to a month, as the UK MCA counts.',
  },
  thirtyDay: {id: 'breakdown.thirtyDay', defaultMessage: '30-day months'},
  thirtyDayNote: {
    id: 'breakdown.thirtyDayNote',
    defaultMessage:
      'All days at sea at 30 to a month, as the US Coast Guard counts.',
  },
  byFlag: {id: 'breakdown.byFlag', defaultMessage: 'By flag'},
  revalidation: {
    id: 'breakdown.revalidation',
    defaultMessage: 'Revalidation (STCW A-I/11)',
  },
  revalidationNote: {
    id: 'breakdown.revalidationNote',
    defaultMessage:
      'Either route is enough. Your administration decides which service counts.',
  },
  fiveYears: {
    id: 'breakdown.fiveYears',
    defaultMessage: '12 months in the last five years',
  },
  sixMonths: {
    id: 'breakdown.sixMonths',
    defaultMessage: '3 months in the last six months',
  },
  met: {id: 'breakdown.met', defaultMessage: 'Met'},
  toGo: {id: 'breakdown.toGo', defaultMessage: '{length} to go'},
  served: {id: 'breakdown.served', defaultMessage: 'Served: {length}'},
});
