import {type FC, memo, useState} from 'react';
import type {TextInputProps} from 'react-native';
import {FieldBox} from './FieldBox';
import {FieldFrame} from './FieldFrame';
import {FieldInput} from './FieldInput';
import {SuggestionChips} from './SuggestionChips';
import {type BoundField, type FieldProps, useBoundField} from './useBoundField';
import {useScrollAboveKeyboard} from './useScrollAboveKeyboard';

const KEYBOARDS = {
  name: {autoCapitalize: 'words', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  measure: {
    keyboardType: 'numbers-and-punctuation',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  whole: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  pasted: {
    multiline: true,
    numberOfLines: 5,
    autoCapitalize: 'none',
    autoCorrect: false,
  },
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
          <FieldInput
            {...KEYBOARDS[kind]}
            aria-label={field.spokenLabel}
            value={field.value}
            autoFocus={autoFocus}
            onChangeText={field.type}
            onFocus={() => setFocused(true)}
            onBlur={leave}
          />
        </FieldBox>
      </FieldFrame>
    );
  },
);

export const TextField: FC<Props & FieldProps> = props => (
  <BoundText {...props} field={useBoundField(props)} />
);
