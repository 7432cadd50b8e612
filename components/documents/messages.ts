import {defineMessages} from 'react-intl';

export const fieldNames = defineMessages({
  category: {id: 'documentField.category', defaultMessage: 'Category'},
  title: {id: 'documentField.title', defaultMessage: 'Title'},
  number: {id: 'documentField.number', defaultMessage: 'Number'},
  holderName: {id: 'documentField.holderName', defaultMessage: 'Holder name'},
  issuer: {id: 'documentField.issuer', defaultMessage: 'Issuing authority'},
  issueDate: {id: 'documentField.issueDate', defaultMessage: 'Issue date'},
  expiryDate: {id: 'documentField.expiryDate', defaultMessage: 'Expiry date'},
  notes: {id: 'documentField.notes', defaultMessage: 'Notes'},
  scans: {id: 'documentField.scans', defaultMessage: 'Scans and files'},
});

export const messages = defineMessages({
  daysLeft: {
    id: 'document.daysLeft',
    defaultMessage:
      '{days, plural, =0 {Expires today} one {# day left} other {# days left}}',
  },
  daysAgo: {
    id: 'document.daysAgo',
    defaultMessage: '{days, plural, one {# day ago} other {# days ago}}',
  },
  archived: {id: 'document.archived', defaultMessage: 'Archived'},
  expiryBeforeIssue: {
    id: 'document.expiryBeforeIssue',
    defaultMessage: 'The expiry date must be on or after the issue date.',
  },
  noExpiryHint: {
    id: 'document.noExpiryHint',
    defaultMessage: 'Leave empty if it does not expire.',
  },
  otherDates: {
    id: 'document.otherDates',
    defaultMessage: 'Dates on the page: {label}',
  },
  twoReadings: {
    id: 'document.twoReadings',
    defaultMessage: 'This date can be read in two ways. Choose the right one.',
  },
  readings: {id: 'document.readings', defaultMessage: 'Readings: {label}'},
  workedOut: {
    id: 'document.workedOut',
    defaultMessage: 'By its period of validity: {date}',
  },
  whoseTitle: {
    id: 'document.whoseTitle',
    defaultMessage: 'Whose document is this?',
  },
  whose: {
    id: 'document.whose',
    defaultMessage:
      '{title} is in the name of {holder}. Someone else’s stays out of your CV and the joining check, and keeps its reminders.',
  },
  mine: {id: 'document.mine', defaultMessage: 'Mine'},
  someoneElses: {id: 'document.someoneElses', defaultMessage: 'Someone else’s'},
});

export const missingNames = defineMessages({
  passport: {
    id: 'missing.passport',
    defaultMessage: 'No passport with an expiry date is recorded',
  },
  medical: {
    id: 'missing.medical',
    defaultMessage: 'No medical with an expiry date is recorded',
  },
});
