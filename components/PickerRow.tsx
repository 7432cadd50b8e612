import type {ReactElement} from 'react';
import {useNavigation} from '../helpers/useNavigation';
import type {IconName} from './Icon';
import {ButtonRow} from './Row';

interface Props<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  selected: Value;
  onPick(value: Value): void;
}

export const PickerRow = <Value extends string>({
  icon,
  title,
  values,
  labelOf,
  selected,
  onPick,
}: Props<Value>): ReactElement => {
  const navigation = useNavigation();
  const open = (): Promise<void> => {
    const options = values.map(value => ({value, label: labelOf(value)}));
    return navigation.push({
      screen: 'Picker',
      title,
      options,
      selected,
      onPick,
    });
  };
  return (
    <ButtonRow
      icon={icon}
      title={title}
      detail={labelOf(selected)}
      onPress={open}
    />
  );
};
