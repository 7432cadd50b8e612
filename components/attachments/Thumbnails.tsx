import type {FC} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {themedSheet} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import {radius, space} from '../../theme/sizes';
import {messages} from '../documents/messages';
import {IconButton} from '../IconButton';
import {Tappable} from '../Tappable';
import {PageImage} from './PageImage';

const THUMBNAIL_SIZE = {width: 96, height: 128};

interface Props {
  paths: string[];
  /** Names a page's file when it is shared. */
  title: string;
  onRemove?(path: string): void;
}

export const Thumbnails: FC<Props> = ({paths, title, onRemove}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const styles = useSheet();
  return (
    <View style={styles.pages}>
      {paths.map((path, index) => (
        <View key={path} style={styles.page}>
          <Tappable
            label={t(messages.page, {page: index + 1})}
            onPress={() =>
              navigation.present({
                screen: 'AttachmentViewer',
                paths,
                first: index,
                title,
              })
            }>
            <PageImage path={path} size={THUMBNAIL_SIZE} />
          </Tappable>
          {onRemove && (
            <IconButton
              icon="delete"
              label={t(messages.removePage, {page: index + 1})}
              onPress={() => onRemove(path)}
            />
          )}
        </View>
      ))}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  pages: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  page: {
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
  },
}));
