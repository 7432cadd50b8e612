import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  channel: {id: 'reminders.channel', defaultMessage: 'Expiry reminders'},
  expires: {
    id: 'reminders.expires',
    defaultMessage:
      '{days, plural, =0 {Expires today, {date}.} one {Expires in # day, on {date}.} other {Expires in # days, on {date}.}}',
  },
  noticeTitle: {id: 'reminders.noticeTitle', defaultMessage: 'Open Dittybox'},
  noticeBody: {
    id: 'reminders.noticeBody',
    defaultMessage:
      'A document needs your attention. Open the app to see it and to keep your reminders coming.',
  },
});
