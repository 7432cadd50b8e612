import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../helpers/textSize';
import {spoken} from '../i18n/lists';
import {AppText} from './AppText';
import {FigureText} from './FigureText';

/** A total under its label. Two share a line in a SpaceBetween, unless one is `wide`. */
export const Figure: FC<{label: string; value: string; wide?: boolean}> = ({
  label,
  value,
  wide,
}) => (
  <View
    accessible
    aria-label={spoken(label, value)}
    style={[styles.figure, (useIsLargeText() || wide) && styles.stacked]}>
    <AppText size="caption" color="muted">
      {label}
    </AppText>
    <FigureText size="title" bold>
      {value}
    </FigureText>
  </View>
);

const styles = StyleSheet.create({
  figure: {flexGrow: 1, width: '46%', gap: 2},
  stacked: {width: '100%'},
});
