import type {FilePicker} from '../../services/filePicker';
import type {Files} from '../../services/files';
import type {Sharer} from '../../services/sharer';

export const chooseFile = (accept: string = ''): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

const base64Of = (file: File): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

const download = async (
  files: Files,
  path: string,
  suffix: string = '',
): Promise<void> => {
  const bytes = Uint8Array.from(atob(await files.readBase64(path)), byte =>
    byte.charCodeAt(0),
  );
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), {
    href,
    download: path.split('/').at(-1) + suffix,
  }).click();
};

export const createFilePicker = (files: Files): FilePicker => ({
  pickInto: async path => {
    const file = await chooseFile();
    if (file) {
      await files.writeBase64(path, await base64Of(file));
    }
    return file !== undefined;
  },
  saveCopy: path => download(files, path).then(() => true),
});

/** Sharing is downloading. The stand-in's PDF is HTML, and is named as such. */
export const createSharer = (files: Files): Sharer => ({
  share: (path, mime) =>
    download(files, path, mime === 'application/pdf' ? '.html' : ''),
});
