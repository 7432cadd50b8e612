import {createContext, useContext} from 'react';
import type {NativeViews} from '../services/nativeViews';
import type {Outside} from '../services/outside';
import type {Services} from '../services/services';

interface Surroundings extends Outside {
  screenId: string;
}

export const SurroundingsContext = createContext<Surroundings | undefined>(
  undefined,
);

export const useSurroundings = (): Surroundings => {
  const surroundings = useContext(SurroundingsContext);
  if (!surroundings) {
    throw new Error('A screen was rendered outside its wrapper');
  }
  return surroundings;
};

export const useServices = (): Services => useSurroundings().services;

export const useNativeViews = (): NativeViews => useSurroundings().nativeViews;
