import {v4 as uuid} from 'uuid';
import type {AttachmentFile} from '../../logbook/attachments/edits';
import {createFileNamer} from '../../logbook/fileName';
import type {SendSize} from '../../logbook/records/preferences';
import {MEGABYTE} from '../../logbook/records/size';
import type {Files} from '../../services/files';
import {makeWorkFolder, withWorkFolder} from '../folders';
import {selectProfile} from '../logbook';
import {combineIntoPdf} from '../pdfFiles';
import type {OnProgress, Thunk} from '../types';
import {createImageScaler} from './scaleImages';

export const SEND_MEGABYTES: Record<SendSize, number> = {
  email: 18,
  slowLink: 5,
};

// What a PDF adds around each page.
const BYTES_PER_PAGE = 2000;

/** A document, a contract's evidence or the CV. */
export interface CopySource {
  title: string;
  /** Whose it is, if not the user's. */
  person?: string;
  files: AttachmentFile[];
}

interface SizedCopy {
  title: string;
  bytes: number;
}

export interface PreparedCopies {
  /** The caller removes it. */
  folder: string;
  files: {name: string; path: string; bytes: number}[];
  /** What each source takes, the largest first. */
  sizes: SizedCopy[];
  /** The sources of which a file is missing on this device, or damaged. */
  incomplete: string[];
}

interface CopyOptions {
  size: SendSize;
  /** The title of one combined PDF. Without it each source is a PDF of its own. */
  combinedTitle?: string;
}

const isPdf = ({mime}: AttachmentFile): boolean => mime === 'application/pdf';

const totalBytes = async (
  files: Files,
  parts: AttachmentFile[],
): Promise<number> => {
  let bytes = 0;
  for (const {path} of parts) {
    bytes += (await files.exists(path)) ? await files.sizeOf(path) : 0;
  }
  return bytes;
};

/** The same sources with their images scaled into `folder`, less the files that cannot be read. */
const withScaledImages =
  (
    sources: CopySource[],
    size: SendSize,
    folder: string,
    onStep: () => void,
  ): Thunk<Promise<CopySource[]>> =>
  async (_dispatch, _getState, services) => {
    const {files, logger, pdfRenderer} = services;
    const all = sources.flatMap(source => source.files);
    const room =
      SEND_MEGABYTES[size] * MEGABYTE -
      all.length * BYTES_PER_PAGE -
      (await totalBytes(files, all.filter(isPdf)));
    const scale = createImageScaler(
      services,
      room,
      all.filter(file => !isPdf(file)).length,
    );

    const prepare = async (file: AttachmentFile): Promise<AttachmentFile[]> => {
      if (!(await files.exists(file.path))) {
        return [];
      }
      const path = `${folder}/${uuid()}.jpg`;
      try {
        if (isPdf(file)) {
          return (await pdfRenderer.pageCount(file.path)) > 0 ? [file] : [];
        }
        await scale(file.path, path);
        return [{path, mime: 'image/jpeg'}];
      } catch (error) {
        logger.error('send', error);
        return [];
      }
    };

    const scaled: CopySource[] = [];
    for (const source of sources) {
      const parts: AttachmentFile[] = [];
      for (const file of source.files) {
        parts.push(...(await prepare(file)));
        onStep();
      }
      scaled.push({...source, files: parts});
    }
    return scaled;
  };

/** Makes the PDFs to send, named by person and title. `onProgress` may throw to call it off. */
export const prepareCopies =
  (
    sources: CopySource[],
    {size, combinedTitle}: CopyOptions,
    onProgress: OnProgress,
  ): Thunk<Promise<PreparedCopies>> =>
  (dispatch, getState, services) =>
    withWorkFolder(services.files, async workFolder => {
      const {files} = services;
      // Each file is scaled, and then added.
      const steps = 2 * sources.flatMap(source => source.files).length;
      let done = 0;
      const onStep = (): void => onProgress(++done / steps);

      const scaled = await dispatch(
        withScaledImages(sources, size, workFolder, onStep),
      );
      const outputs: CopySource[] = combinedTitle
        ? [
            {
              title: combinedTitle,
              files: scaled.flatMap(source => source.files),
            },
          ]
        : scaled;
      const nameFor = createFileNamer('pdf');
      const names: string[] = [];
      for (const {title, person, files: parts} of outputs.filter(
        output => output.files.length > 0,
      )) {
        const name = nameFor(
          `${person ?? selectProfile(getState()).fullName} - ${title}`,
        );
        if (parts.length === 1 && isPdf(parts[0])) {
          // Unchanged, so that its signature holds.
          await files.copy(parts[0].path, `${workFolder}/${name}`);
          onStep();
        } else {
          await combineIntoPdf(
            services,
            parts,
            `${workFolder}/${name}`,
            onStep,
          );
        }
        names.push(name);
      }

      const prepared: PreparedCopies = {
        folder: await makeWorkFolder(files),
        files: [],
        sizes: [],
        incomplete: scaled
          .filter(
            (source, place) =>
              source.files.length < sources[place].files.length,
          )
          .map(({title}) => title),
      };
      for (const name of names) {
        const path = `${prepared.folder}/${name}`;
        await files.move(`${workFolder}/${name}`, path);
        prepared.files.push({name, path, bytes: await files.sizeOf(path)});
      }
      for (const {title, files: parts} of scaled) {
        prepared.sizes.push({title, bytes: await totalBytes(files, parts)});
      }
      prepared.sizes.sort((a, b) => b.bytes - a.bytes);
      return prepared;
    });
