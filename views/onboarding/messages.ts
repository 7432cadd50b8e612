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
    defaultMessage: 'Notify me before expiry',
  },
  start: {id: 'onboarding.start', defaultMessage: 'Get started'},
});
