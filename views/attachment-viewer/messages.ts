import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'pageViewer.title', defaultMessage: 'Page {page} of {pages}'},
  share: {id: 'pageViewer.share', defaultMessage: 'Share'},
  previous: {id: 'pageViewer.previous', defaultMessage: 'Previous'},
  next: {id: 'pageViewer.next', defaultMessage: 'Next'},
});
