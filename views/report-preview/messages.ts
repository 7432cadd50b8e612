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
  noSectionsTitle: {
    id: 'reportPreview.noSectionsTitle',
    defaultMessage: 'Nothing to print',
  },
  chooseSections: {
    id: 'reportPreview.chooseSections',
    defaultMessage: 'Choose sections',
  },
  notShown: {
    id: 'reportPreview.notShown',
    defaultMessage: 'The PDF was made, but could not be shown here.',
  },
  summary: {
    id: 'reportPreview.summary',
    defaultMessage: 'Career PDF of {name}, with these sections: {sections}',
  },

  previewOnly: {
    id: 'reportPreview.previewOnly',
    defaultMessage:
      'This is a preview. Pro shares the PDF without the watermark.',
  },
});
