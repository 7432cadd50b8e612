import {useFormikContext} from 'formik';

/** For a second way out of a form. Like Save, it acts only on valid values, and otherwise shows the errors. */
export const useWhenValid = <Values>(): ((
  action: (values: Values) => unknown,
) => Promise<unknown>) => {
  const {values, validateForm, submitForm} = useFormikContext<Values>();
  return async action =>
    Object.keys(await validateForm()).length > 0
      ? submitForm()
      : action(values);
};
