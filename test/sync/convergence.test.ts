import fc from 'fast-check';
import {RECORD_KINDS} from '../../logbook/records/logbook';
import {addContract, deleteContract} from '../../store/contracts';
import {
  addDocument,
  deleteDocument,
  setReminderDays,
} from '../../store/documents';
import {selectContracts, selectDocuments} from '../../store/logbook';
import {aContract, aDocument, anAttachment, times} from '../builders';
import {storedLogbook} from '../fakes';
import {DAY} from '../openStore';
import {SEEDED} from '../properties';
import {openDevice, retitle, visit} from './devices';

const withOneOf = (records, number, act) =>
  records.length > 0 && act(records[number % records.length]);

const EVENTS = {
  addDocument: ({device, number}) =>
    device.run(addDocument(aDocument({title: `New ${number}`}), [])),
  editDocument: ({device, number}) =>
    withOneOf(device.select(selectDocuments), number, document =>
      retitle(device, document, `Edit ${number}`),
    ),
  deleteDocument: ({device, number}) =>
    withOneOf(device.select(selectDocuments), number, ({id}) =>
      device.run(deleteDocument(id)),
    ),
  setRules: ({device, number}) =>
    withOneOf(device.select(selectDocuments), number, ({id}) =>
      device.run(setReminderDays(id, [number % 3])),
    ),
  addContract: ({device}) => device.run(addContract(aContract())),
  deleteContract: ({device, number}) =>
    withOneOf(device.select(selectContracts), number, contract =>
      device.run(deleteContract(contract)),
    ),
  editProfile: ({device, number}) =>
    device.run(saveProfileDetails({phone: String(number)})),
  loseSignal: ({cloud}) => (cloud.state.connection = 'unreachable'),
  findSignal: ({cloud}) => (cloud.state.connection = 'online'),
  emptyICloud: ({cloud}) => cloud.empty(),
  stayAway: ({device, number}) => device.stayAway(number * DAY),
  setClockBack: ({device, number}) => device.stayAway(-number * DAY),
};

const anyHistory = fc.array(
  fc.record({
    event: fc.constantFrom(...Object.keys(EVENTS)),
    on: fc.nat(1),
    number: fc.nat(60),
  }),
  {minLength: 10, maxLength: 40},
);

const contentsOn = device => {
  const logbook = storedLogbook(device);
  return [
    logbook.profile,
    ...RECORD_KINDS.map(name =>
      Object.fromEntries(logbook[name].map(record => [record.id, record])),
    ),
  ];
};

it.each(BOTH_STORES)(
  'ends any history with both devices equal on %s',
  async (_name, createCloud) => {
    const property = fc.asyncProperty(anyHistory, async history => {
      const cloud = createCloud();
      const documents = times(3, () => aDocument());
      const phone = await openDevice(cloud, {
        documents,
        attachments: documents.map(({id}) => anAttachment({documentId: id})),
      });
      const tablet = await openDevice(cloud);

      for (const {event, on, number} of history) {
        await EVENTS[event]({device: [phone, tablet][on], cloud, number});
      }
      cloud.state.connection = 'online';
      await visit(...times(4, () => [phone, tablet]).flat());

      expect(contentsOn(phone)).toEqual(contentsOn(tablet));
    });

    await fc.assert(property, {...SEEDED, numRuns: 40});
  },
);
