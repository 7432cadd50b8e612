import {useFormikContext} from 'formik';
import {type RefObject, useMemo} from 'react';
import type {View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import type {Message} from '../../i18n/locale';
import {messages} from './messages';
import {useScrollToError} from './useScrollToError';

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

export interface BoundField
  extends Pick<FieldProps, 'required' | 'hint' | 'warning'> {
  frame: RefObject<View | null>;
  label: string;
  spokenLabel: string;
  value: string;
  error?: string;
  isHighlighted: boolean;
  /** Typing raises no error before the field is left, but clears one at once. */
  type(value: string): void;
  leave(): void;
  /** A picked value is whole, and so is checked at once. */
  pick(value: string): void;
}

/**
 * Formik re-renders every field at every key. The result stays the same object
 * while this field is unchanged, so a memoised view of it is spared.
 */
export const useBoundField = ({
  name,
  label,
  required,
  hint,
  warning,
  suggested = false,
}: FieldProps): BoundField => {
  const {t} = useLocale();
  const {getFieldMeta, setFieldError, setFieldTouched, setFieldValue} =
    useFormikContext();
  const {
    value,
    initialValue,
    error: message,
    touched,
  } = getFieldMeta<string>(name);
  const error = touched ? message : undefined;
  const isHighlighted = suggested && value !== '' && value === initialValue;
  const frame = useScrollToError(name);

  return useMemo(
    () => ({
      frame,
      label: t(label),
      spokenLabel: required
        ? t(messages.requiredLabel, {label: t(label)})
        : t(label),
      required,
      hint,
      warning,
      value,
      error,
      isHighlighted,
      type: next => setFieldValue(name, next, error !== undefined),
      leave: () => setFieldTouched(name),
      pick: next => {
        setFieldError(name, undefined);
        setFieldTouched(name, true, false);
        setFieldValue(name, next, true);
      },
    }),
    [
      t,
      setFieldError,
      setFieldTouched,
      setFieldValue,
      frame,
      name,
      label,
      required,
      hint,
      warning,
      value,
      error,
      isHighlighted,
    ],
  );
};
