import {View} from 'react-native';
import {themedSheet} from '../helpers/theme';
import {space, TOUCH_TARGET} from '../theme/sizes';
import {AppText} from './AppText';
import {memoWithPress} from './memoWithPress';
import {Tappable} from './Tappable';

interface Props {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  onPress(): unknown;
  onPlaced?(label: string, left: number): void;
}

export const Chip = memoWithPress<Props>(({onPlaced, ...props}) => {
  const styles = useSheet();
  return (
    <Tappable
      {...props}
      onLayout={
        onPlaced && (event => onPlaced(props.label, event.nativeEvent.layout.x))
      }
      style={styles.target}>
      <View style={[styles.chip, props.checked && styles.checked]}>
        <AppText
          size="detail"
          color={props.checked ? 'onAction' : 'action'}
          bold={props.checked}
          centred>
          {props.label}
        </AppText>
      </View>
    </Tappable>
  );
});

const useSheet = themedSheet(colors => ({
  target: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  chip: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: 20,
    backgroundColor: colors.actionTint,
  },
  checked: {backgroundColor: colors.action},
}));
