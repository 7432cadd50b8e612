import {textOf, utf8Of} from '../logbook/bytes';
import {exportBackup} from '../store/backup/exportBackup';
import {pickBackup} from '../store/backup/readBackup';
import {restoreBackup} from '../store/backup/restoreBackup';
import {aLogbook} from './builders';
import {openStore} from './openStore';

export const ignoreProgress = () => {};

export const exportFrom = async app => {
  await app.run(exportBackup(ignoreProgress));
  return app.filePicker.state.file;
};

/** The bytes that the app exports for these records. */
export const backupOf = async records =>
  exportFrom(await openStore({logbook: aLogbook(records)}));

export const jsonOf = bytes => JSON.parse(textOf(bytes));

export const bytesOf = json => utf8Of(JSON.stringify(json));

export const checkFile = (app, bytes) => {
  app.filePicker.state.file = bytes;
  return app.run(pickBackup(ignoreProgress));
};

export const importFile = async (app, bytes, mode) =>
  app.run(restoreBackup(await checkFile(app, bytes), mode));

/** A file with only the fields that the format requires of any program. */
export const aMinimalFile = (parts = {}) => ({
  format: 'seafarer-log',
  version: 1,
  exportedAt: '2026-12-24T18:00:00Z',
  profile: {
    id: 'p',
    fullName: 'Артём Белозёрцев',
    nationality: '',
    rank: 'Bosun',
    language: 'en',
    lockEnabled: true,
    syncEnabled: true,
    calendarId: '3',
    updatedAt: '2026-12-01T08:00:00Z',
  },
  documents: [
    {
      id: 'd',
      category: 'visa',
      title: 'US C1/D',
      number: '',
      holderName: '',
      issuer: '',
      expiryDate: '2029-05-01',
      notes: 'It says "base64":"QUJD" here',
      createdAt: '2026-10-01T08:00:00Z',
      updatedAt: '2026-12-01T08:00:00Z',
      deleted: false,
    },
  ],
  reminderRules: [
    {
      id: 'r',
      documentId: 'd',
      daysBefore: 14,
      notificationId: '9',
      calendarEventId: '12',
    },
  ],
  contracts: [],
  scans: [{id: 's', documentId: 'd', mime: 'image/jpeg', base64: '/9j/4AAQ'}],
  ...parts,
});
