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
  renewAnywayTitle: {
    id: 'documentForm.renewAnywayTitle',
    defaultMessage: 'Replace the old document?',
  },
  renewalHasNoExpiry: {
    id: 'documentForm.renewalHasNoExpiry',
    defaultMessage:
      'This renewal has no expiry date. The old document goes to the archive, and no reminder will come for either.',
  },
  renewalIsNotLater: {
    id: 'documentForm.renewalIsNotLater',
    defaultMessage:
      'This renewal does not expire later than the old document. Check its expiry date.',
  },
  removeExpiryTitle: {
    id: 'documentForm.removeExpiryTitle',
    defaultMessage: 'Remove the expiry date?',
  },
  removeExpiry: {
    id: 'documentForm.removeExpiry',
    defaultMessage: 'Without one, no reminder will come for this document.',
  },
  renewAnyway: {id: 'documentForm.renewAnyway', defaultMessage: 'Save anyway'},
});
