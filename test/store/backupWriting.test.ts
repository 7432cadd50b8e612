import {exportBackup} from '../../store/backup/exportBackup';
import {backupOf, ignoreProgress, importFile, jsonOf} from '../backups';
import {aDocument, aLogbook, anAttachment} from '../builders';
import {filePaths} from '../fakes';
import {openStore} from '../openStore';

const passport = aDocument();
const page = anAttachment({documentId: passport.id});
const openWithPage = () =>
  openStore({logbook: aLogbook({documents: [passport], attachments: [page]})});

it('writes plain JSON in the documented format', async () => {
  expect(
    jsonOf(await backupOf({documents: [passport], attachments: [page]})),
  ).toMatchObject({
    format: 'seafarer-log',
    version: 1,
    logbookVersion: 2,
    exportedAt: '2027-01-07T12:00:00.000Z',
    profile: {fullName: 'Anna Nowak'},
    documents: [passport],
    reminderRules: [],
    contracts: [],
    scans: [
      {
        id: page.id,
        documentId: passport.id,
        mime: 'image/jpeg',
        base64: expect.stringMatching(/^\/9j\//),
      },
    ],
  });
});

it('carries none of a deleted record’s content', async () => {
  expect(
    await backupOf({
      documents: [aDocument({number: 'ZS0000177', deleted: true})],
    }),
  ).not.toContain('ZS0000177');
});

it('carries a scan’s recognised text', async () => {
  const app = await openWithPage();
  await app.files.writeText(`/app/${page.filePath}.txt`, 'Ważne do');
  await app.run(exportBackup(ignoreProgress));

  const fresh = await openStore();
  await importFile(fresh, app.filePicker.state.file, 'replace');

  expect(await fresh.files.readText(`/app/${page.filePath}.txt`)).toBe(
    'Ważne do',
  );
});

it('can be imported however much text was recognised', async () => {
  const app = await openWithPage();
  app.files.contents.set(`/app/${page.filePath}.txt`, 'x'.repeat(13_000_000));
  await app.run(exportBackup(ignoreProgress));

  const outcome = await importFile(
    await openStore(),
    app.filePicker.state.file,
    'replace',
  );

  expect(outcome.attachments.added).toBe(1);
});

it.each([
  ['missing', contents => contents.clear()],
  ['damaged', contents => contents.set(`/app/${page.filePath}`, 'No image')],
])(
  'counts a scan whose image is %s, and saves the rest',
  async (_fault, spoil) => {
    const app = await openWithPage();
    spoil(app.files.contents);

    expect(await app.run(exportBackup(ignoreProgress))).toEqual({
      missingFiles: 1,
    });
  },
);

it('offers no backup above the lock', async () => {
  const app = await openStore({
    logbook: aLogbook(),
    device: {lockEnabled: true},
  });

  await expect(app.run(exportBackup(ignoreProgress))).rejects.toThrow('locked');
});

it('keeps no copy of the backup inside the app', async () => {
  const app = await openWithPage();

  await app.run(exportBackup(ignoreProgress));

  expect(filePaths(app)).toEqual([`/app/${page.filePath}`]);
});
