import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {spoken} from '../../i18n/lists';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import type {BoundField} from './useBoundField';

interface Props extends PropsWithChildren {
  field: BoundField;
  /** Values that are one tap away. */
  shortcuts?: ReactNode;
}

/** A field's label above it, and its error, warning or hint below. */
export const FieldFrame: FC<Props> = ({field, shortcuts, children}) => {
  const {frame, label, required, error, warning, hint} = field;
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
