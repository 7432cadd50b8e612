import {createCloud} from '../../dev/stand-ins/cloud';
import {createFiles} from '../../dev/stand-ins/files';
import {createICloudSyncStore} from '../../device/sync/iCloudSyncStore';
import {fileNameOf} from '../../logbook/records/attachment';
import {syncKeyOf} from '../../logbook/sync/records';
import {aDocument, anAttachment} from '../builders';
import {writeRecordsOf} from './devices';

const passport = {
  kind: 'documents',
  record: aDocument({updatedAt: '2026-06-01T00:00:00.000Z'}),
};
const page = {kind: 'attachments', record: anAttachment()};
const image = fileNameOf(page.record);

let cloud;
let files;
let phone;
let tablet;

beforeEach(() => {
  cloud = createCloud();
  files = createFiles(new Map([['/app/page.jpg', '\xff\xd8']]));
  phone = cloud.storeFor('phone', files);
  tablet = cloud.storeFor('tablet', files);
});

/** The first pull only starts the downloads. */
const pullAll = async store => store.pull((await store.pull(undefined)).marker);

it('reports a file that is listed but not downloaded as pending', async () => {
  await phone.push([passport]);

  expect(await tablet.pull(undefined)).toMatchObject({
    records: [],
    error: 'unreachable',
  });
});

it('gives one device what the other pushed', async () => {
  await phone.push([passport]);

  expect((await pullAll(tablet)).records).toEqual([passport]);
});

it('gives nothing again after its marker', async () => {
  await phone.push([passport]);
  const {marker} = await pullAll(tablet);

  expect(await tablet.pull(marker)).toMatchObject({records: [], marker});
});

it('gives an old edit that was pushed after the marker', async () => {
  await phone.push([page]);
  const {marker} = await pullAll(tablet);

  await phone.push([passport]);

  expect((await tablet.pull(marker)).records).toContainEqual(passport);
});

it('keeps the newer of two pushes', async () => {
  await phone.push([passport]);

  await phone.push([
    {
      ...passport,
      record: {...passport.record, updatedAt: '2026-01-01T00:00:00.000Z'},
    },
  ]);

  expect((await pullAll(tablet)).records).toEqual([passport]);
});

it('says that an image has not arrived', async () => {
  await phone.pushFile(image, '/app/page.jpg');
  await tablet.pull(undefined);

  expect(await tablet.pullFile(image, '/cache/page.jpg')).toBe(false);
});

it('deletes a scan’s image with its content', async () => {
  await phone.push([passport, page]);
  await phone.pushFile(image, '/app/page.jpg');

  await phone.delete([syncKeyOf(page)]);

  expect(await pullAll(tablet)).toMatchObject({
    records: [passport, {record: {purged: true}}],
    fileNames: [],
  });
});

it('refuses a push when nobody is signed in', async () => {
  cloud.state.connection = 'signedOut';

  await expect(phone.push([passport])).rejects.toMatchObject({
    reason: 'signedOut',
  });
});

it.each([
  ['offline', 'unreachable'],
  ['full', 'full'],
])(
  'takes a push when iCloud is %s, and then reports "%s"',
  async (connection, error) => {
    await phone.push([passport]);
    cloud.state.connection = connection;

    await phone.push([page]);

    expect((await phone.pull('')).error).toBe(error);
  },
);

it('writes only the device’s own file', async () => {
  await phone.push([passport]);
  const {list} = cloud.moduleFor('onlooker', files);
  const [phoneFile] = await list();

  await tablet.push([page]);

  expect(await list()).toMatchObject([
    phoneFile,
    {name: 'records-tablet.json'},
  ]);
});

it('writes a version that the first release waits for', async () => {
  await phone.push([passport]);

  const text = await cloud
    .moduleFor('phone', files)
    .readText('records-phone.json');

  expect(JSON.parse(text)).toEqual({version: 2, records: [passport]});
});

it('never writes over its own file before it has read it', async () => {
  await phone.push([passport]);
  await phone.pull(undefined);
  cloud.state.accounts.own.devices.phone.downloaded = {};
  cloud.state.connection = 'offline';

  await expect(phone.push([page])).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it('gives a reinstalled device its own records back', async () => {
  await phone.push([passport]);

  expect((await phone.pull(undefined)).records).toEqual([passport]);
});

it('gives back what is readable in its own damaged file', async () => {
  const bad = {kind: 'documents', record: aDocument({expiryDate: 'soon'})};
  await writeRecordsOf(
    'phone',
    cloud,
    JSON.stringify({version: 2, records: [bad, passport]}),
  );

  expect(await phone.pull(undefined)).toMatchObject({
    own: {status: 'damaged'},
    records: [passport],
  });
});

it('passes on an error that is not iCloud’s', async () => {
  const bug = new TypeError('A bug');
  const store = createICloudSyncStore({
    ...cloud.moduleFor('phone', files),
    list: () => Promise.reject(bug),
  });

  await expect(store.pull(undefined)).rejects.toBe(bug);
});
