import {createCloud} from '../../dev/stand-ins/cloud';
import {SyncError} from '../../services/syncStore';
import {selectIsSyncPending} from '../../store/sync/selectors';
import {selectSyncStatus} from '../../store/sync/slice';
import {held, imageOf, storedLogbook} from '../fakes';
import {aJpeg} from '../files';
import {DAY, openStoreOn, SECOND, settle} from '../openStore';
import {
  addPage,
  imagesOn,
  offline,
  openSyncedPair,
  page,
  passport,
  retitle,
  titlesOn,
  visit,
} from './devices';

const wait = (device, milliseconds) => {
  device.clock.move(milliseconds);
  return settle();
};

describe('through delays and outages, two devices', () => {
  let cloud;
  let phone;
  let tablet;

  beforeEach(async () => {
    cloud = createCloud();
    [phone, tablet] = await openSyncedPair(cloud);
  });

  it('deliver an edit that was pushed months late', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Edited at sea'));
    await tablet.stayAway(90 * DAY);

    await visit(phone, tablet);

    expect(titlesOn(tablet)).toEqual(['Edited at sea']);
  });

  it('send edits while an image will not download', async () => {
    tablet.files.contents.clear();
    jest
      .spyOn(tablet.syncStore, 'pullFile')
      .mockRejectedValue(new Error('Stuck'));

    await retitle(tablet, passport, 'Sent anyway');
    await visit(phone);

    expect(titlesOn(phone)).toEqual(['Sent anyway']);
  });

  describe('with a record whose image has not reached iCloud', () => {
    let pushFile;

    beforeEach(async () => {
      pushFile = jest
        .spyOn(phone.syncStore, 'pushFile')
        .mockRejectedValue(new SyncError('unreachable'));
      await addPage(phone, passport, 'Late');
      await visit(phone, tablet);
    });

    it('fetch the image once it is there', async () => {
      pushFile.mockRestore();
      await visit(phone);

      await wait(tablet, 15 * SECOND);
      await wait(tablet, 15 * SECOND);

      expect(imagesOn(tablet)).toEqual([imageOf(page), aJpeg('Late')]);
    });

    it('stop asking for it after five minutes', async () => {
      await wait(tablet, 300 * SECOND);
      const pull = jest.spyOn(tablet.syncStore, 'pull');

      await wait(tablet, 15 * SECOND);

      expect(pull).not.toHaveBeenCalled();
    });
  });

  it('show a change as pending while iCloud is out of reach', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Waiting'));

    expect(phone.select(selectIsSyncPending)).toBe(true);
  });

  it('save an edit at once while iCloud is slow', async () => {
    cloud.delay();
    await visit(phone);

    await retitle(phone, passport, 'Saved');

    expect(storedLogbook(phone).documents).toMatchObject([{title: 'Saved'}]);
  });

  it('keep the queue across a restart', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Waiting'));

    await openStoreOn(phone);
    await visit(tablet);

    expect(titlesOn(tablet)).toEqual(['Waiting']);
  });

  it('try again by themselves while the app stays open', async () => {
    await offline(cloud, () => retitle(phone, passport, 'Waiting'));

    await wait(phone, 15 * SECOND);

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

  const storedProgress = ({keyValueStore}) =>
    JSON.parse(keyValueStore.state.values.device).syncProgress;

  it('move the marker only once what arrived is stored', async () => {
    await retitle(phone, passport, 'From the phone');
    const {write} = tablet.keyValueStore;
    tablet.keyValueStore.write = (key, text) =>
      key === 'logbook'
        ? Promise.reject(new Error('No room'))
        : write(key, text);
    const {marker} = storedProgress(tablet);

    await visit(tablet);

    expect([titlesOn(tablet), storedProgress(tablet).marker]).toEqual([
      ['From the phone'],
      marker,
    ]);
  });

  it.each(['pull', 'push', 'pushFile', 'pullFile'])(
    'log a bug in %s, and do not blame iCloud',
    async call => {
      tablet.files.contents.clear();
      jest
        .spyOn(tablet.syncStore, call)
        .mockRejectedValue(new TypeError('A bug'));

      await addPage(tablet, passport, 'Second page');

      expect(tablet.select(selectSyncStatus).error).toBe('unexpected');
      expect(tablet.logger.lines[0]).toMatch(/^\[sync\] TypeError/);
    },
  );

  it.each(['offline', 'full', 'signedOut'])(
    'log nothing while iCloud is %s',
    async connection => {
      cloud.state.connection = connection;

      await addPage(phone, passport, 'Second page');

      expect(phone.logger.lines).toEqual([]);
    },
  );
});
