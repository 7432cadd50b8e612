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
  scans: {id: 'documentField.scans', defaultMessage: 'Scans'},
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
  page: {id: 'document.page', defaultMessage: 'Page {page}'},
  removePage: {id: 'document.removePage', defaultMessage: 'Remove page {page}'},
  imageMissing: {id: 'document.imageMissing', defaultMessage: 'Image missing'},
  imageOnItsWay: {
    id: 'document.imageOnItsWay',
    defaultMessage: 'On its way from iCloud',
  },
  missingScans: {
    id: 'document.missingScans',
    defaultMessage:
      '{count, plural, one {# scan is left out, because its image is not on this device.} other {# scans are left out, because their images are not on this device.}}',
  },
});
