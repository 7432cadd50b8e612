import {createBilling} from '../dev/stand-ins/billing';
import {createCalendar} from '../dev/stand-ins/calendar';
import {createClock} from '../dev/stand-ins/clock';
import {createCloud} from '../dev/stand-ins/cloud';
import {createFiles} from '../dev/stand-ins/files';
import {createIncomingFiles} from '../dev/stand-ins/incomingFiles';
import {createKeyValueStore} from '../dev/stand-ins/keyValueStore';
import {createNotifier} from '../dev/stand-ins/notifier';
import {createSystem} from '../dev/stand-ins/system';
import {live} from '../logbook/records/stamps';
import {deviceSlice} from '../store/device';
import {withVersion} from '../store/persistence/storedState';
import {
  createAuthenticator,
  createDialogs,
  createFilePicker,
  createImages,
  createLogger,
  createSharer,
  createTextRecogniser,
} from './fakeServices';
import {aJpeg, createPdfMaker, createPdfRenderer} from './files';

const NOW = '2027-01-07T12:00:00.000Z';

let deviceCount = 0;

/** A device's services, with `logbook` and its images already stored if given. */
export const createFakes = ({
  logbook,
  device,
  pro = 'none',
  platform = 'ios',
  languages = ['en'],
  now = NOW,
  cloud = createCloud(),
  name = `device ${++deviceCount}`,
} = {}) => {
  const files = createFiles();
  const clock = createClock(() => Date.parse(now));
  const fakes = {
    authenticator: createAuthenticator(),
    billing: createBilling(clock),
    calendar: createCalendar(),
    clock,
    dialogs: createDialogs(),
    filePicker: createFilePicker(files),
    files,
    incomingFiles: createIncomingFiles(),
    keyValueStore: createKeyValueStore(),
    logger: createLogger(),
    notifier: createNotifier(clock),
    pdfMaker: createPdfMaker(files),
    pdfRenderer: createPdfRenderer(files),
    images: createImages(files),
    sharer: createSharer(files),
    syncStore: platform === 'ios' ? cloud.storeFor(name, files) : undefined,
    system: createSystem(platform, languages),
    textRecogniser: createTextRecogniser(files),
  };

  const {values} = fakes.keyValueStore.state;
  if (logbook) {
    values.logbook = JSON.stringify(withVersion(logbook));
    live(logbook.attachments).forEach(attachment =>
      files.contents.set(`/app/${attachment.filePath}`, imageOf(attachment)),
    );
    fakes.notifier.state.permission = 'granted';
  }
  if (device) {
    values.device = JSON.stringify(
      withVersion({...deviceSlice.getInitialState(), ...device}),
    );
  }
  fakes.billing.state.account = pro;
  return fakes;
};

/** Bytes that differ from one attachment to the next. */
export const imageOf = attachment => aJpeg(attachment.id);

export const storedLogbook = fakes =>
  JSON.parse(fakes.keyValueStore.state.values.logbook);

export const filePaths = fakes => [...fakes.files.contents.keys()];

/** A promise that the test settles by hand, to hold a fake in mid-call. */
export const held = () => {
  let release;
  const promise = new Promise(resolve => (release = resolve));
  return {promise, release};
};

/** The bytes of every stored attachment. */
export const storedFiles = fakes =>
  storedLogbook(fakes).attachments.map(({filePath}) =>
    fakes.files.contents.get(`/app/${filePath}`),
  );
