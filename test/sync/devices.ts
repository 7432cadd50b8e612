import {editDocument} from '../../store/documents';
import {selectAttachments, selectDocuments} from '../../store/logbook';
import {aDocument, aLogbook, anAttachment, aRule} from '../builders';
import {openStore} from '../openStore';

export const openDevice = (cloud, records = {}) =>
  openStore({
    cloud,
    logbook: aLogbook(records),
    device: {syncEnabled: true},
    pro: 'active',
  });

/** Opens the app on each device in turn, which makes it sync. */
export const visit = async (...devices) => {
  for (const device of devices) {
    await device.stayAway();
  }
};

export const offline = async (cloud, work) => {
  cloud.state.connection = 'unreachable';
  await work();
  cloud.state.connection = 'online';
};

export const retitle = (device, document, title) =>
  device.run(editDocument(document, {title}, [], []));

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
    .map(scan => device.files.contents.get(`/app/${scan.filePath}`));

/** A phone and a tablet that both hold the passport, its page and one rule. */
export const openSyncedPair = async cloud => {
  const phone = await openDevice(cloud, {
    documents: [passport],
    scans: [page],
    reminderRules: [aRule({documentId: passport.id})],
  });
  const tablet = await openDevice(cloud);
  await visit(phone, tablet);
  return [phone, tablet];
};
