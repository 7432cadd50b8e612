import {useMemo} from 'react';
import type {Route} from '../services/navigator';
import {useScreenContext} from './screen';

interface Navigation {
  push(route: Route): Promise<void>;
  present(route: Route): Promise<void>;
  replace(route: Route): Promise<void>;
  revealDocument(documentId: string): Promise<void>;
  close(): Promise<void>;
}

export const useNavigation = (): Navigation => {
  const {navigator, screenId} = useScreenContext();
  return useMemo(
    () => ({
      push: route => navigator.push(screenId, route),
      present: route => navigator.present(route),
      replace: route => navigator.replace(screenId, route),
      revealDocument: documentId =>
        navigator.reveal('Documents', {screen: 'DocumentDetail', documentId}),
      close: () => navigator.close(screenId),
    }),
    [navigator, screenId],
  );
};
