import fc from 'fast-check';
import {CATEGORIES} from '../../logbook/records/document';
import {LANGUAGES, YEAR_STARTS} from '../../logbook/records/preferences';
import {exportBackup} from '../../store/backup/exportBackup';
import {stageBackup} from '../../store/backup/readBackup';
import {restoreBackup} from '../../store/backup/restoreBackup';
import {backupOf, importFile, jsonOf} from '../backups';
import {
  aContract,
  aDocument,
  aLogbook,
  anAttachment,
  aProfile,
  aRule,
} from '../builders';
import {filePaths, storedLogbook} from '../fakes';
import {openStore} from '../openStore';
import {anyContractDates, anyDay, SEEDED} from '../properties';

const ignoreProgress = () => {};

const passport = aDocument();
const page = anAttachment({documentId: passport.id});
const openWithPage = () =>
  openStore({logbook: aLogbook({documents: [passport], scans: [page]})});

it('writes plain JSON in the documented format', async () => {
  expect(
    jsonOf(await backupOf({documents: [passport], scans: [page]})),
  ).toMatchObject({
    format: 'seafarer-log',
    version: 1,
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

it('counts a scan whose image is missing, and saves the rest', async () => {
  const app = await openWithPage();
  app.files.contents.clear();

  expect(await app.run(exportBackup(ignoreProgress))).toEqual({
    missingScans: 1,
  });
});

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

const awkward = fc.constantFrom(
  '"',
  '\\',
  '"base64":"',
  '\n',
  'ё',
  '⚓',
  '🚢',
  '\u2028',
  '}',
  '\ud83d',
);
const anyText = fc
  .array(fc.oneof(awkward, fc.string({maxLength: 4})), {maxLength: 5})
  .map(parts => parts.join('').trim());
const anyImage = fc
  .uint8Array({maxLength: 400, size: 'max'})
  .map(bytes => String.fromCharCode(...bytes));

const anyCareer = fc.record({
  profile: fc
    .record({
      fullName: anyText,
      language: fc.constantFrom(...LANGUAGES),
      yearStart: fc.constantFrom(...YEAR_STARTS),
    })
    .map(aProfile),
  documents: fc.array(
    fc
      .record({
        category: fc.constantFrom(...CATEGORIES),
        notes: anyText,
        issuer: anyText,
        expiryDate: anyDay,
        archived: fc.boolean(),
      })
      .map(aDocument),
    {minLength: 1, maxLength: 3},
  ),
  contracts: fc.array(
    fc
      .tuple(anyContractDates, anyText, fc.nat(999_999))
      .map(([dates, company, cents]) =>
        aContract({...dates, company, monthlyWage: cents / 100}),
      ),
    {maxLength: 3},
  ),
  images: fc.array(anyImage, {maxLength: 3}),
});

it('round-trips any logbook at any chunk size', async () => {
  const anyChunkSize = fc.oneof(
    fc.integer({min: 1, max: 16}),
    fc.integer({min: 17, max: 5000}),
  );
  const property = fc.asyncProperty(
    anyCareer,
    anyChunkSize,
    async ({images, ...records}, chunkBytes) => {
      const documentId = records.documents[0].id;
      const scans = images.map(() => anAttachment({documentId}));
      const from = await openStore({
        logbook: aLogbook({
          ...records,
          scans,
          reminderRules: [aRule({documentId})],
        }),
      });
      scans.forEach((scan, index) =>
        from.files.contents.set(`/app/${scan.filePath}`, images[index]),
      );
      await from.run(exportBackup(ignoreProgress));

      const to = await openStore();
      to.files.contents.set('/cache/backup.json', from.filePicker.state.file);
      const staged = await stageBackup(
        to.files,
        {path: '/cache/backup.json', folder: '/cache'},
        ignoreProgress,
        chunkBytes,
      );
      await to.run(restoreBackup(staged, 'replace'));

      const withImages = app => ({
        ...storedLogbook(app),
        scans: storedLogbook(app).scans.map(({filePath, ...scan}) => ({
          ...scan,
          image: app.files.contents.get(`/app/${filePath}`),
        })),
      });
      expect(withImages(to)).toEqual(withImages(from));
    },
  );

  await fc.assert(property, SEEDED);
});
