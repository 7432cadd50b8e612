import {configureStore} from '@reduxjs/toolkit';
import {createQueue} from '../logbook/queue';
import type {Services} from '../services/services';
import {billingChanged} from '../store/events';
import {
  enterBackground,
  enterForeground,
  refreshToday,
} from '../store/lifecycle';
import {createListeners} from '../store/listeners';
import {createPersistence} from '../store/persistence/persistence';
import {createRootReducer} from '../store/rootReducer';
import type {AppStore, ThunkExtra} from '../store/types';

export const createStore = (services: Services): AppStore => {
  const persistence = createPersistence(services, () => store);
  const extra: ThunkExtra = {
    ...services,
    persistence,
    enqueue: createQueue(),
    enqueueRender: createQueue(),
  };

  const store: AppStore = configureStore({
    reducer: createRootReducer(persistence),
    middleware: defaults =>
      // Both checks would walk a whole career at every action of a debug build.
      defaults({
        thunk: {extraArgument: extra},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createListeners(() => store.dispatch, services.logger)),
  });

  services.system.onBackground(() => store.dispatch(enterBackground()));
  services.system.onForeground(() => store.dispatch(enterForeground()));
  services.clock.onMidnight(() => store.dispatch(refreshToday()));
  services.billing.onChange(() => store.dispatch(billingChanged()));
  return store;
};
