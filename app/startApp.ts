import {addListener} from '@reduxjs/toolkit';
import {documentIdOfReminder} from '../logbook/reminders/plan';
import type {AppDependencies} from '../services/appDependencies';
import {backupRestored} from '../store/events';
import {clearWorkFolders} from '../store/folders';
import {loadStoredState} from '../store/lifecycle';
import {promptIfLocked} from '../store/lock/authenticate';
import {appLocked} from '../store/lock/slice';
import {selectDocument} from '../store/logbook';
import {barColors} from './bars';
import {createStore} from './createStore';
import {createRootController} from './rootController';
import {createScreenHost} from './ScreenHost';
import {screens} from './screens';

export const startApp = (dependencies: AppDependencies): void => {
  const {services, navigator} = dependencies;
  const store = createStore(services);
  const rootController = createRootController(
    store,
    navigator,
    services.logger,
  );

  const ScreenHost = createScreenHost(store, dependencies);
  Object.keys(screens).forEach(name => navigator.register(name, ScreenHost));

  const openDocument = async (documentId: string): Promise<void> => {
    navigator.selectTab('Documents');
    if (selectDocument(store.getState(), documentId)) {
      await navigator.reveal('Documents', {
        screen: 'DocumentDetail',
        documentId,
      });
    }
  };

  services.notifier.onOpened(id =>
    rootController.whenReady(() => openDocument(documentIdOfReminder(id))),
  );

  services.incomingFiles.onReceived(files =>
    rootController.whenReady(() => {
      navigator.selectTab('Documents');
      return navigator.present({screen: 'ImportDocuments', files});
    }),
  );

  // A restore may change the root, so its outcome opens above whatever follows.
  store.dispatch(
    addListener({
      actionCreator: backupRestored,
      effect: ({payload: {outcome, usesCalendar}}) =>
        rootController.whenReady(async () => {
          await navigator.closeModals();
          await navigator.present({
            screen: 'RestoreResult',
            outcome,
            usesCalendar,
          });
        }),
    }),
  );

  navigator.onLaunch(async () => {
    navigator.setColors(barColors);
    store.dispatch(appLocked());
    await store.dispatch(loadStoredState());
    await rootController.start();
    await store.dispatch(promptIfLocked());
  });

  clearWorkFolders(services.files).catch(error =>
    services.logger.error('launch', error),
  );
};
