import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  cropTitle: {id: 'crop.cropTitle', defaultMessage: 'Crop'},
  cropConfirm: {id: 'crop.cropConfirm', defaultMessage: 'Use'},
  cropCancel: {id: 'crop.cropCancel', defaultMessage: 'Cancel'},
});
