import {useFormikContext} from 'formik';
import {
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import type {View} from 'react-native';
import {ScrollToContext} from '../Screen';

/** After a refused save, scrolls to the view if this field has the first error. */
export const useScrollToError = (name: string): RefObject<View | null> => {
  const {errors, values, isSubmitting, submitCount} =
    useFormikContext<object>();
  const scrollTo = useContext(ScrollToContext);
  const view = useRef<View>(null);

  const showIfFirstError = useEffectEvent(() => {
    if (
      view.current &&
      name === Object.keys(values).find(key => key in errors)
    ) {
      scrollTo?.(view.current);
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      showIfFirstError();
    }
  }, [submitCount, isSubmitting]);

  return view;
};
