import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {themedSheet, useColors} from '../../helpers/theme';
import type {Page} from '../../logbook/attachments/pages';
import {Icon, type IconName} from '../Icon';
import {usePageImage} from './usePageImage';

const Loaded: FC<{page: Page}> = ({page}) => {
  const image = usePageImage(page, 'thumbnail');
  return image.status === 'ready' ? (
    <Image
      testID="row-thumbnail"
      source={{uri: image.uri}}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};

/** For a row of a list. The icon shows while there is no page to show. */
export const SmallThumbnail: FC<{page?: Page; icon: IconName}> = ({
  page,
  icon,
}) => {
  const colors = useColors();
  return (
    <View style={useSheet().box}>
      <Icon name={icon} color={colors.action} />
      {page && <Loaded page={page} />}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 40,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.divider,
    backgroundColor: colors.actionTint,
  },
}));
