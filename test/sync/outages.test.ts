import {selectIsSyncPending} from '../../store/sync/selectors';
import {held, imageOf, storedLogbook} from '../fakes';
import {DAY, openStoreOn, SECOND, settle} from '../openStore';
import {
  imagesOn,
  offline,
  openSyncedPair,
  page,
  passport,
  retitle,
  titlesOn,
  visit,
} from './devices';

describe.each(BOTH_STORES)(
  'through delays and outages, two devices on %s',
  (_name, createCloud) => {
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

    it('fetch an image that reaches iCloud after its record', async () => {
      await tablet.stayAway(DAY);
      await phone.syncStore.delete([`scans/${page.id}`]);
      tablet.files.contents.clear();
      await visit(tablet, phone);

      tablet.clock.move(15 * SECOND);
      await settle();

      expect(imagesOn(tablet)).toEqual([imageOf(page)]);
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
  },
);
