import type {Locale} from '../i18n/locale';
import {oneAtATime} from '../logbook/queue';
import type {Logger} from '../services/logger';
import type {Navigator} from '../services/navigator';
import {selectIsCovered, selectIsLocked} from '../store/lock/selectors';
import {selectLocale} from '../store/logbook';
import type {RootState} from '../store/rootReducer';
import {selectIsOnboarded} from '../store/selectors';
import {selectSession} from '../store/session';
import type {AppStore} from '../store/types';
import {tabsFor} from './bars';

type Root = 'Recovery' | 'Onboarding' | 'tabs';

type Command = () => Promise<void>;

interface RootController {
  /** Sets the root screen anew. Nothing is shown before the first call. */
  start(): Promise<void>;
  /** Runs a navigation command once the tabs are there and the app is unlocked. */
  whenReady(command: Command): void;
}

const wantedRoot = (state: RootState): Root => {
  if (!selectSession(state).loaded) {
    return 'Recovery';
  }
  return selectIsOnboarded(state) ? 'tabs' : 'Onboarding';
};

/** Makes the root screen, the tabs' titles and the lock screen follow the state. */
export const createRootController = (
  store: AppStore,
  navigator: Navigator,
  logger: Logger,
): RootController => {
  const waiting: Command[] = [];
  let shownRoot: Root | undefined;
  let tabsLocale: Locale | undefined;
  let requestUpdate: Command | undefined;

  const showRoot = async (): Promise<void> => {
    const root = wantedRoot(store.getState());
    const locale = selectLocale(store.getState());
    if (root !== shownRoot) {
      shownRoot = root;
      await (root === 'tabs'
        ? navigator.showTabs(tabsFor(locale))
        : navigator.showRootScreen({screen: root}));
    } else if (root === 'tabs' && locale !== tabsLocale) {
      navigator.retitleTabs(tabsFor(locale));
    }
    tabsLocale = locale;
  };

  const logError = (error: unknown): void => logger.error('navigation', error);

  const update = async (): Promise<void> => {
    await showRoot();
    await navigator.setLocked(selectIsLocked(store.getState()));
    if (shownRoot === 'tabs' && !selectIsCovered(store.getState())) {
      // Not awaited, so that one which never answers cannot hold up the lock.
      waiting.splice(0).forEach(command => command().catch(logError));
    }
  };
  store.subscribe(() => requestUpdate?.());

  return {
    start: () => {
      shownRoot = undefined;
      // A new queue, since Android drops the commands of an activity that is finishing.
      requestUpdate = oneAtATime(() => update().catch(logError));
      return requestUpdate();
    },
    whenReady: command => {
      waiting.push(command);
      requestUpdate?.();
    },
  };
};
