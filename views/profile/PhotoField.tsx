import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {useBoundField} from '../../components/forms/useBoundField';
import {useLocale} from '../../helpers/locale';
import {useStoreDispatch} from '../../helpers/store';
import {pickProfilePhoto} from '../../store/attachments/profilePhoto';
import {radius, space} from '../../theme/sizes';
import {messages} from './messages';

export const PhotoField: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const field = useBoundField({name: 'photo', label: messages.photo});

  const choose = async (): Promise<void> =>
    field.pick((await dispatch(pickProfilePhoto())) ?? field.value);

  return (
    <FieldFrame field={field}>
      <View style={styles.line}>
        {field.value ? (
          <Image
            accessible
            aria-label={field.label}
            source={{uri: `data:image/jpeg;base64,${field.value}`}}
            style={styles.photo}
          />
        ) : null}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="picture"
            label={t(messages.choosePhoto)}
            onPress={choose}
          />
          {field.value ? (
            <Button
              variant="plain"
              label={t(messages.removePhoto)}
              onPress={() => field.pick('')}
            />
          ) : null}
        </View>
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
  },
  photo: {width: 84, height: 108, borderRadius: radius.field},
  buttons: {flexGrow: 1, maxWidth: '100%'},
});
