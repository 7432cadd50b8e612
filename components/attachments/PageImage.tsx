import {type FC, useState} from 'react';
import {Image, type ImageStyle, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect} from '../../helpers/store';
import {themedSheet} from '../../helpers/theme';
import {selectIsSyncing} from '../../store/selectors';
import {selectSession} from '../../store/session';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {messages} from '../documents/messages';
import {Icon} from '../Icon';

interface Props {
  path: string;
  /** Whole and at full resolution, for zooming. Otherwise cropped and scaled down. */
  full?: boolean;
  size: {width: number; height: number};
}

/** iOS decodes a picture at its view's size, so this is twice as large, scaled back. */
const sharpAt = ({width, height}: Props['size']): ImageStyle => ({
  width: 2 * width,
  height: 2 * height,
  marginHorizontal: -width / 2,
  marginVertical: -height / 2,
  transform: [{scale: 0.5}],
});

export const PageImage: FC<Props> = ({path, full, size}) => {
  const {t} = useLocale();
  const {files} = useServices();
  const styles = useSheet();
  const isSyncing = useSelect(selectIsSyncing);
  const arrivals = useSelect(state => selectSession(state).imageArrivals);
  const attempt = `${path} ${arrivals}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  if (failedAttempt === attempt) {
    return (
      <View
        style={[
          styles.placeholder,
          {width: size.width, minHeight: size.height},
        ]}>
        <Icon name={isSyncing ? 'cloud-download' : 'file-unknown'} size={24} />
        <AppText size="caption" color="muted" centred>
          {t(isSyncing ? messages.imageOnItsWay : messages.imageMissing)}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      testID="page-image"
      source={{uri: files.uriOf(path)}}
      resizeMode={full ? 'contain' : 'cover'}
      resizeMethod={full ? 'none' : 'resize'}
      onError={() => setFailedAttempt(attempt)}
      style={full ? sharpAt(size) : size}
    />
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
