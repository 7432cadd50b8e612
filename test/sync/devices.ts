import {editDocument} from '../../store/documents';
import {selectDocuments} from '../../store/logbook';
import {aLogbook} from '../builders';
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
