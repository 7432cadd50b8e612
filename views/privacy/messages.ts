import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  nothingTitle: {
    id: 'privacy.nothingTitle',
    defaultMessage: 'We collect nothing',
  },
  nothing: {
    id: 'privacy.nothing',
    defaultMessage:
      'Dittybox has no account, no server, no advertising and no analytics of ours. We never see your documents, your sea service or how you use the app.',
  },
  deviceTitle: {
    id: 'privacy.deviceTitle',
    defaultMessage: 'Your data stays with you',
  },
  device: {
    id: 'privacy.device',
    defaultMessage:
      'Text is read from your scans on this device. Dittybox sends images and text nowhere, except to your own iCloud if you turn on sync on an iPhone or iPad. Your device’s own backup or phone-to-phone transfer may also carry them.',
  },
  sharingTitle: {
    id: 'privacy.sharingTitle',
    defaultMessage: 'You choose what to share',
  },
  sharing: {
    id: 'privacy.sharing',
    defaultMessage:
      'A backup, PDF, statement or page goes only where you send it, and is not encrypted. A reminder or calendar event shows a document’s title and expiry date, and your calendar may sync its events to its own account.',
  },
  othersTitle: {
    id: 'privacy.othersTitle',
    defaultMessage: 'Google and the stores',
  },
  others: {
    id: 'privacy.others',
    defaultMessage:
      'Text recognition uses Google’s ML Kit. On iOS that library sends Google its own usage metrics, such as the device model, timings and an identifier of the installation, but never your images or their text. On Android, Dittybox has no permission to use the internet. Purchases are handled by the App Store or Google Play under their own terms.',
  },
  deletingTitle: {id: 'privacy.deletingTitle', defaultMessage: 'Deleting'},
  deleting: {
    id: 'privacy.deleting',
    defaultMessage:
      'A deleted document’s scans leave the device at once. The rest of a deleted record is erased after 30 days, from iCloud too at each device’s next sync; only a random identifier and the time of deletion remain. Removing the app erases all its data from the device. A device that no longer syncs leaves its last copy in your iCloud until you delete Dittybox’s data there.',
  },
});
