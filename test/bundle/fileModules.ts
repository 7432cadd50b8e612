import {createHash, randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {aJpeg, aPdf, pagesInPdf, textInJpeg} from '../files';
import {eventEmitter} from './coreModules';

const read = path => fs.readFileSync(path, 'latin1');
const write = (path, bytes) => fs.writeFileSync(path, bytes, 'latin1');

const writeJpeg = (path, text, maxPixels) => {
  write(path, aJpeg(text));
  return {width: maxPixels * 0.75, height: maxPixels};
};

const linesInJpeg = async path =>
  textInJpeg(read(path))
    .split('\n')
    .map((text, row) => ({
      text,
      frame: {left: 0, top: row * 40, width: 600, height: 30},
    }));

/** The native modules that read or write files, which are real ones in a temporary folder. */
export const fileModules = phone => ({
  DittyboxImaging: {
    pageCount: async path => (await pagesInPdf(read(path))).length,
    renderPage: async (path, index, maxPixels, _quality, toPath) =>
      writeJpeg(toPath, (await pagesInPdf(read(path)))[index], maxPixels),
    resize: async (path, maxPixels, _quality, toPath) =>
      writeJpeg(toPath, textInJpeg(read(path)), maxPixels),
  },
  DittyboxIncomingFilesAndroid: {
    takeFiles: async folder => {
      const taken = [];
      for (const sentPath of phone.sentPaths.splice(0)) {
        const path = `${folder}/${randomUUID()}`;
        fs.cpSync(sentPath, path);
        taken.push({name: basename(sentPath), path});
      }
      return taken;
    },
  },
  DittyboxVision: {recognise: linesInJpeg},
  HtmlToPdf: {
    convert: async ({html}) => {
      const filePath = `${phone.cacheFolder}/${randomUUID()}.pdf`;
      write(filePath, await aPdf([html]));
      return {filePath};
    },
  },
  RNCImageCropPicker: {clean: async () => {}},
  RNDocumentPicker: {
    pick: async () => [
      {
        name: basename(phone.pickedPath),
        uri: pathToFileURL(phone.pickedPath).href,
      },
    ],
    keepLocalCopy: async ({files: [{uri, fileName}]}) => {
      const path = `${fs.mkdtempSync(`${phone.cacheFolder}/`)}/${fileName}`;
      fs.copyFileSync(fileURLToPath(uri), path);
      return [{status: 'success', localUri: pathToFileURL(path).href}];
    },
  },
  RNFSManager: {
    ...eventEmitter,
    RNFSDocumentDirectoryPath: phone.appFolder,
    RNFSCachesDirectoryPath: phone.cacheFolder,
    RNFSExternalDirectoryPath: `${phone.folder}/external/files`,
    RNFSExternalCachesDirectoryPath: `${phone.folder}/external/cache`,
    exists: async path => fs.existsSync(path),
    stat: async path => fs.statSync(path),
    hash: async (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    readDir: async path => fs.readdirSync(path).map(name => ({name})),
    mkdir: async path => fs.mkdirSync(path, {recursive: true}),
    readFile: async path => fs.readFileSync(path, 'base64'),
    read: async (path, length, start) =>
      btoa(read(path).slice(start, start + length)),
    writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
    appendFile: async (path, base64) =>
      fs.appendFileSync(path, base64, 'base64'),
    copyFile: async (from, to) => fs.copyFileSync(from, to),
    moveFile: async (from, to) => fs.renameSync(from, to),
    unlink: async path => fs.rmSync(path, {recursive: true}),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    open: async ({url, urls = [url], type}) => {
      const paths = urls.map(address => fileURLToPath(address));
      phone.shared = paths.map(path => ({
        name: basename(path),
        type,
        bytes: read(path),
      }));
      return {success: true};
    },
  },
  TextRecognition: {
    recognize: async uri => ({
      blocks: [{lines: await linesInJpeg(fileURLToPath(uri))}],
    }),
  },
});
