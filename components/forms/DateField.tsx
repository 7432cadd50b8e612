import {type FC, memo, type PropsWithChildren, useState} from 'react';
import {Keyboard} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useNativeViews} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {asDay, type Day} from '../../logbook/days';
import {readDate} from '../../logbook/reader/readDate';
import {selectIsLocked} from '../../store/lock/selectors';
import {selectToday} from '../../store/session';
import {IconButton} from '../IconButton';
import {Pinned} from '../Pinned';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import {FieldInput} from './FieldInput';
import {messages} from './messages';
import {type BoundField, type FieldProps, useBoundField} from './useBoundField';

const IN_FULL: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
};

// A whole date has to fit beside the two buttons.
const MAX_FONT_SIZE = 21;

interface Props extends PropsWithChildren {
  /** Where the picker starts while the field is empty, if not today. */
  near?: Day;
}

const BoundDate = memo<Props & {field: BoundField}>(
  ({field, near, children}) => {
    const {t, date, tag} = useLocale();
    const {DatePicker} = useNativeViews();
    const today = useSelect(selectToday);
    const isLocked = useSelect(selectIsLocked);
    const [open, setOpen] = useState(false);
    const [focused, setFocused] = useState(false);
    const [typed, setTyped] = useState<string>();
    const {label} = field;
    const day = asDay(field.value);

    // Android's dialog has a window of its own, above the lock.
    if (open && isLocked) {
      setOpen(false);
    }

    // The form holds the day or, until there is one, the text, which its rules refuse.
    const type = (text: string): void => {
      setTyped(text);
      field.type(readDate(text, today) ?? text.trim());
    };
    const leave = (): void => {
      setFocused(false);
      setTyped(undefined);
      field.leave();
    };
    const togglePicker = (): void => {
      Keyboard.dismiss();
      setOpen(!open);
    };
    const isTyping =
      typed !== undefined &&
      (readDate(typed, today) ?? typed.trim()) === field.value;
    const settledText = day ? date(day) : field.value;

    return (
      <FieldFrame
        field={isTyping && day ? {...field, hint: date(day, IN_FULL)} : field}
        shortcuts={children}>
        <FieldBox field={field} active={open || focused}>
          <Pinned maxFontSize={MAX_FONT_SIZE}>
            <FieldInput
              aria-label={field.spokenLabel}
              placeholder={t(messages.datePlaceholder)}
              value={isTyping ? typed : settledText}
              keyboardType="numbers-and-punctuation"
              autoCapitalize="none"
              autoCorrect={false}
              selectTextOnFocus
              onChangeText={type}
              onFocus={() => setFocused(true)}
              onBlur={leave}
            />
          </Pinned>
          {field.value !== '' && !field.required && (
            <IconButton
              icon="close-circle"
              label={t(messages.clearField, {label})}
              onPress={() => field.pick('')}
            />
          )}
          <IconButton
            icon="calendar"
            label={t(messages.chooseDate, {label})}
            onPress={togglePicker}
          />
        </FieldBox>
        {open && (
          <DatePicker
            day={day ?? near ?? today}
            label={label}
            doneLabel={t(messages.done)}
            localeTag={tag}
            onPick={field.pick}
            onClose={() => setOpen(false)}
          />
        )}
      </FieldFrame>
    );
  },
);

/** A date that is typed or picked. Its children are shortcuts to other dates. */
export const DateField: FC<Props & FieldProps> = props => (
  <BoundDate {...props} field={useBoundField(props)} />
);
