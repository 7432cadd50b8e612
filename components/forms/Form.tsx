import {
  Formik,
  type FormikValues,
  validateYupSchema,
  yupToFormErrors,
} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {object, type ObjectShape} from 'yup';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import type {Locale} from '../../i18n/locale';
import type {Day} from '../../logbook/days';
import {selectToday} from '../../store/session';

interface Props<Values> {
  /** In the order of the fields on screen: a failed save scrolls to the first error. */
  initialValues: Values;
  rules?(locale: Locale, today: Day): ObjectShape;
  onSubmit?(values: Values): unknown;
  children: ReactNode;
}

export const Form = <Values extends FormikValues>({
  initialValues,
  rules,
  onSubmit,
  children,
}: Props<Values>): ReactElement => {
  const locale = useLocale();
  const today = useSelect(selectToday);
  const validate = (values: Values): Promise<object> =>
    validateYupSchema(values, object(rules?.(locale, today)), false, {
      initialValues,
    }).then(() => ({}), yupToFormErrors);
  return (
    <Formik
      initialValues={initialValues}
      validate={validate}
      validateOnChange={false}
      onSubmit={async values => onSubmit?.(values)}>
      <>{children}</>
    </Formik>
  );
};
