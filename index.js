// Hermes lacks these, and the modules below need them as they load.
import './device/polyfills';

import {startApp} from './app/startApp';
import {listenForNotificationTaps} from './device/notifier';
import {phone} from './device/phone';

listenForNotificationTaps();
startApp(phone);
