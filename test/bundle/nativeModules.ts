import {randomBytes} from 'node:crypto';
import {PRO_PRODUCT_ID} from '../../logbook/pro/entitlement';
import {coreModules, eventEmitter, ignore} from './coreModules';
import {fileModules} from './fileModules';

const NOT_LINKED = {
  ios: [
    'DittyboxBillingAndroid',
    'DittyboxIncomingFilesAndroid',
    'DittyboxScreenPrivacyAndroid',
    'TextRecognition',
  ],
  android: ['DittyboxBillingIOS', 'DittyboxICloud', 'DittyboxVision'],
};

const asyncStorage = ({storage}) => ({
  multiGet: (keys, done) =>
    done(
      null,
      keys.map(key => [key, storage[key] ?? null]),
    ),
  multiSet: (entries, done) => {
    Object.assign(storage, Object.fromEntries(entries));
    done(null);
  },
});

const calendarEvents = ({platform, events}) => ({
  checkPermissions: async () => 'authorized',
  requestPermissions: async () => 'authorized',
  findCalendars: async () => [
    {id: 'home', title: 'Home', source: 'Local', allowsModifications: true},
  ],
  [platform === 'ios' ? 'findEventById' : 'findById']: async id =>
    events.find(event => event.id === id) ?? null,
  [platform === 'ios' ? 'fetchAllEvents' : 'findAllEvents']: async (from, to) =>
    events.filter(({startDate}) => from <= startDate && startDate <= to),
  saveEvent: async (title, details) => {
    const id = details.id ?? String(events.length + 1);
    events[id - 1] = {
      ...details,
      id,
      title,
      calendar: {id: details.calendarId},
    };
    return id;
  },
});

const keychain = phone => {
  let item;
  return {
    isPasscodeAuthAvailable: async () => true,
    resetGenericPasswordForOptions: async () => {
      item = undefined;
    },
    setGenericPasswordForOptions: async ({storage}, username, password) => {
      item = {storage, username, password};
    },
    getGenericPasswordForOptions: () =>
      new Promise(resolve => {
        phone.passPrompt = () => resolve(item ?? false);
      }),
  };
};

const notifee = phone => ({
  ...eventEmitter,
  getNotificationSettings: async () => ({authorizationStatus: 1}),
  isChannelBlocked: async () => false,
  createChannel: async () => {},
  getInitialNotification: async () => phone.notificationTaps.shift() ?? null,
  getTriggerNotificationIds: async () => [...phone.reminders.keys()],
  createTriggerNotification: async (notification, trigger) => {
    phone.reminders.set(notification.id, {notification, trigger});
  },
});

/** Only what the cases reach: any other module is missing, and any other call throws. */
export const nativeModules = phone => ({
  ...coreModules(phone),
  ...fileModules(phone),
  DittyboxBillingAndroid: {
    onChange: ignore,
    purchases: async () => [
      {productIds: [PRO_PRODUCT_ID], paid: true, acknowledged: true},
    ],
  },
  DittyboxBillingIOS: {
    onChange: ignore,
    subscription: async () => ({current: true}),
  },
  DittyboxICloud: {},
  DittyboxScreenPrivacyAndroid: {setHidden: ignore},
  DittyboxTimeZone: {refresh: ignore},
  NotifeeApiModule: notifee(phone),
  RNCAsyncStorage: asyncStorage(phone),
  RNCalendarEvents: calendarEvents(phone),
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNKeychainManager: keychain(phone),
  RNLocalize: {getLocales: () => [{languageCode: 'en'}]},
  RNNTurboEventEmitter: eventEmitter,
  VectorIcons: {getImageForFontSync: () => ({uri: 'file:///icon.png'})},
  ...Object.fromEntries(NOT_LINKED[phone.platform].map(name => [name, null])),
});
