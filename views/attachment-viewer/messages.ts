import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'attachmentViewer.title', defaultMessage: '{number} of {count}'},
});
