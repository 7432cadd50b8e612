import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'reportTab.title', defaultMessage: 'Report'},
  firstPage: {
    id: 'reportTab.firstPage',
    defaultMessage: 'The first page of your CV',
  },
  notShown: {
    id: 'reportTab.notShown',
    defaultMessage: 'The page could not be drawn. Tap to open the preview.',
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
  joinHitches: {id: 'reportTab.joinHitches', defaultMessage: 'Join hitches'},
  joinHitchesDetail: {
    id: 'reportTab.joinHitchesDetail',
    defaultMessage:
      'Consecutive contracts in one rank on one ship print as one row',
  },
  send: {id: 'reportTab.send', defaultMessage: 'Send documents'},
  preview: {id: 'reportTab.preview', defaultMessage: 'Preview PDF'},
});
