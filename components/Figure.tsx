import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {spoken} from '../i18n/lists';
import {AppText} from './AppText';

interface Props {
  label: string;
  value: string;
  size?: 'title' | 'detail';
}

/** A total under its label. Two share a line in a SpaceBetween. */
export const Figure: FC<Props> = ({label, value, size = 'title'}) => (
  <View
    accessible
    aria-label={spoken(label, ...value.split('\n'))}
    style={styles.figure}>
    <AppText size="caption" color="muted">
      {label}
    </AppText>
    <AppText size={size} bold>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  figure: {minWidth: '47%', maxWidth: '100%', gap: 2},
});
