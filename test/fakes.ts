import {createBilling} from '../dev/stand-ins/billing';
import {createCalendar} from '../dev/stand-ins/calendar';
import {createClock} from '../dev/stand-ins/clock';
import {createCloud} from '../dev/stand-ins/cloud';
import {createFiles} from '../dev/stand-ins/files';
import {createKeyValueStore} from '../dev/stand-ins/keyValueStore';
import {createNotifier} from '../dev/stand-ins/notifier';
import {createPdfMaker} from '../dev/stand-ins/pdfMaker';
import {createSystem} from '../dev/stand-ins/system';
import {live} from '../logbook/records/stamps';
import {deviceSlice} from '../store/device';
import {withVersion} from '../store/persistence/storedState';

const NOW = '2027-01-07T12:00:00.000Z';

const createDialogs = () => {
  const state = {answer: true, shown: []};
  return {
    state,
    tell: async notice => state.shown.push(notice),
    ask: async question => {
      state.shown.push(question);
      return state.answer;
    },
  };
};

const createAuthenticator = () => {
  const state = {answer: 'passed', prompts: 0, hiddenFromSwitcher: false};
  return {
    state,
    authenticate: async () => {
      state.prompts += 1;
      return state.answer;
    },
    hideFromSwitcher: hidden => (state.hiddenFromSwitcher = hidden),
  };
};

/** `file` is the bytes of the one file outside the app: saved last, picked next. */
const createFilePicker = files => {
  const state = {file: undefined, cancels: false};
  return {
    state,
    pickInto: async path => {
      if (!state.cancels) {
        await files.writeBase64(path, btoa(state.file));
      }
      return !state.cancels;
    },
    saveCopy: async path => {
      if (!state.cancels) {
        state.file = files.contents.get(path);
      }
      return !state.cancels;
    },
  };
};

const createSharer = files => {
  const shared = [];
  return {
    shared,
    share: async (path, mime) =>
      shared.push({
        name: path.split('/').at(-1),
        mime,
        bytes: atob(await files.readBase64(path)),
      }),
  };
};

const createImages = ({contents}) => {
  const state = {camera: 'granted', cancelsCrop: false};
  const store = (path, bytes) => {
    contents.set(path, bytes);
    return path;
  };
  return {
    state,
    takePhoto: async () => store('/cache/photo.jpg', 'photo'),
    requestCamera: async () => state.camera,
    pickFromLibrary: async () => store('/cache/picked.jpg', 'library picture'),
    crop: async path =>
      state.cancelsCrop
        ? undefined
        : {
            path: store('/cache/cropped.jpg', `cropped ${contents.get(path)}`),
            width: 1800,
            height: 2400,
          },
    cleanUp: async () => contents.delete('/cache/picked.jpg'),
  };
};

const createTextRecogniser = () => {
  const state = {lines: []};
  return {state, recognise: async () => state.lines.map(text => ({text}))};
};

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
    keyValueStore: createKeyValueStore(),
    notifier: createNotifier(),
    pdfMaker: createPdfMaker(files),
    images: createImages(files),
    sharer: createSharer(files),
    syncStore:
      platform === 'ios'
        ? cloud.storeFor(`device ${++deviceCount}`, files)
        : undefined,
    system: createSystem(platform, languages),
    textRecogniser: createTextRecogniser(),
  };

  const {values} = fakes.keyValueStore.state;
  if (logbook) {
    values.logbook = JSON.stringify(withVersion(logbook));
    live(logbook.scans).forEach(scan =>
      files.contents.set(`/app/${scan.filePath}`, imageOf(scan)),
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

/** Bytes that differ from scan to scan and are no valid text. */
export const imageOf = scan => `\xff\xd8\xff\x00"\\${scan.id}\xfe\xff`;

export const storedLogbook = fakes =>
  JSON.parse(fakes.keyValueStore.state.values.logbook);

export const filePaths = fakes => [...fakes.files.contents.keys()];

/** A promise that the test settles by hand, to hold a fake in mid-call. */
export const held = () => {
  let release;
  const promise = new Promise(resolve => (release = resolve));
  return {promise, release};
};
