import type {FC, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {NavyTheme} from '../../components/NavyTheme';
import {useLocale} from '../../helpers/locale';
import {useNativeViews} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import type {CameraHandle} from '../../services/nativeViews';
import {selectIsInBackground, selectIsLocked} from '../../store/lock/selectors';
import {brand} from '../../theme/colors';
import {MAX_PINNED_FONT_SIZE, space} from '../../theme/sizes';
import {messages} from './messages';

interface Props {
  camera: Ref<CameraHandle>;
  onError(): void;
}

export const Viewfinder: FC<Props> = ({camera, onError}) => {
  const {t} = useLocale();
  const {Camera} = useNativeViews();
  const isInView = useSelect(
    state => !selectIsLocked(state) && !selectIsInBackground(state),
  );
  return (
    <View style={styles.viewfinder}>
      <View style={styles.viewfinder}>
        <Camera ref={camera} active={isInView} onError={onError} />
      </View>
      <NavyTheme>
        <AppText
          size="caption"
          centred
          maxFontSize={MAX_PINNED_FONT_SIZE}
          style={styles.help}>
          {t(messages.help)} {t(messages.latinOnly)}
        </AppText>
      </NavyTheme>
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {flex: 1, backgroundColor: brand.viewer},
  help: {padding: space.m},
});
