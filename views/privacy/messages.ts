import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  nothingTitle: {
    id: 'privacy.nothingTitle',
    defaultMessage: 'We collect nothing',
  },
  nothing: {
    id: 'privacy.nothing',
    defaultMessage:
      'Dittybox has no account, no server, no advertising and no analytics. We never see your documents, your sea service or how you use the app.',
  },
  deviceTitle: {
    id: 'privacy.deviceTitle',
    defaultMessage: 'Your data stays with you',
  },
  device: {
    id: 'privacy.device',
    defaultMessage:
      'Text is read from your scans and files on this device. Dittybox sends them nowhere, except to your own iCloud if you turn on sync on an iPhone or iPad. An iPhone’s own backup and a phone-to-phone transfer also carry them. Android’s own backup carries your records without their scans, and only where it is end-to-end encrypted.',
  },
  sharingTitle: {
    id: 'privacy.sharingTitle',
    defaultMessage: 'You choose what to share',
  },
  sharing: {
    id: 'privacy.sharing',
    defaultMessage:
      'A backup, PDF, spreadsheet or page goes only where you send it, and is not encrypted. A reminder or calendar event shows a document’s title and expiry date, and your calendar may sync its events to its own account.',
  },
  othersTitle: {
    id: 'privacy.othersTitle',
    defaultMessage: 'Apple and Google',
  },
  others: {
    id: 'privacy.others',
    defaultMessage:
      'On iOS, text is read by the system itself. On Android it is read by Google’s ML Kit inside the app, which has no permission to use the internet. Purchases are handled by the App Store or Google Play under their own terms.',
  },
  deletingTitle: {id: 'privacy.deletingTitle', defaultMessage: 'Deleting'},
  deleting: {
    id: 'privacy.deleting',
    defaultMessage:
      'A deleted record’s scans and files leave the device at once. The rest of a deleted record is erased after 30 days, from iCloud too at each device’s next sync; only a random identifier and the time of deletion remain. If damaged data has to be replaced, a copy of it and its scans stays on the device for 30 days. Removing the app erases all its data from the device. A device that no longer syncs leaves its last copy in your iCloud until you delete Dittybox’s data there.',
  },
});
