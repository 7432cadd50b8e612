import type {FC} from 'react';
import {View} from 'react-native';
import {themedSheet} from '../helpers/theme';
import {radius, space} from '../theme/sizes';

export const ProgressBar: FC<{label: string; percent: number}> = ({
  label,
  percent,
}) => {
  const styles = useSheet();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  track: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  fill: {
    height: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
}));
