import type {FC} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {spoken} from '../../i18n/lists';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Tappable} from '../Tappable';
import {FieldBox} from './FieldBox';
import {messages} from './messages';
import type {BoundField} from './useBoundField';

interface Props {
  field: BoundField;
  /** The value in words or, while there is none, what to do. */
  text: string;
  icon: IconName;
  active?: boolean;
  onPress(): unknown;
}

/** A field whose value is picked, not typed. An optional one can be cleared. */
export const FieldButton: FC<Props> = ({
  field,
  text,
  icon,
  active,
  onPress,
}) => {
  const {t} = useLocale();
  const canClear = field.value !== '' && !field.required;
  const open = (): unknown => {
    Keyboard.dismiss();
    return onPress();
  };
  return (
    <FieldBox field={field} active={active}>
      <Tappable
        label={spoken(field.spokenLabel, text)}
        onPress={open}
        style={styles.button}>
        <AppText color={field.value ? 'text' : 'muted'}>{text}</AppText>
        {!canClear && <Icon name={icon} />}
      </Tappable>
      {canClear && (
        <IconButton
          icon="close-circle"
          label={t(messages.clearField, {label: field.label})}
          onPress={() => field.pick('')}
        />
      )}
    </FieldBox>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
});
