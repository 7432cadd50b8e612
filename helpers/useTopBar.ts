import {useEffect, useEffectEvent} from 'react';
import type {TopBar} from '../services/navigator';
import {selectIsCovered} from '../store/lock/selectors';
import {useScreenContext} from './screen';
import {useAppStore} from './store';
import {useAction} from './useAction';

export const useTopBar = (topBar: TopBar): void => {
  const {navigator, screenId} = useScreenContext();
  const store = useAppStore();
  const {runTap} = useAction();

  const press = useEffectEvent((side: 'left' | 'right') => {
    // The lock's gate cannot cover native buttons.
    if (!selectIsCovered(store.getState())) {
      runTap(side, () => topBar[side]?.onPress());
    }
  });

  const {title} = topBar;
  const left = topBar.left?.label;
  const right = topBar.right?.label;
  useEffect(
    () =>
      navigator.setTopBar(screenId, {
        title,
        left: left ? {label: left, onPress: () => press('left')} : undefined,
        right: right
          ? {label: right, onPress: () => press('right')}
          : undefined,
      }),
    [navigator, screenId, title, left, right],
  );
};
