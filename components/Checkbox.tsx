import type {FC} from 'react';
import {View} from 'react-native';
import {themedSheet, useColors} from '../helpers/theme';
import {Icon} from './Icon';

/** Only the picture. The control around it has the role and the label. */
export const Checkbox: FC<{checked: boolean}> = ({checked}) => {
  const colors = useColors();
  const styles = useSheet();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon name="check" size={16} color={colors.onAction} />}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.outline,
  },
  checked: {borderColor: colors.action, backgroundColor: colors.action},
}));
