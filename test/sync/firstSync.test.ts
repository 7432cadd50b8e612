import {createCloud} from '../../dev/stand-ins/cloud';
import {createICloudSyncStore} from '../../device/sync/iCloudSyncStore';
import {aLogbook, anAttachment, times} from '../builders';
import {createFakes, imageOf} from '../fakes';
import {openStoreOn} from '../openStore';
import {imagesOn, passport, visit} from './devices';

const syncCountingListings = async (cloud, name, records) => {
  const fakes = createFakes({
    logbook: aLogbook(records),
    device: {syncEnabled: true},
    pro: 'active',
  });
  const iCloud = cloud.moduleFor(name, fakes.files);
  const list = jest.spyOn(iCloud, 'list');
  const device = await openStoreOn({
    ...fakes,
    syncStore: createICloudSyncStore(iCloud),
  });
  await visit(device);
  return {listings: list.mock.calls.length, images: imagesOn(device)};
};

const sendAndReceive = async attachments => {
  const cloud = createCloud();
  return [
    await syncCountingListings(cloud, 'phone', {
      documents: [passport],
      attachments,
    }),
    await syncCountingListings(cloud, 'tablet', {}),
  ];
};

it('lists the container no more often for 30 scans than for 3', async () => {
  const scans = times(30, () => anAttachment({documentId: passport.id}));
  const few = await sendAndReceive(scans.slice(0, 3));

  const many = await sendAndReceive(scans);

  expect(many).toEqual(
    few.map(({listings}) => ({listings, images: scans.map(imageOf)})),
  );
});
