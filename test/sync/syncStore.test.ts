import {createFiles} from '../../dev/stand-ins/files';
import {fileNameOf} from '../../logbook/records/attachment';
import {syncKeyOf} from '../../logbook/sync/records';
import {aDocument, anAttachment} from '../builders';

const passport = {
  kind: 'documents',
  record: aDocument({updatedAt: '2026-06-01T00:00:00.000Z'}),
};
const page = {kind: 'scans', record: anAttachment()};
const image = fileNameOf(page.record);

let cloud;
let files;
let phone;
let tablet;

const connect = createCloud => {
  cloud = createCloud();
  files = createFiles(new Map([['/app/page.jpg', '\xff\xd8']]));
  phone = cloud.storeFor('phone', files);
  tablet = cloud.storeFor('tablet', files);
};

describe.each(BOTH_STORES)('%s', (_name, createCloud) => {
  beforeEach(() => connect(createCloud));

  it('gives one device what the other pushed', async () => {
    await phone.push([passport]);

    expect((await tablet.pull(undefined)).records).toEqual([passport]);
  });

  it('gives nothing again after its marker', async () => {
    await phone.push([passport]);
    const {marker} = await tablet.pull(undefined);

    expect(await tablet.pull(marker)).toMatchObject({records: [], marker});
  });

  it('gives an old edit that was pushed after the marker', async () => {
    await phone.push([page]);
    const {marker} = await tablet.pull(undefined);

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

    expect((await tablet.pull(undefined)).records).toEqual([passport]);
  });

  it('carries an image byte for byte', async () => {
    await phone.pushFile(image, '/app/page.jpg');

    await tablet.pullFile(image, '/cache/page.jpg');

    expect(files.contents.get('/cache/page.jpg')).toBe('\xff\xd8');
  });

  it('says that an image has not arrived', async () => {
    expect(await tablet.pullFile(image, '/cache/page.jpg')).toBe(false);
  });

  it('deletes a scan’s image with its record', async () => {
    await phone.push([passport, page]);
    await phone.pushFile(image, '/app/page.jpg');

    await phone.delete([syncKeyOf(page)]);

    expect(await tablet.pull(undefined)).toMatchObject({
      records: [passport],
      images: [],
    });
  });

  it('tells a device that it holds nothing of its own any more', async () => {
    await phone.push([passport]);

    cloud.empty();

    expect((await phone.pull(undefined)).holdsOurs).toBe(false);
  });

  it.each(['signedOut', 'full', 'unreachable'])(
    'names the trouble when iCloud is %s',
    async trouble => {
      cloud.state.connection = trouble;

      await expect(phone.push([passport])).rejects.toMatchObject({trouble});
    },
  );
});

describe('the iCloud store, while files are in transit', () => {
  const phoneFile = () => cloud.entries.get('records-phone.json');

  beforeEach(async () => {
    connect(createICloudContainer);
    await phone.push([passport]);
  });

  it('writes only the device’s own file', async () => {
    const before = phoneFile();

    await tablet.push([page]);

    expect([...cloud.entries.values()]).toEqual([
      before,
      expect.objectContaining({name: 'records-tablet.json'}),
    ]);
  });

  it('reports a file that is listed but not downloaded as pending', async () => {
    phoneFile().downloaded = false;

    expect(await tablet.pull(undefined)).toMatchObject({
      records: [],
      trouble: 'unreachable',
    });
  });

  it('reads that file at the next pull', async () => {
    phoneFile().downloaded = false;
    const {marker} = await tablet.pull(undefined);

    expect((await tablet.pull(marker)).records).toEqual([passport]);
  });

  it('never writes over its own file before it has read it', async () => {
    phoneFile().downloaded = false;

    await expect(phone.push([page])).rejects.toMatchObject({
      trouble: 'unreachable',
    });
  });

  it('gives a reinstalled device its own records back', async () => {
    expect((await phone.pull(undefined)).records).toEqual([passport]);
  });

  it('starts its own file afresh when it is damaged', async () => {
    phoneFile().content = '{"version":1,"rec';

    await phone.push([page]).catch(() => {});

    expect((await phone.pull('')).holdsOurs).toBe(false);
  });

  it('reports an upload that a full iCloud refused', async () => {
    Object.assign(phoneFile(), {uploaded: false, uploadError: 'full'});

    expect((await phone.pull('')).trouble).toBe('full');
  });
});
