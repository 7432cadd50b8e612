import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {spoken} from '../i18n/lists';
import {AppText} from './AppText';
import {FigureText} from './FigureText';

/** A total under its label. Two share a line in a SpaceBetween, as long as they fit. */
export const Figure: FC<{label: string; value: string}> = ({label, value}) => (
  <View accessible aria-label={spoken(label, value)} style={styles.figure}>
    <AppText size="caption" color="muted">
      {label}
    </AppText>
    <FigureText size="title" bold>
      {value}
    </FigureText>
  </View>
);

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    gap: 2,
    paddingVertical: 2,
  },
});
