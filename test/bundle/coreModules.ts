export const ignore = () => {};

export const eventEmitter = {addListener: ignore, removeListeners: ignore};

const constants = values => ({getConstants: () => values});

const SCREEN = {width: 390, height: 844, scale: 1, fontScale: 1};

/** React Native's own native modules. */
export const coreModules = phone => ({
  AccessibilityInfo: {announceForAccessibility: ignore},
  AccessibilityManager: {announceForAccessibility: ignore},
  AlertManager: {
    alertWithArgs: ({title, buttons}, onPress) => {
      const press = label =>
        onPress(buttons.findIndex((button, id) => button[id] === label));
      phone.alerts.push({title, press});
    },
  },
  Appearance: {...eventEmitter, getColorScheme: () => 'light'},
  AppState: {
    ...eventEmitter,
    ...constants({initialAppState: 'active'}),
    getCurrentAppState: answer => answer({app_state: 'active'}),
  },
  DeviceInfo: constants({Dimensions: {window: SCREEN, screen: SCREEN}}),
  DialogManagerAndroid: {
    ...constants({
      buttonClicked: 'buttonClicked',
      buttonPositive: 'buttonPositive',
      buttonNegative: 'buttonNegative',
    }),
    showAlert: (alert, _onError, onAction) => {
      const press = label =>
        onAction(
          'buttonClicked',
          Object.keys(alert).find(key => alert[key] === label),
        );
      phone.alerts.push({title: alert.title, press});
    },
  },
  ExceptionsManager: {
    reportException: ({message, extraData}) =>
      phone.errors.push(extraData?.rawStack ?? message),
  },
  ImageLoader: {},
  KeyboardObserver: eventEmitter,
  LinkingManager: eventEmitter,
  NativeDOMCxx: {linkRootNode: ignore, measure: ignore},
  NativeMicrotasksCxx: {queueMicrotask},
  NativeReactNativeFeatureFlagsCxx: {},
  PlatformConstants: constants({
    reactNativeVersion: {major: 0, minor: 85, patch: 3},
    ...(phone.platform === 'ios' ? {osVersion: '27.0'} : {Version: 36}),
  }),
  SourceCode: constants({scriptURL: 'file:///app/index.bundle'}),
});
