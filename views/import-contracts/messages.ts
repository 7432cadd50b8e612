import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'importContracts.title', defaultMessage: 'Import sea service'},
  introTitle: {
    id: 'importContracts.introTitle',
    defaultMessage: 'From your own spreadsheet',
  },
  intro: {
    id: 'importContracts.intro',
    defaultMessage:
      'Choose an Excel, OpenDocument, CSV or text file, such as your last application form. Nothing changes until you have seen the preview.',
  },
  chooseFile: {id: 'importContracts.chooseFile', defaultMessage: 'Choose file'},
  pasted: {
    id: 'importContracts.pasted',
    defaultMessage: 'Or paste rows, with their headings',
  },
  readPasted: {
    id: 'importContracts.readPasted',
    defaultMessage: 'Read these rows',
  },
  refused: {
    id: 'importContracts.refused',
    defaultMessage: 'This could not be read',
  },
  dateOrder: {
    id: 'importContracts.dateOrder',
    defaultMessage: 'Which day is {text}?',
  },
  dateOrderNote: {
    id: 'importContracts.dateOrderNote',
    defaultMessage: 'Your answer settles every date in the file.',
  },
  answerFirst: {
    id: 'importContracts.answerFirst',
    defaultMessage: 'Choose how the dates are read first.',
  },
  currency: {
    id: 'importContracts.currency',
    defaultMessage: 'Currency of the wages',
  },
  newContracts: {
    id: 'importContracts.newContracts',
    defaultMessage: 'New contracts',
  },
  known: {
    id: 'importContracts.known',
    defaultMessage:
      '{count, plural, one {# contract is here already, and is skipped.} other {# contracts are here already, and are skipped.}}',
  },
  noneFound: {
    id: 'importContracts.noneFound',
    defaultMessage:
      'No contracts were found. Say below which columns hold the vessel and the sign-on date, or choose another file.',
  },
  columns: {id: 'importContracts.columns', defaultMessage: 'Columns'},
  column: {id: 'importContracts.column', defaultMessage: 'Column {number}'},
  holds: {id: 'importContracts.holds', defaultMessage: 'This column holds'},
  ignored: {id: 'importContracts.ignored', defaultMessage: 'Not imported'},
  problems: {
    id: 'importContracts.problems',
    defaultMessage: 'Could not be read ({count, number})',
  },
  contracts: {
    id: 'importContracts.contracts',
    defaultMessage: 'Contracts ({count, number})',
  },
  rowSkipped: {
    id: 'importContracts.rowSkipped',
    defaultMessage: 'Row {row} is left out',
  },
  valueSkipped: {
    id: 'importContracts.valueSkipped',
    defaultMessage: 'Row {row} comes in without this value',
  },
  import: {
    id: 'importContracts.import',
    defaultMessage:
      '{count, plural, one {Import # contract} other {Import # contracts}}',
  },
  another: {
    id: 'importContracts.another',
    defaultMessage: 'Choose another file',
  },
});

export const sheetErrors = defineMessages({
  tooLarge: {
    id: 'sheetError.tooLarge',
    defaultMessage:
      'The file is larger than {megabytes} MB. Copy the sea service into a file of its own.',
  },
  tooManyRows: {
    id: 'sheetError.tooManyRows',
    defaultMessage:
      'It has more than {rows, number} rows. Copy the sea service into a file of its own.',
  },
  oldCodePage: {
    id: 'sheetError.oldCodePage',
    defaultMessage:
      'The file is in an old encoding, so its letters cannot be known. Open it in your spreadsheet program, and save it as “CSV UTF-8” or as .xlsx.',
  },
  password: {
    id: 'sheetError.password',
    defaultMessage:
      'The file needs a password. Save a copy without one, and choose that.',
  },
  unreadable: {
    id: 'sheetError.unreadable',
    defaultMessage:
      'The file is damaged, or is no spreadsheet. Choose an .xlsx, .xls, .ods, .csv or .txt file.',
  },
  empty: {id: 'sheetError.empty', defaultMessage: 'There are no rows in it.'},
});

export const problemNames = defineMessages({
  missing: {id: 'sheetProblem.missing', defaultMessage: 'It is missing.'},
  notADate: {
    id: 'sheetProblem.notADate',
    defaultMessage: 'It is not a whole date.',
  },
  impossibleYear: {
    id: 'sheetProblem.impossibleYear',
    defaultMessage: 'Its year cannot be right.',
  },
  beforeSignOn: {
    id: 'sheetProblem.beforeSignOn',
    defaultMessage: 'It lies before the sign-on.',
  },
  notANumber: {
    id: 'sheetProblem.notANumber',
    defaultMessage: 'It is not a number.',
  },
  ambiguous: {
    id: 'sheetProblem.ambiguous',
    defaultMessage: 'It can be read in more than one way.',
  },
  notRecognised: {
    id: 'sheetProblem.notRecognised',
    defaultMessage: 'It is not recognised.',
  },
  secondPay: {
    id: 'sheetProblem.secondPay',
    defaultMessage: 'Another column gives this contract’s pay.',
  },
});
