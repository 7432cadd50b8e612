import {AppState, Linking, Platform} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {System} from '../services/system';

type Presence = 'active' | 'background';

// iOS also passes through "inactive", for a mere Face ID prompt too.
const onBecoming = (wanted: Presence, listener: () => void): void => {
  let presence: Presence =
    AppState.currentState === 'background' ? 'background' : 'active';
  AppState.addEventListener('change', state => {
    if (state === presence || (state !== 'active' && state !== 'background')) {
      return;
    }
    presence = state;
    if (state === wanted) {
      listener();
    }
  });
};

export const system: System = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  preferredLanguages: (): string[] =>
    getLocales().map(locale => locale.languageCode),
  openSettings: (): Promise<void> => Linking.openSettings(),
  openUrl: (url: string): Promise<void> => Linking.openURL(url),
  onBackground: (listener: () => void): void =>
    onBecoming('background', listener),
  onForeground: (listener: () => void): void => onBecoming('active', listener),
};
