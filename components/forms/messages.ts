import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  requiredLabel: {
    id: 'form.requiredLabel',
    defaultMessage: '{label}, required',
  },
  required: {id: 'form.required', defaultMessage: 'Fill this in.'},
  tooLong: {
    id: 'form.tooLong',
    defaultMessage: 'Use at most {max, number} characters.',
  },
  chooseDate: {id: 'form.chooseDate', defaultMessage: 'Choose a date'},
  clearField: {id: 'form.clearField', defaultMessage: 'Clear: {label}'},
  done: {id: 'form.done', defaultMessage: 'Done'},
  choose: {id: 'form.choose', defaultMessage: 'Choose'},
  suggestions: {id: 'form.suggestions', defaultMessage: 'Suggestions: {label}'},
  discardTitle: {
    id: 'form.discardTitle',
    defaultMessage: 'Discard your changes?',
  },
  discardMessage: {
    id: 'form.discardMessage',
    defaultMessage: 'What you entered here has not been saved.',
  },
  discard: {id: 'form.discard', defaultMessage: 'Discard'},
  keepEditing: {id: 'form.keepEditing', defaultMessage: 'Keep editing'},
});
