import {createCloud} from '../../dev/stand-ins/cloud';
import {fileNameOf} from '../../logbook/records/attachment';
import {deleteDocument} from '../../store/documents';
import {imageOf} from '../fakes';
import {aJpeg} from '../files';
import {DAY, HOUR, SECOND, settle} from '../openStore';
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
  whileCloudIs,
} from './devices';

describe('after a deletion, two devices', () => {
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
      (await contentsOfCloud(cloud)) +
      JSON.stringify([phone, tablet].map(device => device.keyValueStore.state));
    expect(everywhere).not.toMatch(new RegExp(`ZS0000177|${fileNameOf(page)}`));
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

  it('revive a document when a page is added after its deletion', async () => {
    await phone.run(deleteDocument(passport.id));
    tablet.clock.move(HOUR);
    await offline(cloud, () => addPage(tablet, passport, 'New visa stamp'));

    await visit(tablet, phone);

    const pages = [imageOf(page), aJpeg('New visa stamp')];
    expect([imagesOn(phone), imagesOn(tablet)]).toEqual([pages, pages]);
  });

  it('keep a deletion that follows an added page', async () => {
    await offline(cloud, () => addPage(tablet, passport, 'New visa stamp'));
    phone.clock.move(HOUR);
    await phone.run(deleteDocument(passport.id));

    await visit(tablet, phone);

    expect([titlesOn(phone), titlesOn(tablet)]).toEqual([[], []]);
  });

  describe.each([
    ['offline', [imageOf(page), aJpeg('Added')]],
    ['signedOut', [imageOf(page)]],
  ])(
    'after a page is added and its document deleted while %s, and edited elsewhere',
    (connection, pages) => {
      beforeEach(async () => {
        await whileCloudIs(connection, cloud, async () => {
          await addPage(phone, passport, 'Added');
          await phone.run(deleteDocument(passport.id));
        });
        tablet.clock.move(HOUR);
        await retitle(tablet, passport, 'Still needed');
        await visit(phone, tablet, phone);
      });

      it('miss no image', () => {
        expect([imagesOn(phone), imagesOn(tablet)]).toEqual([pages, pages]);
      });

      it('come to rest', async () => {
        await phone.stayAway(15 * SECOND);
        const pull = jest.spyOn(phone.syncStore, 'pull');

        phone.clock.move(15 * SECOND);
        await settle();

        expect(pull).not.toHaveBeenCalled();
      });
    },
  );
});
