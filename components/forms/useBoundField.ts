import {useFormikContext} from 'formik';
import {useLocale} from '../../helpers/locale';
import type {Message} from '../../i18n/locale';
import {messages} from './messages';

export interface FieldProps {
  name: string;
  label: Message;
  required?: boolean;
  hint?: string;
  /** Shown, but no bar to saving. */
  warning?: string;
  /** Its first value was read from a scan, and is highlighted until changed. */
  suggested?: boolean;
}

export interface BoundField extends Omit<FieldProps, 'label'> {
  label: string;
  spokenLabel: string;
  value: string;
  error?: string;
  isHighlighted: boolean;
  set(value: string): void;
  touch(): void;
  /** Sets a value that is whole at once, and so is checked at once. */
  pick(value: string): void;
}

export const useBoundField = (props: FieldProps): BoundField => {
  const {t} = useLocale();
  const form = useFormikContext();
  const {name, required, hint, warning, suggested = false} = props;
  const {value, initialValue, error, touched} = form.getFieldMeta<string>(name);
  const label = t(props.label);
  return {
    name,
    label,
    required,
    hint,
    warning,
    spokenLabel: required ? t(messages.requiredLabel, {label}) : label,
    value,
    error: touched ? error : undefined,
    isHighlighted: suggested && value !== '' && value === initialValue,
    // Typing raises no error before the field is left, but clears one at once.
    set: next => form.setFieldValue(name, next, !form.isValid),
    touch: () => form.setFieldTouched(name),
    pick: next => {
      form.setFieldTouched(name, true, false);
      form.setFieldValue(name, next, true);
    },
  };
};
