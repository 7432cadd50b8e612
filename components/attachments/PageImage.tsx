import type {FC} from 'react';
import {Image, type ImageStyle, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useSelect} from '../../helpers/store';
import {themedSheet} from '../../helpers/theme';
import type {Page} from '../../logbook/attachments/pages';
import type {ImageSize} from '../../services/images';
import type {PageImageSize} from '../../store/attachments/pageImages';
import {selectIsSyncing} from '../../store/sync/selectors';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {messages} from './messages';
import {usePageImage} from './usePageImage';

interface Props {
  page: Page;
  /** `full` is whole and sharp, for zooming. A thumbnail fills its box. */
  size: PageImageSize;
  box: ImageSize;
}

/** iOS decodes an image at its view's size, so this is twice as large, scaled back. */
const sharpAt = ({width, height}: ImageSize): ImageStyle => ({
  width: 2 * width,
  height: 2 * height,
  marginHorizontal: -width / 2,
  marginVertical: -height / 2,
  transform: [{scale: 0.5}],
});

export const PageImage: FC<Props> = ({page, size, box}) => {
  const {t} = useLocale();
  const styles = useSheet();
  const image = usePageImage(page, size);
  const isOnItsWay = useSelect(selectIsSyncing) && image.status === 'missing';

  if (image.status === 'ready') {
    return size === 'full' ? (
      <Image
        testID="page-image"
        source={{uri: image.uri}}
        resizeMode="contain"
        resizeMethod="resize"
        style={sharpAt(box)}
      />
    ) : (
      <Image testID="page-image" source={{uri: image.uri}} style={box} />
    );
  }
  if (image.status === 'loading') {
    return <View style={box} />;
  }
  const reason =
    image.status === 'missing' ? messages.missing : messages.notShown;
  return (
    <View style={[styles.placeholder, box]}>
      <Icon name={isOnItsWay ? 'cloud-download' : 'file-unknown'} size={24} />
      <AppText size="caption" color="muted" centred maxFontSize={16}>
        {t(isOnItsWay ? messages.onItsWay : reason)}
      </AppText>
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.background,
  },
}));
