import type {Authenticator} from './authenticator';
import type {Billing} from './billing';
import type {Calendar} from './calendar';
import type {Clock} from './clock';
import type {Dialogs} from './dialogs';
import type {FilePicker} from './filePicker';
import type {Files} from './files';
import type {Images} from './images';
import type {IncomingFiles} from './incomingFiles';
import type {KeyValueStore} from './keyValueStore';
import type {Logger} from './logger';
import type {Notifier} from './notifier';
import type {PdfMaker} from './pdfMaker';
import type {PdfRenderer} from './pdfRenderer';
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
  images: Images;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  logger: Logger;
  notifier: Notifier;
  pdfMaker: PdfMaker;
  pdfRenderer: PdfRenderer;
  sharer: Sharer;
  /** Absent on Android. */
  syncStore?: SyncStore;
  system: System;
  textRecogniser: TextRecogniser;
}
