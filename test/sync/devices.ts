import {createFiles} from '../../dev/stand-ins/files';
import {editDocument} from '../../store/documents';
import {selectAttachments, selectDocuments} from '../../store/logbook';
import {aDocument, aLogbook, anAttachment, aRule} from '../builders';
import {aJpeg} from '../files';
import {openStore} from '../openStore';

export const openDevice = (cloud, name, records = {}) =>
  openStore({
    cloud,
    name,
    logbook: aLogbook(records),
    device: {syncEnabled: true},
    pro: 'active',
  });

/** Opens the app on each device in turn, until records and then their files have come down. */
export const visit = async (...devices) => {
  for (const device of devices.flatMap(each => [each, each, each])) {
    await device.stayAway();
  }
};

export const whileCloudIs = async (connection, cloud, work) => {
  const before = cloud.state.connection;
  cloud.state.connection = connection;
  await work();
  cloud.state.connection = before;
};

export const offline = (cloud, work) => whileCloudIs('offline', cloud, work);

const NO_ATTACHMENTS = {drafts: [], removedAttachmentIds: []};

export const retitle = (device, document, title) =>
  device.run(editDocument(document, {title}, NO_ATTACHMENTS));

export const addPage = (device, document, text) => {
  device.files.contents.set('/cache/draft.jpg', aJpeg(text));
  const draft = {
    folder: '/cache',
    path: '/cache/draft.jpg',
    mime: 'image/jpeg',
    pages: [[]],
  };
  return device.run(
    editDocument(document, {}, {...NO_ATTACHMENTS, drafts: [draft]}),
  );
};

/** Puts this text in place of a device's record file. */
export const writeRecordsOf = (device, cloud, text) =>
  cloud
    .moduleFor(device, createFiles())
    .writeText(`records-${device}.json`, text);

export const contentsOfCloud = async cloud => {
  const container = cloud.moduleFor('onlooker', createFiles());
  const files = await container.list();
  return (
    await Promise.all(
      files.map(async ({name}) => name + (await container.readText(name))),
    )
  ).join();
};

export const titlesOn = device =>
  device.select(selectDocuments).map(({title}) => title);

export const passport = aDocument({
  title: 'Passport',
  number: 'ZS0000177',
  expiryDate: '2030-01-01',
});
export const page = anAttachment({documentId: passport.id});

export const imagesOn = device =>
  device
    .select(selectAttachments)
    .map(attachment =>
      device.files.contents.get(`/app/${attachment.filePath}`),
    );

/** A phone and a tablet that both hold the passport, its page and one rule. */
export const openSyncedPair = async cloud => {
  const phone = await openDevice(cloud, 'phone', {
    documents: [passport],
    attachments: [page],
    reminderRules: [aRule({documentId: passport.id})],
  });
  const tablet = await openDevice(cloud, 'tablet');
  await visit(phone, tablet, phone);
  return [phone, tablet];
};
