import {createContext, useContext} from 'react';
import type {AppDependencies} from '../services/appDependencies';
import type {NativeViews} from '../services/nativeViews';
import type {Services} from '../services/services';
import type {DoubleTapTest} from './doubleTap';

interface ScreenContextValue extends AppDependencies {
  screenId: string;
  /** One for the whole app, since the second tap may land on another screen. */
  isDoubleTap: DoubleTapTest;
}

export const ScreenContext = createContext<ScreenContextValue | undefined>(
  undefined,
);

export const useScreenContext = (): ScreenContextValue => {
  const context = useContext(ScreenContext);
  if (!context) {
    throw new Error('A screen was rendered outside its wrapper');
  }
  return context;
};

export const useServices = (): Services => useScreenContext().services;

export const useNativeViews = (): NativeViews => useScreenContext().nativeViews;
