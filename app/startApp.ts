import {documentIdOfReminder} from '../logbook/reminders/plan';
import type {AppDependencies} from '../services/appDependencies';
import {clearWorkFolders} from '../store/folders';
import {loadStoredState} from '../store/lifecycle';
import {promptIfLocked} from '../store/lock/authenticate';
import {userReturned} from '../store/lock/slice';
import {barColors} from './bars';
import {createStore} from './createStore';
import {createRootController} from './rootController';
import {createScreenHost} from './ScreenHost';
import {screens} from './screens';

export const startApp = (dependencies: AppDependencies): void => {
  const {services, navigator} = dependencies;
  const store = createStore(services);
  const rootController = createRootController(store, navigator);

  const ScreenHost = createScreenHost(store, dependencies);
  Object.keys(screens).forEach(name => navigator.register(name, ScreenHost));

  services.notifier.onOpened(id =>
    rootController.openDocument(documentIdOfReminder(id)),
  );

  navigator.onLaunch(async () => {
    navigator.setColors(barColors);
    store.dispatch(userReturned({locks: true}));
    await store.dispatch(loadStoredState());
    await rootController.start();
    await store.dispatch(promptIfLocked());
  });

  clearWorkFolders(services.files);
};
