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
  personal: {id: 'section.personal', defaultMessage: 'Personal details'},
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
  rankSought: {id: 'terms.rankSought', defaultMessage: 'Rank sought'},
  placeOfBirth: {id: 'terms.placeOfBirth', defaultMessage: 'Place of birth'},
  address: {id: 'terms.address', defaultMessage: 'Address'},
  nextOfKin: {id: 'terms.nextOfKin', defaultMessage: 'Next of kin'},
  education: {id: 'terms.education', defaultMessage: 'Education'},
  spokenLanguages: {id: 'terms.spokenLanguages', defaultMessage: 'Languages'},
  height: {id: 'terms.height', defaultMessage: 'Height'},
  weight: {id: 'terms.weight', defaultMessage: 'Weight'},
  coverallSize: {id: 'terms.coverallSize', defaultMessage: 'Coverall size'},
  shoeSize: {id: 'terms.shoeSize', defaultMessage: 'Shoe size'},
  years: {id: 'terms.years', defaultMessage: '{years} years'},
  withCompany: {id: 'terms.withCompany', defaultMessage: 'With the company'},
  inRank: {id: 'terms.inRank', defaultMessage: 'In rank'},
  onType: {id: 'terms.onType', defaultMessage: 'On this ship type'},
  onTankers: {id: 'terms.onTankers', defaultMessage: 'On all tankers'},
  totalSeaTime: {id: 'terms.totalSeaTime', defaultMessage: 'Total sea time'},
  noSections: {
    id: 'terms.noSections',
    defaultMessage:
      'Every section of the CV is turned off. Turn at least one on, on the Report tab.',
  },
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
      'An estimate: monthly wage × sea days ÷ 30, or day rate × sea days. An actual total is spread over its contract’s days. Currencies are never converted.',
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

/** The usual titles that are translated. STCW titles stay as they are printed. */
export const titleNames = defineMessages({
  medical: {
    id: 'title.medical',
    defaultMessage: 'Seafarer Medical Certificate I/9',
  },
  vaccination: {
    id: 'title.vaccination',
    defaultMessage: 'International Certificate of Vaccination',
  },
  drugTest: {id: 'title.drugTest', defaultMessage: 'Drug and Alcohol Test'},
  passport: {id: 'title.passport', defaultMessage: 'Passport'},
  identityCard: {id: 'title.identityCard', defaultMessage: 'Identity Card'},
  residencePermit: {
    id: 'title.residencePermit',
    defaultMessage: 'Residence Permit',
  },
  visa: {id: 'title.visa', defaultMessage: 'Visa'},
  crewVisa: {id: 'title.crewVisa', defaultMessage: 'US C1/D Visa'},
  schengenVisa: {id: 'title.schengenVisa', defaultMessage: 'Schengen Visa'},
  australianVisa: {
    id: 'title.australianVisa',
    defaultMessage: 'Australian Maritime Crew Visa',
  },
  visitorVisa: {id: 'title.visitorVisa', defaultMessage: 'US B1/B2 Visa'},
  seamansBook: {id: 'title.seamansBook', defaultMessage: "Seaman's Book"},
  identity: {
    id: 'title.identity',
    defaultMessage: "Seafarer's Identity Document",
  },
  cook: {id: 'title.cook', defaultMessage: "Ship's Cook Certificate"},
  agreement: {
    id: 'title.agreement',
    defaultMessage: 'Seafarer Employment Agreement',
  },
});

export const recordKindNames = defineMessages({
  documents: {id: 'recordKind.documents', defaultMessage: 'Documents'},
  reminderRules: {id: 'recordKind.reminderRules', defaultMessage: 'Reminders'},
  contracts: {id: 'recordKind.contracts', defaultMessage: 'Contracts'},
  attachments: {
    id: 'recordKind.attachments',
    defaultMessage: 'Scans and files',
  },
  profile: {
    id: 'recordKind.profile',
    defaultMessage: 'Profile and preferences',
  },
});
