import {type FC, type PropsWithChildren, useDeferredValue} from 'react';

/** For what lies below the fold: the screen opens without waiting for it. */
export const AfterFirstPaint: FC<PropsWithChildren> = ({children}) =>
  useDeferredValue(true, false) ? children : null;
