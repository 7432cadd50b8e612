import type {IncomingFile} from '../../services/incomingFiles';
import {files} from '../files';
import {fileNameOf} from '../fileUri';
import {receiveFile} from './folder';

// Where iOS leaves its copy of a file that is opened in the app.
const INBOX = `${files.appFolder}/Inbox`;

const moveOrRemove = async (from: string, to: string): Promise<void> => {
  try {
    await files.move(from, to);
  } catch (error) {
    await files.remove(from);
    throw error;
  }
};

const takeFiles = async (paths: string[]): Promise<IncomingFile[]> => {
  const taken: IncomingFile[] = [];
  for (const path of paths) {
    // An earlier batch may have found the file before its URL came.
    if (await files.exists(path)) {
      taken.push(
        await receiveFile(fileNameOf(path), to => moveOrRemove(path, to)),
      );
    }
  }
  return taken;
};

const inboxPaths = async (): Promise<string[]> => {
  const names = (await files.exists(INBOX)) ? await files.list(INBOX) : [];
  return names.sort().map(name => `${INBOX}/${name}`);
};

/** Takes the files that iOS has announced, and any others in the Inbox. */
export const takeInboxFiles = async (
  announcedPaths: string[],
): Promise<IncomingFile[]> => {
  const announced = await takeFiles(announcedPaths);
  const others = await takeFiles(await inboxPaths());
  return [...announced, ...others];
};
