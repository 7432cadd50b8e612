import fc from 'fast-check';
import {CATEGORIES} from '../../logbook/records/document';
import {LANGUAGES, YEAR_STARTS} from '../../logbook/records/preferences';
import {exportBackup} from '../../store/backup/exportBackup';
import {stageBackup} from '../../store/backup/readBackup';
import {restoreBackup} from '../../store/backup/restoreBackup';
import {ignoreProgress} from '../backups';
import {
  aContract,
  aDocument,
  aLogbook,
  anAttachment,
  aProfile,
  aRule,
} from '../builders';
import {storedLogbook} from '../fakes';
import {openStore} from '../openStore';
import {anyContractDates, anyDay, SEEDED} from '../properties';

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
  .map(bytes => String.fromCharCode(0xff, 0xd8, 0xff, ...bytes));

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
          attachments: scans,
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
        attachments: storedLogbook(app).attachments.map(
          ({filePath, ...scan}) => ({
            ...scan,
            image: app.files.contents.get(`/app/${filePath}`),
          }),
        ),
      });
      expect(withImages(to)).toEqual(withImages(from));
    },
  );

  await fc.assert(property, SEEDED);
});
