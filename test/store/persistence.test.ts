import {createStore} from '../../app/createStore';
import {LogbookFullError} from '../../logbook/records/size';
import {addContract} from '../../store/contracts';
import {applyEdits} from '../../store/edits';
import {loadStoredState, retrySave} from '../../store/lifecycle';
import {selectContracts, selectDocuments} from '../../store/logbook';
import {resetDeviceSettings} from '../../store/recovery';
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
      rewrite('logbook', text => text.replace('"version":1', '"version":2')),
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

    await app.run(addContract(aContract()));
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
  ).run(addContract(aContract({vesselName: 'Amber Tern'})));

  expect((await openStoreOn(fakes)).select(selectContracts)).toMatchObject([
    {vesselName: 'Amber Tern'},
  ]);
});

describe('a failed write', () => {
  let app;

  beforeEach(async () => {
    app = await openStoreOn(fakes);
    storage.failing = 'writes';
    await app.run(addContract(aContract()));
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

it('keeps a copy of a damaged logbook when a backup replaces it', async () => {
  const damaged = rewrite('logbook', text => text.slice(0, -9));

  await importFile(await openStoreOn(fakes), await backupOf({}), 'replace');

  expect(storage.values['logbook.unusable']).toBe(damaged);
});

describe('resetting damaged device settings', () => {
  beforeEach(() => {
    rewrite('device', () => '{');
  });

  it('opens the logbook as it was', async () => {
    const app = await openStoreOn(fakes);

    await app.run(resetDeviceSettings());

    expect(app.select(selectDocuments)).toEqual([passport]);
  });

  it('is no way around the lock', async () => {
    fakes.authenticator.state.answer = 'failed';
    const app = await openStoreOn(fakes);

    await app.run(resetDeviceSettings());

    expect(app.select(selectDocuments)).toEqual([]);
  });
});
