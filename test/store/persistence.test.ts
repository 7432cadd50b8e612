import {createStore} from '../../app/createStore';
import {LogbookFullError, MAX_LOGBOOK_BYTES} from '../../logbook/records/size';
import {addContract} from '../../store/contracts';
import {deleteDocument} from '../../store/documents';
import {applyEdits} from '../../store/edits';
import {loadStoredState, retrySave} from '../../store/lifecycle';
import {selectContracts, selectDocuments} from '../../store/logbook';
import {selectSession} from '../../store/session';
import {backupOf, importFile} from '../backups';
import {aContract, aDocument, aLogbook, anAttachment, times} from '../builders';
import {createFakes, filePaths, held, storedLogbook} from '../fakes';
import {openStoreOn, SECOND, settle} from '../openStore';

const passport = aDocument();
const scan = anAttachment({documentId: passport.id});

let fakes;
let storage;

beforeEach(() => {
  fakes = createFakes({
    logbook: aLogbook({documents: [passport], attachments: [scan]}),
    device: {lockEnabled: true},
  });
  storage = fakes.keyValueStore.state;
});

const rewrite = (key, change) =>
  (storage.values[key] = change(storage.values[key]));

describe.each([
  ['cannot be read', 'unreadable', () => (storage.failing = 'reads')],
  [
    'is cut off',
    'corrupt',
    () => rewrite('logbook', text => text.slice(0, -9)),
  ],
  ['is empty text', 'corrupt', () => rewrite('logbook', () => '')],
  [
    'has a wrong value',
    'corrupt',
    () =>
      rewrite('logbook', text => text.replace('"stcw","title"', '7,"title"')),
  ],
  [
    'has damaged device settings',
    'corrupt',
    () => rewrite('device', () => '{'),
  ],
  [
    'is from a newer version',
    'newerVersion',
    () =>
      rewrite('logbook', text => text.replace(/"version":\d+/, '"version":99')),
  ],
])('a store that %s', (_fault, reason, spoil) => {
  beforeEach(() => {
    spoil();
  });

  it(`is reported as ${reason}`, async () => {
    const app = await openStoreOn(fakes);

    expect(app.select(selectSession).loadError).toMatchObject({reason});
  });

  it('stays whole, scans included, whatever the app then does', async () => {
    const before = {...storage.values};
    const app = await openStoreOn(fakes);

    await app.run(addContract(aContract(), []));
    await app.stayAway();

    expect([storage.values, filePaths(fakes)]).toEqual([
      before,
      [`/app/${scan.filePath}`],
    ]);
  });
});

it('waits for a read that takes a minute', async () => {
  const {promise, release} = held();
  const {read} = fakes.keyValueStore;
  fakes.keyValueStore.read = key => promise.then(() => read(key));
  createStore(fakes).dispatch(loadStoredState());

  await jest.advanceTimersByTimeAsync(60 * SECOND);
  release();
  await settle();

  expect(storedLogbook(fakes).documents).toEqual([passport]);
});

it('has what was saved at the next launch', async () => {
  await (
    await openStoreOn(fakes)
  ).run(addContract(aContract({vesselName: 'Amber Tern'}), []));

  expect((await openStoreOn(fakes)).select(selectContracts)).toMatchObject([
    {vesselName: 'Amber Tern'},
  ]);
});

describe('a failed write', () => {
  let app;

  beforeEach(async () => {
    app = await openStoreOn(fakes);
    storage.failing = 'writes';
    await app.run(addContract(aContract(), []));
  });

  it('leaves the stored data whole', () => {
    expect(storedLogbook(fakes)).toMatchObject({
      documents: [passport],
      contracts: [],
    });
  });

  it('is made good by a retry', async () => {
    storage.failing = 'nothing';

    await app.run(retrySave());

    expect(storedLogbook(fakes).contracts).toHaveLength(1);
  });
});

it('refuses a save that would pass 1.8 MB, counted in bytes', async () => {
  const app = await openStoreOn(fakes);
  const documents = times(450, () => aDocument({notes: 'я'.repeat(2000)}));

  await expect(app.run(applyEdits({documents}))).rejects.toThrow(
    LogbookFullError,
  );
  expect(app.select(selectDocuments)).toEqual([passport]);
});

describe('a full logbook', () => {
  const aLongDocument = () => aDocument({notes: 'x'.repeat(2000)});
  let app;

  beforeEach(async () => {
    const room = MAX_LOGBOOK_BYTES - storage.values.logbook.length;
    const each = JSON.stringify(aLongDocument()).length + 1;
    app = await openStoreOn(fakes);
    await app.run(
      applyEdits({documents: times(Math.floor(room / each), aLongDocument)}),
    );
  });

  const addAnother = () =>
    app.run(
      applyEdits({
        documents: [{...aLongDocument(), title: 'The one that is added last'}],
      }),
    );

  it('takes no more', async () => {
    await expect(addAnother()).rejects.toThrow(LogbookFullError);
  });

  it('has room as soon as something is deleted', async () => {
    await app.run(deleteDocument(app.select(selectDocuments)[1].id));

    await addAnother();

    expect(storedLogbook(fakes).documents.at(-1).title).toBe(
      'The one that is added last',
    );
  });
});

it.each([
  ['documents', aDocument({issueDate: '2026-02-01', expiryDate: '2026-01-01'})],
  ['contracts', aContract({signOn: '2026-02-01', signOff: '2026-01-01'})],
])(
  'stores no %s whose dates would make its backup invalid',
  async (kind, record) => {
    const app = await openStoreOn(fakes);

    await expect(app.run(applyEdits({[kind]: [record]}))).rejects.toThrow(
      'Invalid input',
    );
  },
);

it.each([
  ['cannot be read', () => (storage.failing = 'reads')],
  [
    'is from a newer version',
    () => rewrite('logbook', () => '{"_persist":{"version":99}}'),
  ],
  [
    'cannot be set aside',
    () => {
      rewrite('logbook', () => '{');
      fakes.files.copy = () => Promise.reject(new Error('No room'));
    },
  ],
])('restores no backup over a logbook that %s', async (_fault, spoil) => {
  spoil();
  const before = storage.values.logbook;
  const app = await openStoreOn(fakes);

  await expect(
    importFile(app, await backupOf({}), 'replace'),
  ).rejects.toThrow();

  expect(storage.values.logbook).toBe(before);
  expect(filePaths(fakes)).toContain(`/app/${scan.filePath}`);
});
