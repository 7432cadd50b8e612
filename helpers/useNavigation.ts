import {useMemo} from 'react';
import type {Route, ScreenParams} from '../services/navigator';
import {useScreenContext} from './screen';

interface Navigation {
  push(route: Route): Promise<void>;
  present(route: Route): Promise<void>;
  replace(route: Route): Promise<void>;
  revealDocument(params: ScreenParams['DocumentDetail']): Promise<void>;
  close(): Promise<void>;
}

export const useNavigation = (): Navigation => {
  const {navigator, screenId} = useScreenContext();
  return useMemo(
    () => ({
      push: route => navigator.push(screenId, route),
      present: route => navigator.present(route),
      replace: route => navigator.replace(screenId, route),
      revealDocument: params =>
        navigator.reveal('Documents', {screen: 'DocumentDetail', ...params}),
      close: () => navigator.close(screenId),
    }),
    [navigator, screenId],
  );
};
