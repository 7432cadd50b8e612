import type {Services} from '../../services/services';
import type {System} from '../../services/system';
import {createBilling} from '../stand-ins/billing';
import {createCalendar} from '../stand-ins/calendar';
import {createClock} from '../stand-ins/clock';
import {createCloud} from '../stand-ins/cloud';
import {createFiles} from '../stand-ins/files';
import {createIncomingFiles} from '../stand-ins/incomingFiles';
import {createKeyValueStore} from '../stand-ins/keyValueStore';
import {createNotifier} from '../stand-ins/notifier';
import {createSystem} from '../stand-ins/system';
import {createImages} from './images';
import {createPdfMaker} from './pdfMaker';
import {createPdfRenderer} from './pdfRenderer';
import {persist, PersistedFiles} from './persistence';
import {authenticator, dialogs} from './prompts';
import {createTextRecogniser} from './textRecogniser';
import {createFilePicker, createSharer} from './transfers';

interface Hardware {
  platform: System['platform'];
  size: 'phone' | 'small' | 'tablet';
  textScale: '1' | '2' | '3.57';
}

export const hardware = persist<{state: Hardware}>('hardware', {
  state: {platform: 'ios', size: 'phone', textScale: '1'},
}).state;

export const persistedFiles = new PersistedFiles();

export const cloud = persist('iCloud', createCloud(persistedFiles));

const files = createFiles(persistedFiles);
const clock = persist('clock', createClock(Date.now));

const pdfMaker = createPdfMaker(files);

export const standIns = {
  authenticator,
  billing: persist('billing', createBilling(clock)),
  calendar: persist('calendar', createCalendar()),
  clock,
  dialogs,
  filePicker: createFilePicker(files),
  files,
  incomingFiles: createIncomingFiles(),
  keyValueStore: persist('storage', createKeyValueStore()),
  logger: {error: console.error},
  notifier: persist('notifier', createNotifier(clock)),
  pdfMaker,
  pdfRenderer: createPdfRenderer(files),
  images: persist('images', createImages(files)),
  sharer: createSharer(files, pdfMaker.htmlOf),
  syncStore:
    hardware.platform === 'ios' ? cloud.storeFor('preview', files) : undefined,
  system: createSystem(
    hardware.platform,
    navigator.languages.map(tag => tag.slice(0, 2)),
  ),
  textRecogniser: createTextRecogniser(files),
} satisfies Services;
