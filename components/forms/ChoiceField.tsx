import type {ReactElement} from 'react';
import {ChipChoice} from '../Chips';
import {FieldFrame} from './FieldFrame';
import {type FieldProps, useBoundField} from './useBoundField';

interface Props<Value> extends FieldProps {
  values: readonly Value[];
  labelOf(value: Value): string;
}

export const ChoiceField = <Value extends string>({
  values,
  labelOf,
  ...props
}: Props<Value>): ReactElement => {
  const field = useBoundField(props);
  return (
    <FieldFrame field={field}>
      <ChipChoice<string>
        label={field.label}
        values={values}
        labelOf={labelOf}
        selected={field.value}
        onPick={field.pick}
      />
    </FieldFrame>
  );
};
