import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'scan.title', defaultMessage: 'Scan'},
  help: {
    id: 'scan.help',
    defaultMessage:
      'Lay the page flat in good light, and fill the picture with it.',
  },
  latinOnly: {
    id: 'scan.latinOnly',
    defaultMessage: 'Only Latin letters are read.',
  },
  takePhoto: {id: 'scan.takePhoto', defaultMessage: 'Take photo'},
  fromLibrary: {id: 'scan.fromLibrary', defaultMessage: 'Choose a photo'},
  enterByHand: {id: 'scan.enterByHand', defaultMessage: 'Enter by hand'},
  starting: {id: 'scan.starting', defaultMessage: 'Starting the camera…'},
  reading: {id: 'scan.reading', defaultMessage: 'Reading the page…'},
  deniedTitle: {id: 'scan.deniedTitle', defaultMessage: 'Camera access is off'},
  denied: {
    id: 'scan.denied',
    defaultMessage:
      'Allow Dittybox to use the camera in the system settings, or go on without it.',
  },
  absentTitle: {
    id: 'scan.absentTitle',
    defaultMessage: 'No camera is available',
  },
  absent: {
    id: 'scan.absent',
    defaultMessage:
      'Choose a photo that you already have, or go on without one.',
  },
  libraryDenied: {
    id: 'scan.libraryDenied',
    defaultMessage: 'Dittybox has no access to your photos.',
  },
  reviewTitle: {id: 'scan.reviewTitle', defaultMessage: 'Check the values'},
  use: {id: 'scan.use', defaultMessage: 'Use'},
  review: {
    id: 'scan.review',
    defaultMessage:
      'The highlighted values were read from the page. Compare them with the original, above all the expiry date.',
  },
  addPage: {id: 'scan.addPage', defaultMessage: 'Add a page'},
  retake: {id: 'scan.retake', defaultMessage: 'Scan again'},
});
