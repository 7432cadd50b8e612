import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type {FilePicker} from '../services/filePicker';
import {codeOf} from './errorCode';
import {files} from './files';
import {fromFileUri, toFileUri} from './fileUri';

const unlessCancelled = async (work: Promise<void>): Promise<boolean> => {
  try {
    await work;
    return true;
  } catch (error) {
    if (codeOf(error) === errorCodes.OPERATION_CANCELED) {
      return false;
    }
    throw error;
  }
};

const pickInto = async (path: string): Promise<void> => {
  // Android may take JSON for a generic binary and grey it out.
  const [{uri}] = await pick({type: types.allFiles});
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const copyPath = fromFileUri(copy.localUri);
  try {
    await files.remove(path);
    await files.move(copyPath, path);
  } finally {
    // The library makes a new folder for each copy.
    await files.remove(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
};

const saveCopy = async (path: string, mime: string): Promise<void> => {
  const [{error}] = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName: path.slice(path.lastIndexOf('/') + 1),
    mimeType: mime,
    copy: true,
  });
  if (error) {
    throw new Error(error);
  }
};

export const filePicker: FilePicker = {
  pickInto: (path: string): Promise<boolean> => unlessCancelled(pickInto(path)),
  saveCopy: (path: string, mime: string): Promise<boolean> =>
    unlessCancelled(saveCopy(path, mime)),
};
