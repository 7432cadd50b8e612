import {fromByteArray, toByteArray} from '../../logbook/byteArrays';
import type {FilePicker} from '../../services/filePicker';
import type {Files} from '../../services/files';
import {PAGE_MARGIN_POINTS} from '../../services/pdfMaker';
import type {Sharer} from '../../services/sharer';
import {storeIncoming} from '../stand-ins/incomingFiles';

export const chooseFiles = (
  options: {accept?: string; multiple?: boolean} = {},
): Promise<File[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });

export const base64Of = async (file: File): Promise<string> =>
  fromByteArray(new Uint8Array(await file.arrayBuffer()));

const download = async (files: Files, path: string): Promise<void> => {
  const href = URL.createObjectURL(
    new Blob([toByteArray(await files.readBase64(path))]),
  );
  Object.assign(document.createElement('a'), {
    href,
    download: path.split('/').at(-1),
  }).click();
  // A browser drops downloads that follow one another too quickly.
  await new Promise(resolve => setTimeout(resolve, 120));
};

const openPrintDialog = (html: string): void => {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Print',
    hidden: true,
    srcdoc: html.replace(
      '</head>',
      `<style>@page{size:A4;margin:${PAGE_MARGIN_POINTS}pt}</style></head>`,
    ),
  });
  frame.onload = () => frame.contentWindow?.print();
  document.querySelector('iframe[title=Print]')?.remove();
  document.body.append(frame);
};

export const createFilePicker = (files: Files): FilePicker => ({
  pickInto: async path => {
    const [file] = await chooseFiles();
    if (file) {
      await files.writeBase64(path, await base64Of(file));
    }
    return file !== undefined;
  },
  pickMany: async () =>
    Promise.all(
      (await chooseFiles({multiple: true})).map(async file =>
        storeIncoming(files, file.name, await base64Of(file)),
      ),
    ),
  saveCopy: path => download(files, path).then(() => true),
});

/** Sharing is downloading. The CV opens the print dialog instead, which gives a PDF with real text. */
export const createSharer = (
  files: Files,
  htmlOf: (base64: string) => string | undefined,
): Sharer => ({
  share: async paths => {
    const html = paths.length === 1 && htmlOf(await files.readBase64(paths[0]));
    if (html) {
      return openPrintDialog(html);
    }
    for (const path of paths) {
      await download(files, path);
    }
  },
});
