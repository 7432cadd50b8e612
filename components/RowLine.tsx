import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../helpers/textSize';
import {space} from '../theme/sizes';

/** A line of a dense row: text that takes the room, and what stands at the far end or, when the text is large, below. */
export const RowLine: FC<PropsWithChildren<{end?: ReactNode}>> = ({
  end,
  children,
}) =>
  useIsLargeText() ? (
    <View style={styles.stacked}>
      {children}
      {end}
    </View>
  ) : (
    <View style={styles.line}>
      <View style={styles.text}>{children}</View>
      {end}
    </View>
  );

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: 2,
  },
  text: {flexGrow: 1, width: '45%'},
  stacked: {alignItems: 'flex-start', gap: space.xs},
});
