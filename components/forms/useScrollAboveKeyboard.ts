import {type RefObject, useContext, useEffect} from 'react';
import {Keyboard, type View} from 'react-native';
import {ScrollToContext} from '../Screen';

/**
 * The system keeps only the caret above the keyboard. While `enabled`, this
 * scrolls the view to the top, so that what stands below it shows too.
 */
export const useScrollAboveKeyboard = (
  view: RefObject<View | null>,
  enabled: boolean,
): void => {
  const scrollTo = useContext(ScrollToContext);
  useEffect(() => {
    if (!enabled) {
      return undefined;
    }
    const scroll = (): void => {
      if (view.current && Keyboard.isVisible()) {
        scrollTo?.(view.current);
      }
    };
    scroll();
    const subscription = Keyboard.addListener('keyboardDidShow', scroll);
    return () => subscription.remove();
  }, [view, enabled, scrollTo]);
};
