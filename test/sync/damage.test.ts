import {createCloud} from '../../dev/stand-ins/cloud';
import {emptyLogbook} from '../../logbook/records/logbook';
import {selectProfile, selectReminderDays} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {replaceDamagedLogbook} from '../../store/recovery';
import {selectSession} from '../../store/session';
import {selectSyncStatus} from '../../store/sync/slice';
import {aDocument} from '../builders';
import {imageOf} from '../fakes';
import {openStoreOn} from '../openStore';
import {
  imagesOn,
  openDevice,
  openSyncedPair,
  page,
  passport,
  retitle,
  titlesOn,
  visit,
  writeRecordsOf,
} from './devices';

let cloud;
let phone;
let tablet;

beforeEach(async () => {
  cloud = createCloud();
  [phone, tablet] = await openSyncedPair(cloud);
});

const relaunchWith = spoil => {
  const {values} = phone.keyValueStore.state;
  values.logbook = spoil(values.logbook);
  return openStoreOn(phone);
};

const openReadable = app =>
  app.run(
    replaceDamagedLogbook(app.select(selectSession).loadError.readable.logbook),
  );

const aRecordFile = (version, documents) =>
  JSON.stringify({
    version,
    records: documents.map(record => ({kind: 'documents', record})),
  });

it('mends its own damaged record file', async () => {
  await retitle(phone, passport, 'Only in the phone’s file');
  await writeRecordsOf('phone', cloud, '{"version":2,"rec');

  await visit(phone, tablet);

  expect(titlesOn(tablet)).toEqual(['Only in the phone’s file']);
});

it('refills a logbook that has vanished, with no other device', async () => {
  phone = await openDevice(createCloud(), 'phone', {
    documents: [passport],
    attachments: [page],
  });

  const relaunched = await relaunchWith(() => undefined);

  expect([titlesOn(relaunched), imagesOn(relaunched)]).toEqual([
    ['Passport'],
    [imageOf(page)],
  ]);
});

it('refills a logbook that was started afresh', async () => {
  const relaunched = await relaunchWith(() => '{');

  await relaunched.run(replaceDamagedLogbook(emptyLogbook()));

  expect([titlesOn(relaunched), imagesOn(relaunched)]).toEqual([
    ['Passport'],
    [imageOf(page)],
  ]);
});

it('brings back a record that was left out as damaged', async () => {
  const relaunched = await relaunchWith(text =>
    text.replace('"daysBefore":30', '"daysBefore":777'),
  );

  await openReadable(relaunched);

  expect(relaunched.select(selectReminderDays, passport.id)).toEqual([30]);
});

it('brings back a profile field that was left out as damaged', async () => {
  await phone.run(changeProfile({defaultReminderDays: [60]}));
  const relaunched = await relaunchWith(text => text.replace('[60]', '[777]'));

  await openReadable(relaunched);

  expect(relaunched.select(selectProfile).defaultReminderDays).toEqual([60]);
});

describe('with one bad record in another device’s file', () => {
  beforeEach(async () => {
    const documents = [
      aDocument({title: 'Good'}),
      aDocument({expiryDate: 'soon'}),
    ];
    await writeRecordsOf('third', cloud, aRecordFile(2, documents));
    await visit(tablet);
  });

  it('takes the good ones', () => {
    expect(titlesOn(tablet)).toEqual(['Passport', 'Good']);
  });

  it('goes on saying that the file is damaged', () => {
    expect(tablet.select(selectSyncStatus).error).toBe('damaged');
  });
});

it('takes nothing from a file of a newer version, so that it strips nothing', async () => {
  await writeRecordsOf('third', cloud, aRecordFile(99, [aDocument()]));

  await visit(tablet);

  expect(titlesOn(tablet)).toEqual(['Passport']);
});
