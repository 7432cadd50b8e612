import {useEffect, useState} from 'react';
import {useScreenContext} from './screen';

/** False while another screen or tab is in front of this one. */
export const useIsVisible = (): boolean => {
  const {navigator, screenId} = useScreenContext();
  const [isVisible, setVisible] = useState(true);
  useEffect(
    () => navigator.onVisibilityChange(screenId, setVisible),
    [navigator, screenId],
  );
  return isVisible;
};
