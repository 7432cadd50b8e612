import {addListener, type UnknownAction} from '@reduxjs/toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {RootState} from '../store/rootReducer';
import type {AppStore, Dispatch} from '../store/types';

export const useSelect = useSelector.withTypes<RootState>();

export const useStoreDispatch = useDispatch.withTypes<Dispatch>();

export const useAppStore = useStore.withTypes<AppStore>();

/** The value as it was when the screen opened, whatever sync does to it meanwhile. */
export const useSnapshot = <Value>(
  selector: (state: RootState) => Value,
): Value => {
  const store = useAppStore();
  const [snapshot] = useState(() => selector(store.getState()));
  return snapshot;
};

/** Calls the listener at each such action, for as long as the screen is open. */
export const useOnAction = <Action extends UnknownAction>(
  {match}: {match(action: unknown): action is Action},
  listener: (action: Action) => void,
): void => {
  const store = useAppStore();
  const effect = useEffectEvent(listener);
  useEffect(
    () =>
      store.dispatch(
        addListener({
          matcher: match,
          effect: action => effect(action as Action),
        }),
      ) as unknown as () => void,
    [store, match],
  );
};
