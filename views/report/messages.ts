import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'reportTab.title', defaultMessage: 'Report'},
  heading: {id: 'reportTab.heading', defaultMessage: 'Your career PDF'},
  pitch: {
    id: 'reportTab.pitch',
    defaultMessage:
      'An A4 CV with your certificates and sea service, ready for a crewing agency.',
  },
  contact: {
    id: 'reportTab.contact',
    defaultMessage: 'Name and contact details',
  },
  contactMissing: {
    id: 'reportTab.contactMissing',
    defaultMessage:
      'Add an email or phone number, so that agencies can reach you',
  },
  language: {id: 'reportTab.language', defaultMessage: 'Report language'},
  sections: {id: 'reportTab.sections', defaultMessage: 'Sections'},
  sectionsNote: {
    id: 'reportTab.sectionsNote',
    defaultMessage: 'Your notes and archived documents never appear.',
  },
  scanCategories: {
    id: 'reportTab.scanCategories',
    defaultMessage: 'Copies to include',
  },
  preview: {id: 'reportTab.preview', defaultMessage: 'Preview PDF'},
});
