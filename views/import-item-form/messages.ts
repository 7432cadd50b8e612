import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'importItem.title', defaultMessage: 'Check the values'},
  done: {id: 'importItem.done', defaultMessage: 'Done'},
  pages: {id: 'importItem.pages', defaultMessage: 'Pages'},
  join: {id: 'importItem.join', defaultMessage: 'Add the pages of another'},
  splitHere: {
    id: 'importItem.splitHere',
    defaultMessage: 'Start a new document at page {page}',
  },
  splitAll: {
    id: 'importItem.splitAll',
    defaultMessage: 'Make each page a document',
  },
  remove: {id: 'importItem.remove', defaultMessage: 'Leave out of the import'},
});
