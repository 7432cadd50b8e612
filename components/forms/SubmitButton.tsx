import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Button} from '../Button';

export const SubmitButton: FC<{label: string}> = ({label}) => (
  <Button grow label={label} onPress={useFormikContext().submitForm} />
);
