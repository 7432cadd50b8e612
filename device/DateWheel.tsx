import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {PlatformColor, Pressable, StyleSheet, Text, View} from 'react-native';
import {dayOf} from '../logbook/days';
import type {DatePickerProps} from '../services/nativeViews';
import {localNoonOn} from './localNoon';

/** The wheel is the only picker on iOS that follows the app's language. */
export const DateWheel = ({
  day,
  label,
  doneLabel,
  localeTag,
  onPick,
  onClose,
}: DatePickerProps): ReactElement => {
  const confirm = (): void => {
    onPick(day);
    onClose();
  };

  return (
    <View style={styles.picker}>
      <DateTimePicker
        accessibilityLabel={label}
        mode="date"
        display="spinner"
        locale={localeTag}
        value={localNoonOn(day)}
        // Picked at every turn, since the user may tap Save without Done.
        onValueChange={(_event, date) => onPick(dayOf(date))}
      />
      <Pressable
        accessibilityRole="button"
        onPress={confirm}
        style={({pressed}) => [styles.done, pressed && styles.pressed]}>
        <Text style={styles.doneLabel}>{doneLabel}</Text>
      </Pressable>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: {alignItems: 'center'},
  done: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 16,
  },
  pressed: {opacity: 0.5},
  doneLabel: {color: PlatformColor('link'), fontSize: 17, fontWeight: '600'},
});
