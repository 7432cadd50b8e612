import type {FC, PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../theme/sizes';
import {Chip} from './Chip';

interface ChipsProps {
  label: string;
  role?: 'group' | 'radiogroup';
  /** On one line that scrolls, instead of wrapping. */
  scrolls?: boolean;
}

export const Chips: FC<PropsWithChildren<ChipsProps>> = ({
  label,
  role = 'group',
  scrolls,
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
}: ChoiceProps<Value>): ReactElement => (
  <Chips role="radiogroup" {...chips}>
    {values.map(value => (
      <Chip
        key={String(value)}
        role="radio"
        label={labelOf(value)}
        checked={value === selected}
        onPress={() => onPick(value)}
      />
    ))}
  </Chips>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', columnGap: space.s},
  wraps: {flexWrap: 'wrap'},
  scroller: {flexGrow: 0},
});
