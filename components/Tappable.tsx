import {type FC, type ReactNode, useState} from 'react';
import {
  type GestureResponderEvent,
  type LayoutChangeEvent,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type {TapPlace} from '../helpers/doubleTap';
import {useAction} from '../helpers/useAction';
import {TOUCH_TARGET} from '../theme/sizes';

interface Props {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  expanded?: boolean;
  /** Further taps are ignored until the promise that it returns has settled. */
  onPress(): unknown;
  onLayout?(event: LayoutChangeEvent): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

const placeOf = (event?: GestureResponderEvent): TapPlace =>
  event?.nativeEvent.pageX
    ? {x: event.nativeEvent.pageX, y: event.nativeEvent.pageY}
    : undefined;

export const Tappable: FC<Props> = ({
  label,
  role = 'button',
  checked,
  expanded,
  onPress,
  onLayout,
  style,
  children,
}) => {
  const [busy, setBusy] = useState(false);
  const {runTap} = useAction(setBusy);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-expanded={expanded}
      aria-busy={busy}
      onPress={event => runTap(placeOf(event), onPress)}
      onLayout={onLayout}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}>
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET},
  pressed: {opacity: 0.6},
});
