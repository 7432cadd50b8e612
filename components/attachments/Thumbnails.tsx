import type {FC} from 'react';
import {View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {themedSheet} from '../../helpers/theme';
import {useNavigation} from '../../helpers/useNavigation';
import type {AttachmentFile} from '../../logbook/attachments/edits';
import {brand} from '../../theme/colors';
import {radius, space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Tappable} from '../Tappable';
import {messages} from './messages';
import {PageImage} from './PageImage';

const BOX = {width: 96, height: 128};

interface Props {
  files: AttachmentFile[];
  /** Names a file when it is shared. */
  title: string;
  onRemove?(path: string): void;
}

export const Thumbnails: FC<Props> = ({files, title, onRemove}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const styles = useSheet();
  return (
    <View style={styles.all}>
      {files.map((file, index) => {
        const values = {page: index + 1, pages: file.pageCount ?? 1};
        const isPdf = file.mime === 'application/pdf';
        const label = t(isPdf ? messages.pdf : messages.page, values);
        return (
          <View key={file.path} style={styles.one}>
            <Tappable
              label={label}
              onPress={() =>
                navigation.present({
                  screen: 'AttachmentViewer',
                  files,
                  first: index,
                  title,
                })
              }>
              <PageImage page={{file, index: 0}} size="thumbnail" box={BOX} />
              {isPdf && (
                <AppText
                  size="caption"
                  centred
                  maxFontSize={14}
                  style={styles.badge}>
                  {label}
                </AppText>
              )}
            </Tappable>
            {onRemove && (
              <IconButton
                icon="delete"
                label={t(
                  isPdf ? messages.removePdf : messages.removePage,
                  values,
                )}
                onPress={() => onRemove(file.path)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  all: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m},
  one: {
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.field,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: 2,
    color: brand.onNavy,
    backgroundColor: brand.navy,
  },
}));
