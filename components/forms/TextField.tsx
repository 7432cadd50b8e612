import {type FC, memo, useState} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {themedSheet} from '../../helpers/theme';
import {fontSize, space, TOUCH_TARGET} from '../../theme/sizes';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import {SuggestionChips} from './SuggestionChips';
import {type BoundField, type FieldProps, useBoundField} from './useBoundField';
import {useScrollAboveKeyboard} from './useScrollAboveKeyboard';

const KEYBOARDS = {
  name: {autoCapitalize: 'words', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  whole: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  notes: {multiline: true, scrollEnabled: false},
} satisfies Record<string, TextInputProps>;

interface Props {
  kind?: keyof typeof KEYBOARDS;
  /** Offered below the field. Any other value is accepted too. */
  suggestions?: string[];
  onSuggestionPicked?(value: string): void;
  autoFocus?: boolean;
}

const BoundText = memo<Props & {field: BoundField}>(
  ({field, kind = 'name', suggestions, onSuggestionPicked, autoFocus}) => {
    const styles = useSheet();
    const [focused, setFocused] = useState(false);
    useScrollAboveKeyboard(
      field.frame,
      focused && Boolean(suggestions || autoFocus),
    );

    const leave = (): void => {
      setFocused(false);
      field.leave();
    };

    const shortcuts = suggestions && (
      <SuggestionChips
        label={field.label}
        typed={field.value}
        suggestions={suggestions}
        onPick={onSuggestionPicked ?? field.type}
      />
    );

    return (
      <FieldFrame field={field} shortcuts={shortcuts}>
        <FieldBox field={field} active={focused}>
          <TextInput
            {...KEYBOARDS[kind]}
            aria-label={field.spokenLabel}
            value={field.value}
            autoFocus={autoFocus}
            onChangeText={field.type}
            onFocus={() => setFocused(true)}
            onBlur={leave}
            style={[styles.input, kind === 'notes' && styles.notes]}
          />
        </FieldBox>
      </FieldFrame>
    );
  },
);

export const TextField: FC<Props & FieldProps> = props => (
  <BoundText {...props} field={useBoundField(props)} />
);

const useSheet = themedSheet(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    color: colors.text,
    fontSize: fontSize.body,
  },
  notes: {minHeight: 2 * TOUCH_TARGET, verticalAlign: 'top'},
}));
