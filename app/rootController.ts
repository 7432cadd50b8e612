import type {Locale} from '../i18n/locale';
import {oneAtATime} from '../logbook/queue';
import type {Navigator} from '../services/navigator';
import {selectDocument, selectLocale} from '../store/logbook';
import type {RootState} from '../store/rootReducer';
import {
  selectIsCovered,
  selectIsLocked,
  selectIsOnboarded,
} from '../store/selectors';
import {selectSession} from '../store/session';
import type {AppStore} from '../store/types';
import {tabsFor} from './bars';

type Root = 'Recovery' | 'Onboarding' | 'tabs';

interface RootController {
  /** Sets the root screen anew. Nothing is shown before the first call. */
  start(): Promise<void>;
  /** Waits until the tabs are there and the app is unlocked. */
  openDocument(documentId: string): void;
}

const wantedRoot = (state: RootState): Root => {
  if (!selectSession(state).loaded) {
    return 'Recovery';
  }
  return selectIsOnboarded(state) ? 'tabs' : 'Onboarding';
};

/** Keeps what belongs to no single screen in line with the state. */
export const createRootController = (
  store: AppStore,
  navigator: Navigator,
): RootController => {
  let isStarted = false;
  let shownRoot: Root | undefined;
  let tabsLocale: Locale | undefined;
  let wantedDocumentId: string | undefined;

  const showRoot = async (state: RootState): Promise<void> => {
    const root =
      (selectSession(state).restoreScreenOpen && shownRoot) ||
      wantedRoot(state);
    const locale = selectLocale(state);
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

  const showWantedDocument = async (state: RootState): Promise<void> => {
    const documentId = wantedDocumentId;
    if (!documentId || shownRoot !== 'tabs' || selectIsCovered(state)) {
      return;
    }
    wantedDocumentId = undefined;
    navigator.selectTab('Documents');
    if (selectDocument(state, documentId)) {
      await navigator.reveal('Documents', {
        screen: 'DocumentDetail',
        documentId,
      });
    }
  };

  const update = oneAtATime(async () => {
    if (isStarted) {
      await showRoot(store.getState());
      await navigator.setLocked(selectIsLocked(store.getState()));
      await showWantedDocument(store.getState());
    }
  });
  store.subscribe(update);

  return {
    start: () => {
      isStarted = true;
      shownRoot = undefined;
      return update();
    },
    openDocument: documentId => {
      wantedDocumentId = documentId;
      update();
    },
  };
};
