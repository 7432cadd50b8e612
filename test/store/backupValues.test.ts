import {LogbookFullError} from '../../logbook/records/size';
import {
  selectDocuments,
  selectProfile,
  selectReminderDays,
} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {
  aMinimalFile,
  backupOf,
  bytesOf,
  checkFile,
  importFile,
} from '../backups';
import {aContract, aDocument, aLogbook, times} from '../builders';
import {filePaths, storedLogbook} from '../fakes';
import {openStore, openStoreOn} from '../openStore';
import {imagesOn, retitle, titlesOn} from '../sync/devices';

const {
  profile,
  documents: [document],
  scans: [scan],
} = aMinimalFile();
const UUID = '5d1f0c52-7a43-4b6e-9c10-00000000abcd';
const END_OF_TIME = '9999-12-31T23:59:59.999Z';

let app;

beforeEach(async () => {
  app = await openStore({
    logbook: aLogbook(),
    device: {syncEnabled: true},
    pro: 'active',
  });
});

const restore = (mode, parts) =>
  importFile(app, bytesOf(aMinimalFile(parts)), mode);

const aDocumentWithId = (id, documentId = id) => ({
  documents: [{...document, id}],
  reminderRules: [{documentId, daysBefore: 365}],
  scans: [{...scan, documentId}],
});

it.each([99, 100])(
  'opens again after merging a rule whose document has an id of %i characters',
  async length => {
    const id = 'x'.repeat(length);

    await restore('merge', aDocumentWithId(id));

    expect((await openStoreOn(app)).select(selectReminderDays, id)).toEqual([
      365,
    ]);
  },
);

describe('after Replace all with times at the end of the year 9999', () => {
  beforeEach(() =>
    restore('replace', {
      profile: {...profile, updatedAt: END_OF_TIME},
      documents: [{...document, updatedAt: END_OF_TIME}],
    }),
  );

  it('opens again', async () => {
    expect(titlesOn(await openStoreOn(app))).toEqual(['US C1/D']);
  });

  it('keeps an edit of that record', async () => {
    await retitle(app, app.select(selectDocuments)[0], 'Edited');

    expect(titlesOn(await openStoreOn(app))).toEqual(['Edited']);
  });

  it('keeps an edit of the profile', async () => {
    await app.run(changeProfile({rank: 'Master'}));

    expect((await openStoreOn(app)).select(selectProfile).rank).toBe('Master');
  });
});

it('takes a uuid in upper case for the same record', async () => {
  await restore('merge', aDocumentWithId(UUID));

  await restore('merge', aDocumentWithId(UUID.toUpperCase()));

  expect(titlesOn(app)).toEqual(['US C1/D']);
});

it('keeps the scans and rules that name their document in another letter case', async () => {
  await restore('merge', aDocumentWithId(UUID.toUpperCase(), UUID));

  expect([app.select(selectReminderDays, UUID), imagesOn(app)]).toEqual([
    [365],
    ['\xff\xd8\xff\xe0\x00\x10'],
  ]);
});

it.each([
  ['contracts', 'notes', 2001, aContract()],
  ['documents', 'issuer', 201, document],
])(
  'imports %s with %s of %i characters',
  async (kind, field, length, record) => {
    await restore('merge', {
      [kind]: [{...record, [field]: 'x'.repeat(length)}],
    });

    expect(storedLogbook(app)[kind][0][field]).toHaveLength(length);
  },
);

it.each(['PAN', 'pa', '591'])('reads the flag %s as Panama', async flag => {
  await restore('merge', {contracts: [aContract({flag})]});

  expect(storedLogbook(app).contracts).toMatchObject([{flag: 'PA'}]);
});

it('refuses a Merge whose result would be too large, and changes nothing', async () => {
  const halfOfTooMuch = () => ({
    documents: times(450, () => aDocument({notes: 'x'.repeat(2000)})),
  });
  app = await openStore({logbook: aLogbook(halfOfTooMuch())});

  await expect(
    importFile(app, await backupOf(halfOfTooMuch()), 'merge'),
  ).rejects.toThrow(LogbookFullError);

  expect(storedLogbook(app).documents).toHaveLength(450);
});

it.each([
  ['empty objects', '{},'],
  ['tiny scans', '{"base64":"/9j/"},'],
])('refuses 30 MB of %s by its first megabyte', async (_what, entry) => {
  const read = jest.spyOn(app.files, 'readBase64Range');

  await expect(
    checkFile(app, '{"scans":['.padEnd(30_000_000, entry)),
  ).rejects.toMatchObject({reason: 'tooMuchData'});

  expect([read.mock.calls.length, filePaths(app)]).toEqual([1, []]);
});
