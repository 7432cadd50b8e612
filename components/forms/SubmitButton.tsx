import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Button} from '../Button';

export const SubmitButton: FC<{
  label: string;
  variant?: 'secondary';
}> = props => (
  <Button grow {...props} onPress={useFormikContext().submitForm} />
);
