import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '../helpers/theme';
import {MAX_PINNED_TEXT_SCALE, radius, space} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

const LOOKS = {
  primary: {ink: 'onAction', ground: 'action'},
  secondary: {ink: 'action', ground: 'actionTint'},
  plain: {ink: 'action', ground: undefined},
  destructive: {ink: 'error', ground: 'card'},
} as const;

interface Props {
  label: string;
  look?: keyof typeof LOOKS;
  /** Gives way to a spinner while the action runs. */
  icon?: IconName;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
  onPress(): unknown;
}

export const Button: FC<Props> = ({
  label,
  look = 'primary',
  icon,
  grow,
  onPress,
}) => {
  const colors = useColors();
  const {ink, ground} = LOOKS[look];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        grow && styles.grow,
        ground && {backgroundColor: colors[ground]},
      ]}>
      {busy => (
        <>
          {icon && busy && <ActivityIndicator color={colors[ink]} />}
          {icon && !busy && <Icon name={icon} color={colors[ink]} />}
          <AppText
            color={ink}
            bold
            centred
            maxFontSizeMultiplier={MAX_PINNED_TEXT_SCALE}>
            {label}
          </AppText>
        </>
      )}
    </Tappable>
  );
};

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
