import {createBilling} from '../dev/stand-ins/billing';
import {createCalendar} from '../dev/stand-ins/calendar';
import {createClock} from '../dev/stand-ins/clock';
import {createCloud} from '../dev/stand-ins/cloud';
import {createFiles} from '../dev/stand-ins/files';
import {
  createIncomingFiles,
  storeIncoming,
} from '../dev/stand-ins/incomingFiles';
import {createKeyValueStore} from '../dev/stand-ins/keyValueStore';
import {createNotifier} from '../dev/stand-ins/notifier';
import {createSystem} from '../dev/stand-ins/system';
import {errorSummary} from '../logbook/errorSummary';
import {live} from '../logbook/records/stamps';
import {deviceSlice} from '../store/device';
import {withVersion} from '../store/persistence/storedState';
import {
  aJpeg,
  createPdfMaker,
  createPdfRenderer,
  createResizer,
  textInJpeg,
} from './files';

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

const createLogger = () => {
  const lines = [];
  return {
    lines,
    error: (source, error) => {
      lines.push(`[${source}] ${errorSummary(error)}`);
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

/** Hands files, as bytes by their names, to the app the way the phone does. */
export const incoming = (files, bytesByName) =>
  Promise.all(
    Object.entries(bytesByName).map(([name, bytes]) =>
      storeIncoming(files, name, btoa(bytes)),
    ),
  );

/** `file` is the bytes of the one file that was saved last and is picked next. `folder` is what picking many gives. */
const createFilePicker = files => {
  const state = {file: undefined, folder: {}, cancels: false};
  return {
    state,
    pickMany: () => incoming(files, state.folder),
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
    share: async (paths, mime) => {
      for (const path of paths) {
        shared.push({
          name: path.split('/').at(-1),
          mime,
          bytes: atob(await files.readBase64(path)),
        });
      }
    },
  };
};

const createImages = files => {
  const {contents} = files;
  const state = {camera: 'granted', cancelsCrop: false, library: []};
  const store = (path, bytes) => {
    contents.set(path, bytes);
    return path;
  };
  return {
    state,
    takePhoto: async () => store('/cache/photo.jpg', 'photo'),
    requestCamera: async () => state.camera,
    isCameraGranted: () => state.camera === 'granted',
    resize: createResizer(files),
    pickManyFromLibrary: async () =>
      state.library.map((bytes, index) =>
        store(`/cache/picked ${index}`, bytes),
      ),
    pickFromLibrary: async () => store('/cache/picked.jpg', 'library picture'),
    crop: async path =>
      state.cancelsCrop
        ? undefined
        : {
            path: store(
              '/cache/cropped.jpg',
              aJpeg() + `\0cropped ${contents.get(path)}`,
            ),
            width: 1800,
            height: 2400,
          },
    cleanUp: async () => contents.delete('/cache/picked.jpg'),
  };
};

/** Reads the text that an image carries, or else `lines`. */
const createTextRecogniser = ({contents}) => {
  const state = {lines: []};
  return {
    state,
    recognise: async path => {
      const carried = textInJpeg(contents.get(path));
      return (carried ? carried.split('\n') : state.lines).map(text => ({
        text,
      }));
    },
  };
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
