import type {Services} from '../../services/services';
import type {System} from '../../services/system';
import {createBilling} from '../stand-ins/billing';
import {createCalendar} from '../stand-ins/calendar';
import {createClock} from '../stand-ins/clock';
import {createCloud} from '../stand-ins/cloud';
import {createFiles} from '../stand-ins/files';
import {createKeyValueStore} from '../stand-ins/keyValueStore';
import {createNotifier} from '../stand-ins/notifier';
import {createPdfMaker} from '../stand-ins/pdfMaker';
import {createSystem} from '../stand-ins/system';
import {createImages} from './images';
import {persist, PersistedFiles} from './persistence';
import {authenticator, dialogs} from './prompts';
import {createTextRecogniser} from './textRecogniser';
import {createFilePicker, createSharer} from './transfers';

interface Hardware {
  platform: System['platform'];
  size: 'phone' | 'small' | 'tablet';
}

export const hardware = persist<{state: Hardware}>('hardware', {
  state: {platform: 'ios', size: 'phone'},
}).state;

export const cloud = persist('cloud', createCloud());

export const persistedFiles = new PersistedFiles();

const files = createFiles(persistedFiles);
const clock = persist('clock', createClock(Date.now));

export const standIns = {
  authenticator,
  billing: persist('billing', createBilling(clock)),
  calendar: persist('calendar', createCalendar()),
  clock,
  dialogs,
  filePicker: createFilePicker(files),
  files,
  keyValueStore: persist('storage', createKeyValueStore()),
  notifier: persist('notifier', createNotifier()),
  pdfMaker: createPdfMaker(files),
  images: persist('images', createImages(files)),
  sharer: createSharer(files),
  syncStore:
    hardware.platform === 'ios' ? cloud.storeFor('preview', files) : undefined,
  system: createSystem(
    hardware.platform,
    navigator.languages.map(tag => tag.slice(0, 2)),
  ),
  textRecogniser: createTextRecogniser(files),
} satisfies Services;
