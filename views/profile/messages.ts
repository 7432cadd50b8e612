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
    defaultMessage: 'Check the address. It should look like name@example.com.',
  },
  more: {
    id: 'profile.more',
    defaultMessage: 'Photo and more for agencies’ forms',
  },
  photo: {id: 'profile.photo', defaultMessage: 'Photo'},
  choosePhoto: {id: 'profile.choosePhoto', defaultMessage: 'Choose a photo'},
  removePhoto: {id: 'profile.removePhoto', defaultMessage: 'Remove the photo'},
});
