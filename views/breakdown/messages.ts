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
      'Only service as an officer counts, and either route is enough. Your administration decides.',
  },
  byCompany: {id: 'breakdown.byCompany', defaultMessage: 'By company'},
  tankers: {id: 'breakdown.tankers', defaultMessage: 'Tanker endorsements'},
  tankersNote: {
    id: 'breakdown.tankersNote',
    defaultMessage:
      'Each needs 3 months as an officer on that type in the last five years.',
  },
  experienceNote: {
    id: 'breakdown.experienceNote',
    defaultMessage:
      'Time with the company is in calendar years, leave included. The others are years on board.',
  },
  notCounted: {id: 'breakdown.notCounted', defaultMessage: 'Not counted'},
  notCountedNote: {
    id: 'breakdown.notCountedNote',
    defaultMessage:
      'These are in your total sea time, but not in what depends on the rank or vessel type.',
  },
});

export const routeNames = defineMessages({
  fiveYears: {
    id: 'breakdown.fiveYears',
    defaultMessage: '12 months in the last five years',
  },
  sixMonths: {
    id: 'breakdown.sixMonths',
    defaultMessage: '3 months in the last six months',
  },
  oil: {id: 'breakdown.oil', defaultMessage: 'Oil tankers'},
  chemical: {id: 'breakdown.chemical', defaultMessage: 'Chemical tankers'},
  gas: {id: 'breakdown.gas', defaultMessage: 'Liquefied gas tankers'},
});
