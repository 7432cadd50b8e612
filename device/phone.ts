import {AntDesign} from '@react-native-vector-icons/ant-design/static';
import iCloud from 'dittybox-icloud';
import type {AppDependencies} from '../services/appDependencies';
import {authenticator} from './authenticator';
import {billing} from './billing';
import {calendar} from './calendar';
import {Camera} from './Camera';
import {clock} from './clock';
import {DatePicker} from './DatePicker';
import {dialogs} from './dialogs';
import {filePicker} from './filePicker';
import {files} from './files';
import {images} from './images';
import {incomingFiles} from './incoming/incomingFiles';
import {keyValueStore} from './keyValueStore';
import {logger} from './logger';
import {createNavigator} from './navigation/navigator';
import {notifier} from './notifier';
import {pdfMaker} from './pdfMaker';
import {pdfRenderer} from './pdfRenderer';
import {PdfView} from './PdfView';
import {sharer} from './sharer';
import {createICloudSyncStore} from './sync/iCloudSyncStore';
import {system} from './system';
import {textRecogniser} from './textRecogniser';

export const phone: AppDependencies = {
  services: {
    authenticator,
    billing,
    calendar,
    clock,
    dialogs,
    filePicker,
    files,
    images,
    incomingFiles,
    keyValueStore,
    logger,
    notifier,
    pdfMaker,
    pdfRenderer,
    sharer,
    syncStore: iCloud ? createICloudSyncStore(iCloud) : undefined,
    system,
    textRecogniser,
  },
  nativeViews: {Camera, DatePicker, PdfView},
  navigator: createNavigator(AntDesign.getImageSourceSync),
};
