import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  search: {id: 'picker.search', defaultMessage: 'Search'},
});
