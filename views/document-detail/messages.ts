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
  expiryDayNote: {
    id: 'documentDetail.expiryDayNote',
    defaultMessage:
      'All have passed, so one more comes on the expiry day at 09:00.',
  },
  noneToCome: {
    id: 'documentDetail.noneToCome',
    defaultMessage: 'No reminder is still to come.',
  },
  sharePdf: {id: 'documentDetail.sharePdf', defaultMessage: 'Share as PDF'},
  scanNext: {id: 'documentDetail.scanNext', defaultMessage: 'Scan next'},
  inCv: {id: 'documentDetail.inCv', defaultMessage: 'Show in my CV'},
  someoneElses: {
    id: 'documentDetail.someoneElses',
    defaultMessage: 'Someone else’s document',
  },
  someoneElsesDetail: {
    id: 'documentDetail.someoneElsesDetail',
    defaultMessage: 'Left out of the CV and the joining check',
  },
  archiveTitle: {
    id: 'documentDetail.archiveTitle',
    defaultMessage: 'Archive this document?',
  },
  archiveMessage: {
    id: 'documentDetail.archiveMessage',
    defaultMessage:
      'Its reminders stop. You have more than the {documents} documents of the free version, so bringing it back would need Pro.',
  },
  bringOldBackTitle: {
    id: 'documentDetail.bringOldBackTitle',
    defaultMessage: 'Bring the old document back?',
  },
  bringOldBackMessage: {
    id: 'documentDetail.bringOldBackMessage',
    defaultMessage:
      'You deleted a renewal. The document that it replaced is in the archive, where it has no reminders.',
  },
  bringOldBack: {
    id: 'documentDetail.bringOldBack',
    defaultMessage: 'Bring back',
  },
  leaveArchived: {
    id: 'documentDetail.leaveArchived',
    defaultMessage: 'Leave archived',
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
