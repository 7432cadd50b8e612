import {documentIdOfReminder} from '../logbook/reminders/plan';
import type {Outside} from '../services/outside';
import {clearWorkFolders} from '../store/folders';
import {loadStoredState} from '../store/lifecycle';
import {userReturned} from '../store/lock';
import {promptIfLocked} from '../store/owner/checkOwner';
import {barColors} from './bars';
import {createStore} from './createStore';
import {createScreenHost} from './ScreenHost';
import {screens} from './screens';
import {createStage} from './stage';

export const startApp = (outside: Outside): void => {
  const {services, navigator} = outside;
  const store = createStore(services);
  const stage = createStage(store, navigator);

  const ScreenHost = createScreenHost(store, outside);
  Object.keys(screens).forEach(name => navigator.register(name, ScreenHost));

  services.notifier.onOpened(id =>
    stage.openDocument(documentIdOfReminder(id)),
  );

  navigator.onLaunch(async () => {
    navigator.setColors(barColors);
    store.dispatch(userReturned({locks: true}));
    await store.dispatch(loadStoredState());
    await stage.start();
    await store.dispatch(promptIfLocked());
  });

  clearWorkFolders(services.files);
};
