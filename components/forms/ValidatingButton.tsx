import type {ReactElement} from 'react';
import {Button} from '../Button';
import type {IconName} from '../Icon';
import {useWhenValid} from './useWhenValid';

interface Props<Values> {
  icon: IconName;
  label: string;
  onPress(values: Values): unknown;
}

export const ValidatingButton = <Values,>({
  onPress,
  ...button
}: Props<Values>): ReactElement => {
  const whenValid = useWhenValid<Values>();
  return (
    <Button
      grow
      variant="secondary"
      {...button}
      onPress={() => whenValid(onPress)}
    />
  );
};
