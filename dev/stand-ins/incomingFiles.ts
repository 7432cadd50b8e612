import {v4 as uuid} from 'uuid';
import type {Files} from '../../services/files';
import type {IncomingFile, IncomingFiles} from '../../services/incomingFiles';

interface StandInIncomingFiles extends IncomingFiles {
  /** A batch that comes before the app has started is held for it. */
  send(batch: IncomingFile[]): void;
}

/** As on a phone, the copy has a name of its own and no extension. */
export const storeIncoming = async (
  files: Files,
  name: string,
  base64: string,
): Promise<Required<IncomingFile>> => {
  const folder = `${files.cacheFolder}/incoming`;
  const path = `${folder}/${uuid()}`;
  await files.makeFolder(folder);
  await files.writeBase64(path, base64);
  return {name, path};
};

export const createIncomingFiles = (): StandInIncomingFiles => {
  const held: IncomingFile[][] = [];
  let onBatch = (batch: IncomingFile[]): unknown => held.push(batch);
  return {
    send: batch => onBatch(batch),
    onReceived: listener => {
      onBatch = listener;
      held.splice(0).forEach(listener);
    },
  };
};
