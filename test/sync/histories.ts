import fc from 'fast-check';
import {createCloud} from '../../dev/stand-ins/cloud';
import {addContract, deleteContract} from '../../store/contracts';
import {selectDevice, syncToggled} from '../../store/device';
import {
  addDocument,
  deleteDocument,
  setReminderDays,
} from '../../store/documents';
import {selectContracts, selectDocuments} from '../../store/logbook';
import {changeProfile} from '../../store/profile';
import {exportFrom, importFile} from '../backups';
import {aContract, aDocument, anAttachment, aRule, times} from '../builders';
import {DAY} from '../openStore';
import {addPage, openDevice, retitle, visit} from './devices';

const withOneOf = (selector, act) => step => {
  const records = step.device.select(selector);
  return records.length > 0 && act(records[step.number % records.length], step);
};

/** What the user does. `text` is different at each step. */
export const EDITS = {
  addDocument: ({device, text}) =>
    device.run(addDocument(aDocument({title: text}), [])),
  editDocument: withOneOf(selectDocuments, (document, {device, text}) =>
    retitle(device, document, text),
  ),
  addPage: withOneOf(selectDocuments, (document, {device, text}) =>
    addPage(device, document, text),
  ),
  deleteDocument: withOneOf(selectDocuments, ({id}, {device}) =>
    device.run(deleteDocument(id)),
  ),
  setRules: withOneOf(selectDocuments, ({id}, {device, number}) =>
    device.run(setReminderDays(id, [number % 3])),
  ),
  addContract: ({device, text}) =>
    device.run(addContract(aContract({vesselName: text}), [])),
  deleteContract: withOneOf(selectContracts, (contract, {device}) =>
    device.run(deleteContract(contract)),
  ),
  editProfile: ({device, number, text}) =>
    device.run(changeProfile({[['email', 'phone', 'rank'][number % 3]]: text})),
  exportBackup: async ({device, backups}) =>
    backups.push(await exportFrom(device)),
  replaceAll: ({device, backups, number}) =>
    importFile(device, backups[number % backups.length], 'replace'),
};

/** What happens around the user. */
export const CIRCUMSTANCES = {
  goToSea: ({cloud, name}) => cloud.state.atSea.push(name),
  comeAshore: ({cloud, name}) =>
    (cloud.state.atSea = cloud.state.atSea.filter(each => each !== name)),
  changeConnection: ({cloud, number}) =>
    (cloud.state.connection = ['signedOut', 'full'][number % 5] ?? 'online'),
  emptyICloud: ({cloud, number}) =>
    number % 3 === 0 && (cloud.state.accounts = {}),
  turnSyncOn: ({device}) =>
    device.select(selectDevice).syncEnabled || device.run(syncToggled(true)),
  openApp: ({device}) => visit(device),
  letDaysPass: async ({devices, number}) => {
    for (const device of devices) {
      await device.stayAway(number * DAY);
    }
  },
};

export const anyHistoryOf = events =>
  fc.array(
    fc.record({
      event: fc.noBias(fc.constantFrom(...Object.keys(events))),
      name: fc.constantFrom('phone', 'tablet'),
      number: fc.nat(40),
    }),
    {minLength: 15, maxLength: 40},
  );

/** Plays a history on two synced devices, and gives them once both are online and at rest. */
export const play = async (history, runStep) => {
  const cloud = createCloud();
  const documents = times(3, () => aDocument());
  const phone = await openDevice(cloud, 'phone', {
    documents,
    reminderRules: documents.map(({id}) => aRule({documentId: id})),
    attachments: documents.map(({id}) => anAttachment({documentId: id})),
  });
  const tablet = await openDevice(cloud, 'tablet');
  const devices = [phone, tablet];
  await visit(tablet, phone);
  const backups = [await exportFrom(phone)];

  for (const [index, step] of history.entries()) {
    const device = {phone, tablet}[step.name];
    await runStep({
      ...step,
      device,
      devices,
      cloud,
      backups,
      text: `Step ${index}`,
    });
  }

  Object.assign(cloud.state, {connection: 'online', atSea: []});
  for (const device of [...devices, ...devices, ...devices]) {
    await CIRCUMSTANCES.turnSyncOn({device});
    await visit(device);
  }
  await visit(phone);
  return devices;
};
