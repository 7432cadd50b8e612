import {type RefObject, useContext, useEffect} from 'react';
import {Keyboard, type View} from 'react-native';
import {ScrollToContext} from '../Screen';

/**
 * The system keeps only the caret above the keyboard. While `raised`, this
 * scrolls the view to the top, so that what stands below it shows too.
 */
export const useRaised = (
  view: RefObject<View | null>,
  raised: boolean,
): void => {
  const scrollTo = useContext(ScrollToContext);
  useEffect(() => {
    if (!raised) {
      return undefined;
    }
    const raise = (): void => {
      if (view.current && Keyboard.isVisible()) {
        scrollTo?.(view.current);
      }
    };
    raise();
    const subscription = Keyboard.addListener('keyboardDidShow', raise);
    return () => subscription.remove();
  }, [view, raised, scrollTo]);
};
