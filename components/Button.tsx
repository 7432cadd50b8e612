import {ActivityIndicator, StyleSheet} from 'react-native';
import {useIsLargeText} from '../helpers/textSize';
import {useColors} from '../helpers/theme';
import {radius, space} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {memoWithPress} from './memoWithPress';
import {Tappable} from './Tappable';

const VARIANTS = {
  primary: {color: 'onAction', background: 'action'},
  secondary: {color: 'action', background: 'actionTint'},
  plain: {color: 'action', background: undefined},
  destructive: {color: 'error', background: 'card'},
} as const;

interface Props {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** Gives way to a spinner while the action runs. */
  icon?: IconName;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
  onPress(): unknown;
}

export const Button = memoWithPress<Props>(
  ({label, variant = 'primary', icon, grow, onPress}) => {
    const colors = useColors();
    const isLargeText = useIsLargeText();
    const {color, background} = VARIANTS[variant];
    return (
      <Tappable
        label={label}
        onPress={onPress}
        style={[
          styles.button,
          grow && styles.grow,
          background && {backgroundColor: colors[background]},
        ]}>
        {busy => (
          <>
            {icon && busy && <ActivityIndicator color={colors[color]} />}
            {icon && !busy && !isLargeText && (
              <Icon name={icon} color={colors[color]} />
            )}
            <AppText color={color} bold centred>
              {label}
            </AppText>
          </>
        )}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  grow: {flexGrow: 1, minWidth: '40%'},
});
