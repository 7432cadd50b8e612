import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'profile.title', defaultMessage: 'Profile'},
  forAgencies: {
    id: 'profile.forAgencies',
    defaultMessage: 'For crewing agencies',
  },
  forAgenciesNote: {
    id: 'profile.forAgenciesNote',
    defaultMessage:
      'Shown at the top of your career PDF, and used for nothing else.',
  },
  badEmail: {
    id: 'profile.badEmail',
    defaultMessage: 'An email address has an @ and no spaces.',
  },
});
