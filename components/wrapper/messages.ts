import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  saveFailedTitle: {
    id: 'wrapper.saveFailedTitle',
    defaultMessage: 'Your last change is not saved',
  },
  saveFailed: {
    id: 'wrapper.saveFailed',
    defaultMessage:
      'Keep Dittybox open, free some space on this device and retry.',
  },
  locked: {id: 'wrapper.locked', defaultMessage: 'Dittybox is locked'},
  lockedHint: {
    id: 'wrapper.lockedHint',
    defaultMessage: 'Use your face, fingerprint or device passcode to open it.',
  },
  unlock: {id: 'wrapper.unlock', defaultMessage: 'Unlock'},
  unlockFailed: {
    id: 'wrapper.unlockFailed',
    defaultMessage: 'That was not recognised.',
  },
  crashTitle: {
    id: 'wrapper.crashTitle',
    defaultMessage: 'This screen could not be shown',
  },
  crash: {
    id: 'wrapper.crash',
    defaultMessage: 'Your records are safe. Try again, or go back.',
  },
  goBack: {id: 'wrapper.goBack', defaultMessage: 'Go back'},
});
