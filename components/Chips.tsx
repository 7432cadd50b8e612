import {
  type FC,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {space, TOUCH_TARGET} from '../theme/sizes';
import {Chip} from './Chip';

interface ChipsProps {
  label: string;
  role?: 'group' | 'radiogroup';
  /** On one line that scrolls, instead of wrapping. */
  scrolls?: boolean;
  scroller?: RefObject<ScrollView | null>;
}

export const Chips: FC<PropsWithChildren<ChipsProps>> = ({
  label,
  role = 'group',
  scrolls,
  scroller,
  children,
}) => {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.line, !scrolls && styles.wraps]}>
      {children}
    </View>
  );
  return scrolls ? (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

interface ChoiceProps<Value> extends Omit<ChipsProps, 'role'> {
  values: readonly Value[];
  labelOf(value: Value): string;
  selected: Value;
  onPick(value: NoInfer<Value>): unknown;
}

export const ChipChoice = <Value,>({
  values,
  labelOf,
  selected,
  onPick,
  ...chips
}: ChoiceProps<Value>): ReactElement => {
  const scroller = useRef<ScrollView>(null);
  const [lefts] = useState(() => new Map<Value, number>());

  const scrollToSelected = useCallback(() => {
    // A little of the chip before it stays in sight, to show that there is more.
    scroller.current?.scrollTo({
      x: Math.max(0, (lefts.get(selected) ?? 0) - TOUCH_TARGET),
    });
  }, [lefts, selected]);
  useEffect(scrollToSelected, [scrollToSelected]);

  const noteLayout = (value: Value, event: LayoutChangeEvent): void => {
    lefts.set(value, event.nativeEvent.layout.x);
    if (value === selected) {
      scrollToSelected();
    }
  };

  return (
    <Chips role="radiogroup" scroller={scroller} {...chips}>
      {values.map(value => (
        <Chip
          key={String(value)}
          role="radio"
          label={labelOf(value)}
          checked={value === selected}
          onPress={() => onPick(value)}
          onLayout={
            chips.scrolls ? event => noteLayout(value, event) : undefined
          }
        />
      ))}
    </Chips>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', columnGap: space.s},
  wraps: {flexWrap: 'wrap'},
  scroller: {flexGrow: 0},
});
