import {createStore} from '../app/createStore';
import {loadStoredState} from '../store/lifecycle';
import {createFakes} from './fakes';

jest.useFakeTimers();

export const SECOND = 1000;
export const HOUR = 3600 * SECOND;
export const DAY = 86_400 * SECOND;

/** Lets every listener and every write run to its end, and a user's pause pass. */
export const settle = () => jest.advanceTimersByTimeAsync(600);

/** The app without its screens, started on these fakes. */
export const openStoreOn = async fakes => {
  const store = createStore(fakes);
  const run = async action => {
    const result = await store.dispatch(action);
    await settle();
    return result;
  };
  await run(loadStoredState());
  return {
    ...fakes,
    store,
    run,
    select: (selector, ...args) => selector(store.getState(), ...args),
    stayAway: async (milliseconds = 0) => {
      fakes.system.goToBackground();
      fakes.clock.move(milliseconds);
      fakes.system.comeToForeground();
      await settle();
    },
  };
};

export const openStore = options => openStoreOn(createFakes(options));
