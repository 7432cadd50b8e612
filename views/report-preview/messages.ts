import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'reportPreview.title', defaultMessage: 'Preview'},
  making: {id: 'reportPreview.making', defaultMessage: 'Making your PDF…'},
  failedTitle: {
    id: 'reportPreview.failedTitle',
    defaultMessage: 'The PDF could not be made',
  },
  failed: {
    id: 'reportPreview.failed',
    defaultMessage: 'Check that the device has free space, then try again.',
  },
  tooManyScansTitle: {
    id: 'reportPreview.tooManyScansTitle',
    defaultMessage: 'Too many copies for one PDF',
  },
  tooManyScans: {
    id: 'reportPreview.tooManyScans',
    defaultMessage:
      'The chosen scans come to {megabytes, number} MB, and a report holds up to {limit, number} MB so that it fits in an email. Choose fewer categories.',
  },
  chooseCategories: {
    id: 'reportPreview.chooseCategories',
    defaultMessage: 'Choose categories',
  },
  notShown: {
    id: 'reportPreview.notShown',
    defaultMessage: 'The PDF was made, but could not be shown here.',
  },
  summary: {
    id: 'reportPreview.summary',
    defaultMessage: 'Career PDF of {name}, with these sections: {sections}',
  },
  share: {id: 'reportPreview.share', defaultMessage: 'Share'},
  previewOnly: {
    id: 'reportPreview.previewOnly',
    defaultMessage:
      'This is a preview. Pro shares the PDF without the watermark.',
  },
});
