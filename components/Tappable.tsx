import type {FC, ReactNode} from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useAction} from '../helpers/useAction';
import {TOUCH_TARGET} from '../theme/sizes';

interface Props {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  expanded?: boolean;
  /** Further taps are ignored until the promise that it returns has settled. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

export const Tappable: FC<Props> = ({
  label,
  role = 'button',
  checked,
  expanded,
  onPress,
  style,
  children,
}) => {
  const {run, busy} = useAction();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-expanded={expanded}
      aria-busy={busy}
      onPress={() => run(onPress)}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}>
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET},
  pressed: {opacity: 0.6},
});
