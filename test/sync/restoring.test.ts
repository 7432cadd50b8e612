import {createCloud} from '../../dev/stand-ins/cloud';
import {fileNameOf} from '../../logbook/records/attachment';
import {syncToggled} from '../../store/device';
import {selectProfile} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {backupOf, importFile} from '../backups';
import {aDocument} from '../builders';
import {imageOf} from '../fakes';
import {HOUR, openStore, openStoreOn} from '../openStore';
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

describe('around a restore, two devices', () => {
  let cloud;
  let phone;
  let tablet;

  beforeEach(async () => {
    cloud = createCloud();
    [phone, tablet] = await openSyncedPair(cloud);
  });

  it('keep a restored image that iCloud never received', async () => {
    await cloud.moduleFor('phone', phone.files).remove(fileNameOf(page));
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

  it('both take the backup’s profile after Replace all', async () => {
    await tablet.run(changeProfile({email: 'a.mistake@example.com'}));
    await visit(phone);

    await importFile(phone, await backupOf({}), 'replace');
    await visit(tablet);

    expect(tablet.select(selectProfile).email).toBe('');
  });

  it('keep whole a document that Replace all removed while the offline tablet edited it', async () => {
    await importFile(phone, await backupOf({}), 'replace');
    tablet.clock.move(HOUR);
    await offline(cloud, () => retitle(tablet, passport, 'Still needed'));

    await visit(tablet, phone);

    const whole = [[imageOf(page)], [{title: 'Still needed'}]];
    expect(
      [phone, tablet].map(device => [
        imagesOn(device),
        device.notifier.scheduled(),
      ]),
    ).toMatchObject([whole, whole]);
  });
});
