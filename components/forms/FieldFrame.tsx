import {useFormikContext} from 'formik';
import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {spoken} from '../../logbook/text';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {ScrollToContext} from '../Screen';
import type {BoundField} from './useBoundField';

interface Props extends PropsWithChildren {
  field: BoundField;
  /** Values that are one tap away. */
  shortcuts?: ReactNode;
}

/** A field's label above it, and its error, warning or hint below. */
export const FieldFrame: FC<Props> = ({field, shortcuts, children}) => {
  const {name, label, required, error, warning, hint} = field;
  const {errors, values, isSubmitting, submitCount} =
    useFormikContext<object>();
  const scrollTo = useContext(ScrollToContext);
  const frame = useRef<View>(null);

  const showIfFirstError = useEffectEvent(() => {
    if (
      frame.current &&
      name === Object.keys(values).find(key => key in errors)
    ) {
      scrollTo?.(frame.current);
    }
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) {
      showIfFirstError();
    }
  }, [submitCount, isSubmitting]);

  useAnnouncement(error && spoken(label, error));

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <AppText size="detail" color="muted" aria-hidden>
        {label}
        {required && (
          <AppText size="detail" color="error">
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" size="detail" color="error">
          {error}
        </AppText>
      ) : null}
      {warning && !error ? (
        <Banner kind="warning" text={warning} announced />
      ) : null}
      {hint && !error ? (
        <AppText size="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
      {shortcuts}
    </View>
  );
};

const styles = StyleSheet.create({frame: {gap: space.xs}});
