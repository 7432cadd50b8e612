import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  addTitle: {id: 'documentForm.addTitle', defaultMessage: 'Add document'},
  editTitle: {id: 'documentForm.editTitle', defaultMessage: 'Edit document'},
  renewTitle: {id: 'documentForm.renewTitle', defaultMessage: 'Renew document'},
  nothingRead: {
    id: 'documentForm.nothingRead',
    defaultMessage: "Couldn't read text; fill in manually",
  },
  renewing: {
    id: 'documentForm.renewing',
    defaultMessage:
      'Scan the new document or type its number and dates. Saving it archives the old one.',
  },
  noExpiryHint: {
    id: 'documentForm.noExpiryHint',
    defaultMessage: 'Leave empty if it does not expire.',
  },
  scanPage: {id: 'documentForm.scanPage', defaultMessage: 'Scan a page'},
  addPage: {id: 'documentForm.addPage', defaultMessage: 'Add a page'},
});
