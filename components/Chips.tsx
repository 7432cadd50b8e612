import {
  type FC,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space, TOUCH_TARGET} from '../theme/sizes';
import {Chip} from './Chip';

// Counted from the selected one, which is scrolled to.
const CHIPS_AT_FIRST_PAINT = 6;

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
  const [lefts] = useState(() => new Map<string, number>());
  const selectedLabel = values.includes(selected) ? labelOf(selected) : '';

  const count = useDeferredValue(
    Infinity,
    chips.scrolls ? values.indexOf(selected) + CHIPS_AT_FIRST_PAINT : undefined,
  );

  const scrollToSelected = useCallback(() => {
    const left = lefts.get(selectedLabel);
    if (left !== undefined) {
      // A little of the chip before it stays in sight, to show that there is more.
      scroller.current?.scrollTo({x: Math.max(0, left - TOUCH_TARGET)});
    }
  }, [lefts, selectedLabel]);
  useEffect(scrollToSelected, [scrollToSelected]);

  const noteLeft = useCallback(
    (label: string, left: number) => {
      lefts.set(label, left);
      if (label === selectedLabel) {
        scrollToSelected();
      }
    },
    [lefts, selectedLabel, scrollToSelected],
  );

  return (
    <Chips role="radiogroup" scroller={scroller} {...chips}>
      {values.slice(0, count).map(value => (
        <Chip
          key={String(value)}
          role="radio"
          label={labelOf(value)}
          checked={value === selected}
          onPress={() => onPick(value)}
          onPlaced={chips.scrolls ? noteLeft : undefined}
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
