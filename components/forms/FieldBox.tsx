import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {themedSheet} from '../../helpers/theme';
import {radius} from '../../theme/sizes';
import type {BoundField} from './useBoundField';

interface Props extends PropsWithChildren {
  field: BoundField;
  active?: boolean;
}

export const FieldBox: FC<Props> = ({field, active, children}) => {
  const styles = useSheet();
  return (
    <View
      style={[
        styles.box,
        field.isHighlighted && styles.highlighted,
        active && styles.active,
        field.error !== undefined && styles.wrong,
      ]}>
      {children}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
  highlighted: {
    borderColor: colors.tones.warning.text,
    backgroundColor: colors.tones.warning.background,
  },
  active: {borderColor: colors.action},
  wrong: {borderColor: colors.error},
}));
