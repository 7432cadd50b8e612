import {fileNameOf} from '../../logbook/records/attachment';
import {deleteDocument} from '../../store/documents';
import {imageOf} from '../fakes';
import {DAY, SECOND} from '../openStore';
import {
  imagesOn,
  offline,
  openDevice,
  openSyncedPair,
  page,
  passport,
  retitle,
  titlesOn,
  visit,
} from './devices';

describe.each(BOTH_STORES)(
  'after a deletion, two devices on %s',
  (_name, createCloud) => {
    let cloud;
    let phone;
    let tablet;

    beforeEach(async () => {
      cloud = createCloud();
      [phone, tablet] = await openSyncedPair(cloud);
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
        JSON.stringify(
          [phone, tablet].map(device => device.keyValueStore.state),
        );
      expect(everywhere).not.toMatch(
        new RegExp(`ZS0000177|${fileNameOf(page)}`),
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
  },
);
