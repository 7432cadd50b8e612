import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/sizes';

/** At the two ends of a line, or one below the other when the text is large. */
export const SpaceBetween: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.spread}>{children}</View>
);

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
});
