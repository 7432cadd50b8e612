import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'send.title', defaultMessage: 'Send documents'},
  withCv: {id: 'send.withCv', defaultMessage: 'Include the CV'},
  combined: {id: 'send.combined', defaultMessage: 'One combined PDF'},
  combinedDetail: {
    id: 'send.combinedDetail',
    defaultMessage: 'Instead of one PDF for each document',
  },
  slowLink: {id: 'send.slowLink', defaultMessage: 'Smaller, for a slow link'},
  slowLinkDetail: {
    id: 'send.slowLinkDetail',
    defaultMessage: 'Aims at {slowLink} MB instead of an email’s {email} MB',
  },
  evidence: {id: 'send.evidence', defaultMessage: 'Contracts’ evidence'},
  archived: {id: 'send.archived', defaultMessage: 'Archived'},
  tickAll: {id: 'send.tickAll', defaultMessage: 'All: {group}'},
  withoutFiles: {
    id: 'send.withoutFiles',
    defaultMessage:
      '{count, plural, one {# document has no scan or file, so it is not listed.} other {# documents have no scan or file, so they are not listed.}}',
  },
  prepare: {id: 'send.prepare', defaultMessage: 'Prepare ({count, number})'},
  nothingTicked: {
    id: 'send.nothingTicked',
    defaultMessage: 'Tick at least one document, or include the CV.',
  },
  preparing: {id: 'send.preparing', defaultMessage: 'Making the PDFs…'},
  back: {id: 'send.back', defaultMessage: 'Change the choice'},
  files: {id: 'send.files', defaultMessage: 'Files ({count, number})'},
  total: {id: 'send.total', defaultMessage: 'Total size'},
  megabytes: {id: 'send.megabytes', defaultMessage: '{size} MB'},
  tooLarge: {
    id: 'send.tooLarge',
    defaultMessage: 'This does not fit in {megabytes} MB. The largest are:',
  },
  incomplete: {
    id: 'send.incomplete',
    defaultMessage:
      'Files that are missing on this device, or damaged, are left out of:',
  },
});
