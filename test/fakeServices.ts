import {storeIncoming} from '../dev/stand-ins/incomingFiles';
import {errorSummary} from '../logbook/errorSummary';
import {aJpeg, createResizer, textInJpeg} from './files';

export const createDialogs = () => {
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

export const createLogger = () => {
  const lines = [];
  return {
    lines,
    error: (source, error) => {
      lines.push(`[${source}] ${errorSummary(error)}`);
    },
  };
};

export const createAuthenticator = () => {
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
export const createFilePicker = files => {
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

export const createSharer = files => {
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

export const createImages = files => {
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
export const createTextRecogniser = ({contents}) => {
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
