import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  page: {id: 'attachment.page', defaultMessage: 'Page {page}'},
  removePage: {
    id: 'attachment.removePage',
    defaultMessage: 'Remove page {page}',
  },
  pdf: {
    id: 'attachment.pdf',
    defaultMessage: 'PDF, {pages, plural, one {# page} other {# pages}}',
  },
  removePdf: {id: 'attachment.removePdf', defaultMessage: 'Remove PDF {page}'},
  pageOf: {id: 'attachment.pageOf', defaultMessage: 'Page {page} of {pages}'},
  previous: {id: 'attachment.previous', defaultMessage: 'Previous'},
  next: {id: 'attachment.next', defaultMessage: 'Next'},
  fullScreen: {id: 'attachment.fullScreen', defaultMessage: 'Show full screen'},
  missing: {id: 'attachment.missing', defaultMessage: 'File missing'},
  onItsWay: {
    id: 'attachment.onItsWay',
    defaultMessage: 'On its way from iCloud',
  },
  notShown: {id: 'attachment.notShown', defaultMessage: 'Cannot be shown'},
  scanPage: {id: 'attachment.scanPage', defaultMessage: 'Scan a page'},
  addPage: {id: 'attachment.addPage', defaultMessage: 'Add a page'},
  addFile: {id: 'attachment.addFile', defaultMessage: 'Attach a file'},
});

export const refusals = defineMessages({
  notCopied: {
    id: 'refusedFile.notCopied',
    defaultMessage: 'Could not be fetched. Download it to this device first.',
  },
  notRead: {
    id: 'refusedFile.notRead',
    defaultMessage: 'Could not be read. Check that the device has free space.',
  },
  otherType: {
    id: 'refusedFile.otherType',
    defaultMessage: 'Neither a PDF nor a picture',
  },
  damaged: {
    id: 'refusedFile.damaged',
    defaultMessage: 'Damaged, and cannot be opened',
  },
  password: {
    id: 'refusedFile.password',
    defaultMessage: 'Needs a password. Save a copy without one, and add that.',
  },
  tooLarge: {
    id: 'refusedFile.tooLarge',
    defaultMessage: 'Larger than {megabytes} MB',
  },
  tooManyPages: {
    id: 'refusedFile.tooManyPages',
    defaultMessage: 'Longer than {pages} pages',
  },
});
