import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'documentDetail.title', defaultMessage: 'Document'},
  edit: {id: 'documentDetail.edit', defaultMessage: 'Edit'},
  goneTitle: {
    id: 'documentDetail.goneTitle',
    defaultMessage: 'This document has been deleted',
  },
  gone: {
    id: 'documentDetail.gone',
    defaultMessage: 'Go back to see your other documents.',
  },
  reminders: {id: 'documentDetail.reminders', defaultMessage: 'Reminders'},
  remindersNote: {
    id: 'documentDetail.remindersNote',
    defaultMessage: 'Reminders come at 09:00, local time.',
  },
  noExpiryNote: {
    id: 'documentDetail.noExpiryNote',
    defaultMessage: 'Reminders start once the document has an expiry date.',
  },
  passed: {id: 'documentDetail.passed', defaultMessage: 'Already passed'},
  addToCalendar: {
    id: 'documentDetail.addToCalendar',
    defaultMessage: 'Add to calendar',
  },
  removeFromCalendar: {
    id: 'documentDetail.removeFromCalendar',
    defaultMessage: 'Remove from calendar',
  },
  inCalendar: {
    id: 'documentDetail.inCalendar',
    defaultMessage: 'In your calendar on {date}',
  },
  renew: {id: 'documentDetail.renew', defaultMessage: 'Renew'},
  archive: {id: 'documentDetail.archive', defaultMessage: 'Archive'},
  archiveDetail: {
    id: 'documentDetail.archiveDetail',
    defaultMessage: 'Keeps it, with its scans, out of reminders and the report',
  },
  bringBack: {
    id: 'documentDetail.bringBack',
    defaultMessage: 'Bring back from the archive',
  },
  deleteTitle: {
    id: 'documentDetail.deleteTitle',
    defaultMessage: 'Delete this document?',
  },
  deleteMessage: {
    id: 'documentDetail.deleteMessage',
    defaultMessage:
      'Its scans, reminders and calendar event go with it. This cannot be undone.',
  },
});
