import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  welcome: {id: 'onboarding.welcome', defaultMessage: 'Welcome aboard'},
  promise: {
    id: 'onboarding.promise',
    defaultMessage:
      'Your certificates, reminders and sea time in one place. No account, and no signal needed.',
  },
  aboutYou: {id: 'onboarding.aboutYou', defaultMessage: 'About you'},
  reminders: {
    id: 'onboarding.reminders',
    defaultMessage: 'Warn me before a document expires',
  },
  remindersDetail: {
    id: 'onboarding.remindersDetail',
    defaultMessage: 'Asks for permission to send notifications',
  },
  start: {id: 'onboarding.start', defaultMessage: 'Get started'},
});
