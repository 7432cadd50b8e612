import {createCloud} from '../../dev/stand-ins/cloud';
import {SyncError} from '../../services/syncStore';
import {selectDevice, syncToggled} from '../../store/device';
import {selectIsSyncPending} from '../../store/sync/selectors';
import {aDocument} from '../builders';
import {imageOf} from '../fakes';
import {openStoreOn} from '../openStore';
import {
  addPage,
  contentsOfCloud,
  imagesOn,
  openDevice,
  openSyncedPair,
  page,
  passport,
  retitle,
  titlesOn,
  visit,
} from './devices';

let cloud;
let phone;
let tablet;

const isSyncOn = device => device.select(selectDevice).syncEnabled;

beforeEach(async () => {
  cloud = createCloud();
  [phone, tablet] = await openSyncedPair(cloud);
});

describe('signed in to the account of another user of the app', () => {
  let before;

  beforeEach(async () => {
    cloud.state.account = 'another';
    await openDevice(cloud, 'shipmate', {
      documents: [aDocument({title: 'A shipmate’s passport'})],
    });
    before = await contentsOfCloud(cloud);
    await visit(phone);
  });

  it('turns sync off', () => {
    expect(isSyncOn(phone)).toBe(false);
  });

  it('merges nothing', () => {
    expect(titlesOn(phone)).toEqual(['Passport']);
  });

  it('pushes nothing', async () => {
    await retitle(phone, passport, 'Private');

    expect(await contentsOfCloud(cloud)).toBe(before);
  });
});

it('notices at launch that the account has changed', async () => {
  cloud.state.account = 'another';

  expect(isSyncOn(await openStoreOn(phone))).toBe(false);
});

it('notices it although a file has failed to upload ever since sync was turned on', async () => {
  jest
    .spyOn(phone.syncStore, 'pushFile')
    .mockRejectedValue(new SyncError('full'));
  await addPage(phone, passport, 'Too large');
  await phone.run(syncToggled(false));
  await phone.run(syncToggled(true));
  cloud.state.account = 'another';

  await visit(phone);

  expect(await contentsOfCloud(cloud)).toBe('');
});

it('delivers the edits made in an empty account, once back and turned on', async () => {
  cloud.state.account = 'another';
  await retitle(phone, passport, 'Made meanwhile');
  cloud.state.account = 'own';

  await phone.run(syncToggled(true));
  await visit(tablet);

  expect(titlesOn(tablet)).toEqual(['Made meanwhile']);
});

describe('with iCloud emptied', () => {
  beforeEach(async () => {
    cloud.state.accounts = {};
    await visit(phone, tablet);
  });

  it('loses nothing', () => {
    expect([titlesOn(phone), titlesOn(tablet)]).toEqual([
      ['Passport'],
      ['Passport'],
    ]);
  });

  it('fills it again when sync is turned on', async () => {
    await phone.run(syncToggled(true));

    const newPhone = await openDevice(cloud, 'new phone');
    await visit(newPhone);

    expect(imagesOn(newPhone)).toEqual([imageOf(page)]);
  });
});

it.each([
  {connection: 'offline'},
  {connection: 'signedOut'},
  {listing: 'late'},
])('only waits when iCloud has %j', async state => {
  Object.assign(cloud.state, state);

  await retitle(phone, passport, 'Waiting');
  await visit(phone);

  expect([isSyncOn(phone), phone.select(selectIsSyncPending)]).toEqual([
    true,
    true,
  ]);
});
