import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  promptTitle: {
    id: 'owner.promptTitle',
    defaultMessage: 'Confirm that it is you',
  },
  promptCancel: {id: 'owner.promptCancel', defaultMessage: 'Cancel'},
});
