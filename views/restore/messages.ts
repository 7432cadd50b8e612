import {defineMessages} from 'react-intl';

export const messages = defineMessages({
  title: {id: 'restore.title', defaultMessage: 'Import backup'},
  introTitle: {
    id: 'restore.introTitle',
    defaultMessage: 'Choose a backup file',
  },
  intro: {
    id: 'restore.intro',
    defaultMessage:
      'Dittybox checks the whole file and shows what it holds. Nothing changes until you confirm.',
  },
  chooseFile: {id: 'restore.chooseFile', defaultMessage: 'Choose file'},
  checking: {id: 'restore.checking', defaultMessage: 'Checking the file…'},
  restoring: {id: 'restore.restoring', defaultMessage: 'Restoring…'},
  invalid: {id: 'restore.invalid', defaultMessage: 'Not a valid backup'},
  updateTitle: {
    id: 'restore.updateTitle',
    defaultMessage: 'Update Dittybox first',
  },
  failed: {id: 'restore.failed', defaultMessage: 'The backup was not restored'},
  madeOn: {id: 'restore.madeOn', defaultMessage: 'Backup of {date}'},
  owner: {id: 'restore.owner', defaultMessage: 'Name'},
  deletedHere: {
    id: 'restore.deletedHere',
    defaultMessage: 'Deleted since this backup',
  },
  deletedHereNote: {
    id: 'restore.deletedHereNote',
    defaultMessage: 'Tick any that Merge should bring back.',
  },
  profileWillChange: {
    id: 'restore.profileWillChange',
    defaultMessage:
      '{count, plural, one {Merge also takes # newer detail or preference from the backup’s profile.} other {Merge also takes # newer details or preferences from the backup’s profile.}}',
  },
  merge: {id: 'restore.merge', defaultMessage: 'Merge'},
  mergeNote: {
    id: 'restore.mergeNote',
    defaultMessage:
      'Adds what is missing here. Where a record is in both, the newer one stays.',
  },
  mergeTitle: {id: 'restore.mergeTitle', defaultMessage: 'Merge and delete?'},
  mergeMessage: {
    id: 'restore.mergeMessage',
    defaultMessage:
      'This backup says that some of your records were deleted later. Merging deletes them here too.\n\n{removed}',
  },
  replace: {id: 'restore.replace', defaultMessage: 'Replace all'},
  replaceNote: {
    id: 'restore.replaceNote',
    defaultMessage: 'Makes Dittybox hold exactly what the backup holds.',
  },
  replaceTitle: {
    id: 'restore.replaceTitle',
    defaultMessage: 'Replace everything?',
  },
  replaceMessage: {
    id: 'restore.replaceMessage',
    defaultMessage:
      'Every record that is in Dittybox but not in the backup will be lost.',
  },
  replaceSyncedMessage: {
    id: 'restore.replaceSyncedMessage',
    defaultMessage:
      'Sync is on, so this replaces your records on your other devices too. Whatever is not in the backup will be lost on all of them.',
  },
  replacePausedMessage: {
    id: 'restore.replacePausedMessage',
    defaultMessage:
      'Whatever is not in the backup will be lost. Sync is paused. Once it goes on, this replaces your records on your other devices too.',
  },
});

export const backupErrors = defineMessages({
  empty: {id: 'restore.empty', defaultMessage: 'The file is empty.'},
  notUtf8: {
    id: 'restore.notUtf8',
    defaultMessage:
      'The file is not UTF-8 text. Choose the .json file just as Dittybox exported it.',
  },
  notJson: {
    id: 'restore.notJson',
    defaultMessage:
      'The file is not JSON. Choose the .json file that Dittybox exported.',
  },
  cutOff: {
    id: 'restore.cutOff',
    defaultMessage:
      'The file is cut off or damaged. Copy or download it again.',
  },
  otherFormat: {
    id: 'restore.otherFormat',
    defaultMessage: 'The file is JSON, but not a Dittybox backup.',
  },
  newerVersion: {
    id: 'restore.newerVersion',
    defaultMessage:
      'A newer version of Dittybox made this backup. Update the app, then try again.',
  },
  badValue: {
    id: 'restore.badValue',
    defaultMessage: 'A value in the file is missing or wrong: {place}',
  },
  tooMuchData: {
    id: 'restore.tooMuchData',
    defaultMessage: 'The file holds far more records than Dittybox can.',
  },
  fileTooLarge: {
    id: 'restore.fileTooLarge',
    defaultMessage: 'One scan in the file is larger than {megabytes} MB.',
  },
});
