import {defineMessages} from 'react-intl';

export const categoryNames = defineMessages({
  stcw: {id: 'category.stcw', defaultMessage: 'STCW certificate'},
  medical: {id: 'category.medical', defaultMessage: 'Medical'},
  passport: {id: 'category.passport', defaultMessage: 'Passport'},
  visa: {id: 'category.visa', defaultMessage: 'Visa'},
  seamansBook: {id: 'category.seamansBook', defaultMessage: 'Seaman’s book'},
  other: {id: 'category.other', defaultMessage: 'Other'},
});

export const statusNames = defineMessages({
  expired: {id: 'status.expired', defaultMessage: 'Expired'},
  expiring: {id: 'status.expiring', defaultMessage: 'Expiring'},
  valid: {id: 'status.valid', defaultMessage: 'Valid'},
  noExpiry: {id: 'status.noExpiry', defaultMessage: 'No expiry'},
});

export const sectionNames = defineMessages({
  summary: {id: 'section.summary', defaultMessage: 'Experience'},
  documents: {
    id: 'section.documents',
    defaultMessage: 'Certificates and documents',
  },
  timeline: {id: 'section.timeline', defaultMessage: 'Vessel timeline'},
  seaService: {id: 'section.seaService', defaultMessage: 'Sea service'},
  earnings: {id: 'section.earnings', defaultMessage: 'Earnings'},
  scans: {id: 'section.scans', defaultMessage: 'Copies of documents'},
});

export const terms = defineMessages({
  days: {
    id: 'terms.days',
    defaultMessage: '{days, plural, one {# day} other {# days}}',
  },
  months: {
    id: 'terms.months',
    defaultMessage: '{months, plural, one {# month} other {# months}}',
  },
  nationality: {id: 'terms.nationality', defaultMessage: 'Nationality'},
  rank: {id: 'terms.rank', defaultMessage: 'Rank'},
  dateOfBirth: {id: 'terms.dateOfBirth', defaultMessage: 'Date of birth'},
  email: {id: 'terms.email', defaultMessage: 'Email'},
  phone: {id: 'terms.phone', defaultMessage: 'Phone'},
  nearestAirport: {
    id: 'terms.nearestAirport',
    defaultMessage: 'Nearest airport',
  },
  availableFrom: {id: 'terms.availableFrom', defaultMessage: 'Available from'},
  totalSeaTime: {id: 'terms.totalSeaTime', defaultMessage: 'Total sea time'},
  byRank: {id: 'terms.byRank', defaultMessage: 'By rank'},
  byVesselType: {id: 'terms.byVesselType', defaultMessage: 'By vessel type'},
  notStated: {id: 'terms.notStated', defaultMessage: 'Not stated'},
  onBoard: {id: 'terms.onBoard', defaultMessage: 'On board'},
  planned: {id: 'terms.planned', defaultMessage: 'Planned'},
  earned: {id: 'terms.earned', defaultMessage: 'Earned'},
  paid: {id: 'terms.paid', defaultMessage: 'Paid'},
  unpaid: {id: 'terms.unpaid', defaultMessage: 'Unpaid'},
  earningsFormula: {
    id: 'terms.earningsFormula',
    defaultMessage:
      'An estimate: monthly wage × sea days ÷ 30. Currencies are never converted.',
  },
});

export const paidStatusNames = defineMessages({
  unpaid: {id: 'paidStatus.unpaid', defaultMessage: 'Unpaid'},
  partial: {id: 'paidStatus.partial', defaultMessage: 'Partly paid'},
  paid: {id: 'paidStatus.paid', defaultMessage: 'Paid'},
});

export const proStateNames = defineMessages({
  none: {id: 'proState.none', defaultMessage: 'Free version'},
  trial: {id: 'proState.trial', defaultMessage: 'Your free trial is running'},
  active: {id: 'proState.active', defaultMessage: 'Pro is active'},
  expired: {id: 'proState.expired', defaultMessage: 'Pro has ended'},
});
