import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'importDocuments.title', defaultMessage: 'Import documents'},
  introTitle: {
    id: 'importDocuments.introTitle',
    defaultMessage: 'A whole folder at once',
  },
  intro: {
    id: 'importDocuments.intro',
    defaultMessage:
      'Choose all your certificates, as PDFs or pictures. They are read on this device, and you check the list before anything is saved.',
  },
  limits: {
    id: 'importDocuments.limits',
    defaultMessage:
      'Each file can have up to {megabytes} MB and {pages} pages. You can also share files to Dittybox from mail or a messenger.',
  },
  chooseFiles: {
    id: 'importDocuments.chooseFiles',
    defaultMessage: 'Choose files',
  },
  choosePhotos: {
    id: 'importDocuments.choosePhotos',
    defaultMessage: 'Choose photos',
  },

  photo: {id: 'importDocuments.photo', defaultMessage: 'Photo {number}'},
  untitled: {
    id: 'importDocuments.untitled',
    defaultMessage: 'Untitled document',
  },
  reading: {
    id: 'importDocuments.reading',
    defaultMessage: 'Reading your files…',
  },
  readingCount: {
    id: 'importDocuments.readingCount',
    defaultMessage: '{done, number} of {count, number}',
  },
  saving: {id: 'importDocuments.saving', defaultMessage: 'Saving…'},
  known: {
    id: 'importDocuments.known',
    defaultMessage:
      '{count, plural, one {# file is here already, and was passed over.} other {# files are here already, and were passed over.}}',
  },
  needALook: {
    id: 'importDocuments.needALook',
    defaultMessage: 'Need a look ({count, number})',
  },
  ready: {
    id: 'importDocuments.ready',
    defaultMessage: 'Ready ({count, number})',
  },
  attach: {
    id: 'importDocuments.attach',
    defaultMessage: 'Attach to your {title}',
  },
  renew: {
    id: 'importDocuments.renew',
    defaultMessage: 'Save as the renewal of your {title}',
  },
  archive: {
    id: 'importDocuments.archive',
    defaultMessage: 'Put in the archive, since there is a later one',
  },
  split: {
    id: 'importDocuments.split',
    defaultMessage:
      '{count, plural, one {Split into # document} other {Split into # documents}}',
  },
  saveAll: {
    id: 'importDocuments.saveAll',
    defaultMessage: 'Save all ({count, number})',
  },
  uncheckedTitle: {
    id: 'importDocuments.uncheckedTitle',
    defaultMessage: 'Save without checking?',
  },
  uncheckedExpiry: {
    id: 'importDocuments.uncheckedExpiry',
    defaultMessage:
      '{count, plural, one {No expiry date was found on # document. It is saved as “No expiry”, and gets no reminders.} other {No expiry date was found on # documents. They are saved as “No expiry”, and get no reminders.}}',
  },
  uncheckedDates: {
    id: 'importDocuments.uncheckedDates',
    defaultMessage:
      '{count, plural, one {The dates of # document may be wrong, and its reminders with them.} other {The dates of # documents may be wrong, and their reminders with them.}}',
  },
  saveAnyway: {id: 'importDocuments.saveAnyway', defaultMessage: 'Save anyway'},
  checkFirst: {id: 'importDocuments.checkFirst', defaultMessage: 'Check first'},
});

export const warningNames = defineMessages({
  severalDocuments: {
    id: 'importWarning.severalDocuments',
    defaultMessage: 'Seems to hold several documents',
  },
  noTitle: {id: 'importWarning.noTitle', defaultMessage: 'No title found'},
  noExpiry: {
    id: 'importWarning.noExpiry',
    defaultMessage: 'No expiry date found',
  },
  ambiguousDate: {
    id: 'importWarning.ambiguousDate',
    defaultMessage: 'A date could be read in two ways',
  },
});
