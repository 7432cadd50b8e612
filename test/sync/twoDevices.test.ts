import {createCloud} from '../../dev/stand-ins/cloud';
import {addToCalendar} from '../../store/calendar/events';
import {selectDevice, syncToggled} from '../../store/device';
import {addDocument, setArchived} from '../../store/documents';
import {setLockEnabled} from '../../store/lock/authenticate';
import {selectDocuments} from '../../store/logbook';
import {imageOf} from '../fakes';
import {SECOND} from '../openStore';
import {
  addPage,
  contentsOfCloud,
  imagesOn,
  offline,
  openSyncedPair,
  page,
  passport,
  retitle,
  titlesOn,
  visit,
} from './devices';

describe('two devices', () => {
  let cloud;
  let phone;
  let tablet;

  beforeEach(async () => {
    cloud = createCloud();
    [phone, tablet] = await openSyncedPair(cloud);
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

  it('keep an edit when the other device only adds a page later', async () => {
    tablet.clock.move(SECOND);
    await offline(cloud, async () => {
      await retitle(phone, passport, 'Edited');
      await addPage(tablet, passport, 'Second page');
    });

    await visit(tablet, phone);

    expect([titlesOn(phone), titlesOn(tablet)]).toEqual([
      ['Edited'],
      ['Edited'],
    ]);
  });

  it.each([
    ['sync is turned off', () => phone.run(syncToggled(false))],
    ['Pro lapses', () => (phone.billing.state.account = 'expired')],
  ])('leave iCloud as it is once %s', async (_when, stop) => {
    const before = await contentsOfCloud(cloud);
    await stop();
    await visit(phone);

    await retitle(phone, passport, 'Only here');

    expect([await contentsOfCloud(cloud), imagesOn(phone)]).toEqual([
      before,
      [imageOf(page)],
    ]);
  });

  it('write nothing and move no image when nothing has changed', async () => {
    const writes = [
      jest.spyOn(phone.keyValueStore, 'write'),
      ...['push', 'delete', 'pushFile', 'pullFile'].map(name =>
        jest.spyOn(phone.syncStore, name),
      ),
    ];
    phone.billing.state.connection = 'unreachable';

    await visit(phone);

    expect(writes.flatMap(spy => spy.mock.calls)).toEqual([]);
  });
});
