import type {FC} from 'react';
import {useLocale} from '../../helpers/locale';
import {useNavigation} from '../../helpers/useNavigation';
import type {PickerOption} from '../../services/navigator';
import {FieldButton} from './FieldButton';
import {FieldFrame} from './FieldFrame';
import {messages} from './messages';
import {type FieldProps, useBoundField} from './useBoundField';

interface Props extends FieldProps {
  /** Called only when the list opens, since it can be long. */
  options(): PickerOption[];
  textOf?(value: string): string;
}

export const ListField: FC<Props> = ({options, textOf = String, ...props}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const field = useBoundField(props);
  const open = (): Promise<void> =>
    navigation.push({
      screen: 'Picker',
      title: field.label,
      options: options(),
      selected: field.value,
      onPick: field.pick,
    });
  return (
    <FieldFrame field={field}>
      <FieldButton
        field={field}
        text={field.value ? textOf(field.value) : t(messages.choose)}
        icon="unordered-list"
        onPress={open}
      />
    </FieldFrame>
  );
};
