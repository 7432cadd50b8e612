import {type FC, type PropsWithChildren, useMemo} from 'react';
import {Provider} from 'react-redux';
import {useScreenContext} from '../helpers/screen';
import {useAppStore} from '../helpers/store';
import type {AppStore} from '../store/types';

// After the visible screen has answered the tap and finished its transition.
const CATCH_UP_AFTER_MS = 500;

/** While its screen is hidden, its children hear of the store's changes late, and all at once. */
export const DeferredWhileHidden: FC<PropsWithChildren> = ({children}) => {
  const store = useAppStore();
  const {navigator, screenId} = useScreenContext();

  const deferredStore = useMemo((): AppStore => {
    const subscribe = (listener: () => void): (() => void) => {
      let isVisible = true;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const notify = (): void => {
        clearTimeout(timer);
        timer = undefined;
        listener();
      };
      const stops = [
        store.subscribe(() =>
          isVisible
            ? notify()
            : (timer ??= setTimeout(notify, CATCH_UP_AFTER_MS)),
        ),
        navigator.onVisibilityChange(screenId, visible => {
          isVisible = visible;
          if (visible && timer !== undefined) {
            notify();
          }
        }),
        () => clearTimeout(timer),
      ];
      return () => stops.forEach(stop => stop());
    };
    return {...store, subscribe};
  }, [store, navigator, screenId]);

  return <Provider store={deferredStore}>{children}</Provider>;
};
