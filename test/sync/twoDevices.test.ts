import {imageNameOf} from '../../logbook/records/scan';
import {addToCalendar} from '../../store/calendar';
import {selectDevice} from '../../store/device';
import {addDocument, deleteDocument, setArchived} from '../../store/documents';
import {selectDocuments, selectProfile, selectScans} from '../../store/logbook';
import {setLockEnabled} from '../../store/owner/checkOwner';
import {finishOnboarding} from '../../store/profile';
import {selectIsSyncPending} from '../../store/selectors';
import {setSyncEnabled} from '../../store/sync/sync';
import {backupOf, importFile} from '../backups';
import {aDocument, aRule, aScan} from '../builders';
import {held, imageOf} from '../fakes';
import {DAY, openStore, openStoreOn, SECOND, settle} from '../openStore';
import {offline, openDevice, retitle, titlesOn, visit} from './devices';
import {BOTH_STORES} from './iCloudContainer';

const passport = aDocument({
  title: 'Passport',
  number: 'ZS0000177',
  expiryDate: '2030-01-01',
});
const page = aScan({documentId: passport.id});

const imagesOn = device =>
  device
    .select(selectScans)
    .map(scan => device.files.contents.get(`/app/${scan.filePath}`));

describe.each(BOTH_STORES)('two devices on %s', (_name, createCloud) => {
  let cloud;
  let phone;
  let tablet;

  beforeEach(async () => {
    cloud = createCloud();
    phone = await openDevice(cloud, {
      documents: [passport],
      scans: [page],
      reminderRules: [aRule({documentId: passport.id})],
    });
    tablet = await openDevice(cloud);
    await visit(phone, tablet);
  });

  it('bring a scan across byte for byte', () => {
    expect(imagesOn(tablet)).toEqual([imageOf(page)]);
  });

  it('arm the reminders of what arrives', () => {
    expect(tablet.notifier.scheduled()).toMatchObject([{title: 'Passport'}]);
  });

  it('let the newer edit win', async () => {
    tablet.clock.move(SECOND);
    await offline(cloud, async () => {
      await retitle(tablet, passport, 'Newer');
      await retitle(phone, passport, 'Older');
    });

    await visit(tablet, phone, tablet);

    expect([titlesOn(phone), titlesOn(tablet)]).toEqual([['Newer'], ['Newer']]);
  });

  it('deliver an edit that was pushed months late', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Edited at sea'));
    await tablet.stayAway(90 * DAY);

    await visit(phone, tablet);

    expect(titlesOn(tablet)).toEqual(['Edited at sea']);
  });

  it('keep a deletion when the tablet returns after six months', async () => {
    await phone.run(deleteDocument(passport.id));
    await phone.stayAway(180 * DAY);

    await tablet.stayAway(180 * DAY);
    await visit(phone);

    expect([titlesOn(phone), titlesOn(tablet)]).toEqual([[], []]);
  });

  it('leave none of a tombstone’s content anywhere after 30 days', async () => {
    await phone.run(deleteDocument(passport.id));

    await phone.stayAway(30 * DAY);
    await tablet.stayAway(30 * DAY);

    const everywhere =
      cloud.dump() +
      JSON.stringify([phone, tablet].map(device => device.keyValueStore.state));
    expect(everywhere).not.toMatch(
      new RegExp(`ZS0000177|${imageNameOf(page)}`),
    );
  });

  it('revive a document with its scan and reminder when an edit follows its deletion', async () => {
    await phone.run(deleteDocument(passport.id));
    tablet.clock.move(SECOND);
    await retitle(tablet, passport, 'Still needed');

    await visit(phone);

    expect([imagesOn(phone), phone.notifier.scheduled()]).toMatchObject([
      [imageOf(page)],
      [{title: 'Still needed'}],
    ]);
  });

  it('revive it whole even when the deletion has been purged', async () => {
    tablet.clock.move(DAY);
    await offline(cloud, async () => {
      await phone.run(deleteDocument(passport.id));
      await retitle(tablet, passport, 'Still needed');
    });

    await phone.stayAway(40 * DAY);
    await visit(tablet, phone);

    expect([imagesOn(phone), phone.notifier.scheduled()]).toMatchObject([
      [imageOf(page)],
      [{title: 'Still needed'}],
    ]);
  });

  it('keep a restored image that iCloud never received', async () => {
    await phone.syncStore.delete([`scans/${page.id}`]);
    const newPhone = await openStore({cloud, pro: 'active'});
    await importFile(
      newPhone,
      await backupOf({documents: [passport], scans: [page]}),
      'replace',
    );

    await newPhone.run(setSyncEnabled(true));

    expect([...newPhone.files.contents]).toEqual([
      [`/app/${page.filePath}`, imageOf(page)],
    ]);
  });

  it('fetch newer records again after a restore over a corrupt store', async () => {
    await retitle(tablet, passport, 'After the backup');
    await visit(phone);
    phone.keyValueStore.state.values.logbook = '{';
    const recovering = await openStoreOn(phone);

    await importFile(
      recovering,
      await backupOf({documents: [passport]}),
      'replace',
    );

    expect(titlesOn(recovering)).toEqual(['After the backup']);
  });

  it('send edits while an image will not download', async () => {
    tablet.files.contents.clear();
    jest
      .spyOn(tablet.syncStore, 'pullImage')
      .mockRejectedValue(new Error('Stuck'));

    await retitle(tablet, passport, 'Sent anyway');
    await visit(phone);

    expect(titlesOn(phone)).toEqual(['Sent anyway']);
  });

  it('fetch an image that reaches iCloud after its record', async () => {
    await tablet.stayAway(DAY);
    await phone.syncStore.delete([`scans/${page.id}`]);
    tablet.files.contents.clear();
    await visit(tablet, phone);

    tablet.clock.move(15 * SECOND);
    await settle();

    expect(imagesOn(tablet)).toEqual([imageOf(page)]);
  });

  it('move a calendar event to a renewal made on the other device', async () => {
    await phone.run(addToCalendar(passport.id));

    await tablet.run(
      addDocument({...passport, expiryDate: '2040-01-01'}, [], passport.id),
    );
    await visit(phone);

    expect(Object.values(phone.calendar.state.events)).toMatchObject([
      {day: '2040-01-01'},
    ]);
  });

  it('lose nothing when iCloud is emptied', async () => {
    cloud.empty();

    await visit(phone, tablet);

    expect([titlesOn(phone), titlesOn(tablet)]).toEqual([
      ['Passport'],
      ['Passport'],
    ]);
  });

  it('fill an emptied iCloud again', async () => {
    cloud.empty();

    await visit(phone);

    expect(imagesOn(await openDevice(cloud))).toEqual([imageOf(page)]);
  });

  it('do not share the lock setting', async () => {
    await phone.run(setLockEnabled(true));

    await visit(phone, tablet);

    expect(tablet.select(selectDevice).lockEnabled).toBe(false);
  });

  it('share that a document is archived', async () => {
    await phone.run(setArchived(passport.id, true));

    await visit(tablet);

    expect(tablet.select(selectDocuments)).toMatchObject([{archived: true}]);
  });

  it('keep the first device’s profile when a second one is onboarded', async () => {
    cloud = createCloud();
    const onboard = async (fullName, now) => {
      const device = await openStore({cloud, now, pro: 'active'});
      await device.run(finishOnboarding({fullName}));
      await device.run(setSyncEnabled(true));
      return device;
    };
    const first = await onboard('Anna Nowak', '2027-01-01T12:00Z');

    const second = await onboard('a', '2027-01-07T12:00Z');
    await visit(first);

    expect(
      [first, second].map(device => device.select(selectProfile).fullName),
    ).toEqual(['Anna Nowak', 'Anna Nowak']);
  });

  it('both end up with the backup after Replace all', async () => {
    const visa = aDocument({
      title: 'Visa',
      updatedAt: '2020-01-01T00:00:00.000Z',
    });

    await importFile(phone, await backupOf({documents: [visa]}), 'replace');
    await visit(tablet, phone);

    expect([titlesOn(phone), titlesOn(tablet)]).toEqual([['Visa'], ['Visa']]);
  });

  it('both go back to an older version, with its scan, after Replace all', async () => {
    const backup = await backupOf({documents: [passport], scans: [page]});
    await retitle(phone, passport, 'A mistake');
    await visit(tablet);

    await importFile(phone, backup, 'replace');
    await visit(tablet);

    expect([titlesOn(tablet), imagesOn(tablet)]).toEqual([
      ['Passport'],
      [imageOf(page)],
    ]);
  });

  it('show a change as pending while iCloud is out of reach', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Waiting'));

    expect(phone.select(selectIsSyncPending)).toBe(true);
  });

  it('keep the queue across a restart', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Waiting'));

    await openStoreOn(phone);
    await visit(tablet);

    expect(titlesOn(tablet)).toEqual(['Waiting']);
  });

  it('try again by themselves while the app stays open', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Waiting'));

    phone.clock.move(15 * SECOND);
    await settle();

    expect(phone.select(selectIsSyncPending)).toBe(false);
  });

  it('do not lose an edit made during a pass', async () => {
    const {promise, release} = held();
    const {push} = phone.syncStore;
    jest
      .spyOn(phone.syncStore, 'push')
      .mockImplementationOnce(records => promise.then(() => push(records)));
    await retitle(phone, passport, 'First');

    await retitle(phone, passport, 'During');
    release();
    await settle();
    await visit(tablet);

    expect(titlesOn(tablet)).toEqual(['During']);
  });

  it('skip a record that fails the schema', async () => {
    const records = [
      aDocument({title: 'Good'}),
      aDocument({title: 'Bad', expiryDate: 'soon'}),
    ];
    await cloud
      .storeFor('third', phone.files)
      .push(records.map(record => ({kind: 'documents', record})));

    await visit(tablet);

    expect(titlesOn(tablet)).toEqual(['Passport', 'Good']);
  });

  it.each([
    ['sync is turned off', () => phone.run(setSyncEnabled(false))],
    ['Pro lapses', () => (phone.billing.state.account = 'expired')],
  ])('leave iCloud as it is once %s', async (_when, stop) => {
    const before = cloud.dump();
    await stop();
    await visit(phone);

    await retitle(phone, passport, 'Only here');

    expect([cloud.dump(), imagesOn(phone)]).toEqual([before, [imageOf(page)]]);
  });

  it('write nothing and move no image when nothing has changed', async () => {
    const writes = [
      jest.spyOn(phone.keyValueStore, 'write'),
      ...['push', 'delete', 'pushImage', 'pullImage'].map(name =>
        jest.spyOn(phone.syncStore, name),
      ),
    ];
    phone.billing.state.connection = 'unreachable';

    await visit(phone);

    expect(writes.flatMap(spy => spy.mock.calls)).toEqual([]);
  });
});
