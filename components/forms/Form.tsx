import {Formik, type FormikValues} from 'formik';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {object, type ObjectShape} from 'yup';
import {useLocale} from '../../helpers/locale';
import type {Locale} from '../../i18n/locale';

interface Props<Values> {
  /** In the order of the fields on screen: a failed save scrolls to the first error. */
  initialValues: Values;
  rules?(locale: Locale): ObjectShape;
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
  const schema = useMemo(() => object(rules?.(locale)), [rules, locale]);
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      validateOnChange={false}
      onSubmit={async values => onSubmit?.(values)}>
      <>{children}</>
    </Formik>
  );
};
