import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {codeOf} from '../logbook/errorSummary';
import type {FilePicker} from '../services/filePicker';
import type {IncomingFile} from '../services/incomingFiles';
import {files} from './files';
import {fileNameOf, fromFileUri, toFileUri} from './fileUri';
import {receiveFile} from './incoming/folder';

const unlessCancelled = async <T>(
  work: Promise<T>,
  whenCancelled: T,
): Promise<T> => {
  try {
    return await work;
  } catch (error) {
    if (codeOf(error) === errorCodes.OPERATION_CANCELED) {
      return whenCancelled;
    }
    throw error;
  }
};

const copyPicked = async (uri: string, path: string): Promise<void> => {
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

const pickInto = async (path: string): Promise<boolean> => {
  // Android may take JSON for a generic binary and grey it out.
  const [{uri}] = await pick({type: types.allFiles});
  await copyPicked(uri, path);
  return true;
};

const pickMany = async (): Promise<IncomingFile[]> => {
  const picked = await pick({type: types.allFiles, allowMultiSelection: true});
  const received: IncomingFile[] = [];
  for (const {name, uri} of picked) {
    received.push(await receiveFile(name ?? '', path => copyPicked(uri, path)));
  }
  return received;
};

const saveCopy = async (path: string, mime: string): Promise<boolean> => {
  const [{error}] = await saveDocuments({
    sourceUris: [toFileUri(path)],
    fileName: fileNameOf(path),
    mimeType: mime,
    copy: true,
  });
  if (error) {
    throw new Error(error);
  }
  return true;
};

export const filePicker: FilePicker = {
  pickInto: (path: string): Promise<boolean> =>
    unlessCancelled(pickInto(path), false),
  pickMany: (): Promise<IncomingFile[]> => unlessCancelled(pickMany(), []),
  saveCopy: (path: string, mime: string): Promise<boolean> =>
    unlessCancelled(saveCopy(path, mime), false),
};
