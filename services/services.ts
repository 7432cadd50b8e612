import type {Authenticator} from './authenticator';
import type {Billing} from './billing';
import type {Calendar} from './calendar';
import type {Clock} from './clock';
import type {Dialogs} from './dialogs';
import type {FilePicker} from './filePicker';
import type {Files} from './files';
import type {Images} from './images';
import type {KeyValueStore} from './keyValueStore';
import type {Notifier} from './notifier';
import type {PdfMaker} from './pdfMaker';
import type {Sharer} from './sharer';
import type {SyncStore} from './syncStore';
import type {System} from './system';
import type {TextRecogniser} from './textRecogniser';

/** Everything outside the app that needs no React. */
export interface Services {
  authenticator: Authenticator;
  billing: Billing;
  calendar: Calendar;
  clock: Clock;
  dialogs: Dialogs;
  filePicker: FilePicker;
  files: Files;
  keyValueStore: KeyValueStore;
  notifier: Notifier;
  pdfMaker: PdfMaker;
  images: Images;
  sharer: Sharer;
  /** Absent on Android. */
  syncStore?: SyncStore;
  system: System;
  textRecogniser: TextRecogniser;
}
