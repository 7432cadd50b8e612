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
  chooseDate: {id: 'form.chooseDate', defaultMessage: 'Choose a date: {label}'},
  datePlaceholder: {id: 'form.datePlaceholder', defaultMessage: 'dd.mm.yy'},
  notADate: {
    id: 'form.notADate',
    defaultMessage:
      'Type the day, month and year, such as 12.3.27, or choose from the calendar.',
  },
  impossibleDate: {
    id: 'form.impossibleDate',
    defaultMessage:
      'Check the year. This date must lie between {earliest} and {latest}.',
  },
  clearField: {id: 'form.clearField', defaultMessage: 'Clear: {label}'},
  notANumber: {
    id: 'form.notANumber',
    defaultMessage: 'Enter a number, in digits only.',
  },
  ambiguous: {
    id: 'form.ambiguous',
    defaultMessage:
      'This could mean thousands or decimals. For thousands, leave out the separator. For decimals, add a zero at the end.',
  },
  tooManyDecimals: {
    id: 'form.tooManyDecimals',
    defaultMessage:
      '{digits, plural, =0 {Enter a whole number.} other {Use at most # decimal places.}}',
  },
  tooLarge: {id: 'form.tooLarge', defaultMessage: 'This number is too large.'},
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
