import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {ChipChoice} from '../Chips';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, useBoundField} from './useBoundField';

interface Props<Value> extends FieldProps {
  values: readonly Value[];
  labelOf(value: Value): string;
  /** Keeps the choices on one line. */
  scrolls?: boolean;
}

/** Whether the user has made this choice. `touched` cannot tell: a refused save touches every field. */
export const useIsChosen = (name: string): boolean =>
  Boolean(useFormikContext().status?.[name]);

export const ChoiceField = <Value extends string>({
  values,
  labelOf,
  scrolls,
  ...props
}: Props<Value>): ReactElement => {
  const field = useBoundField(props);
  const {status, setStatus} = useFormikContext();
  const choose = (value: string): void => {
    setStatus({...status, [props.name]: true});
    field.pick(value);
  };
  return (
    <FieldFrame field={field}>
      <ChipChoice<string>
        label={field.label}
        values={values}
        labelOf={labelOf}
        scrolls={scrolls}
        selected={field.value}
        onPick={choose}
      />
    </FieldFrame>
  );
};
