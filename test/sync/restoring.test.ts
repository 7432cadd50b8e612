import {syncToggled} from '../../store/device';
import {backupOf, importFile} from '../backups';
import {aDocument} from '../builders';
import {imageOf} from '../fakes';
import {openStore, openStoreOn} from '../openStore';
import {
  imagesOn,
  openSyncedPair,
  page,
  passport,
  retitle,
  titlesOn,
  visit,
} from './devices';

describe.each(BOTH_STORES)(
  'around a restore, two devices on %s',
  (_name, createCloud) => {
    let cloud;
    let phone;
    let tablet;

    beforeEach(async () => {
      cloud = createCloud();
      [phone, tablet] = await openSyncedPair(cloud);
    });

    it('keep a restored image that iCloud never received', async () => {
      await phone.syncStore.delete([`scans/${page.id}`]);
      const newPhone = await openStore({cloud, pro: 'active'});
      await importFile(
        newPhone,
        await backupOf({documents: [passport], attachments: [page]}),
        'replace',
      );

      await newPhone.run(syncToggled(true));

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
      const backup = await backupOf({
        documents: [passport],
        attachments: [page],
      });
      await retitle(phone, passport, 'A mistake');
      await visit(tablet);

      await importFile(phone, backup, 'replace');
      await visit(tablet);

      expect([titlesOn(tablet), imagesOn(tablet)]).toEqual([
        ['Passport'],
        [imageOf(page)],
      ]);
    });
  },
);
