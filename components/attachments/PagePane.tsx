import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useKeyboardShown} from '../../helpers/useKeyboardShown';
import {useNavigation} from '../../helpers/useNavigation';
import type {Page} from '../../logbook/attachments/pages';
import {brand} from '../../theme/colors';
import {radius, space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {NavyTheme} from '../NavyTheme';
import {messages} from './messages';
import {ZoomablePage} from './ZoomablePage';

interface Props {
  pages: Page[];
  /** Which of the pages is shown. */
  place: number;
  onTurn(place: number): void;
  title: string;
}

/** The page, large and zoomable, above the fields that are compared with it. */
export const PagePane: FC<Props> = ({pages, place, onTurn, title}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const page = pages[place];
  const position = t(messages.pageOf, {page: place + 1, pages: pages.length});
  const turn = (step: number): void =>
    onTurn((place + step + pages.length) % pages.length);

  return (
    <NavyTheme>
      <View style={useKeyboardShown() ? styles.short : styles.tall}>
        <ZoomablePage page={page} label={position} fillsWidth />
        <View style={styles.controls}>
          {pages.length > 1 && (
            <>
              <IconButton
                icon="left"
                label={t(messages.previous)}
                onPress={() => turn(-1)}
              />
              <AppText size="caption" aria-hidden>{`${place + 1} / ${
                pages.length
              }`}</AppText>
              <IconButton
                icon="right"
                label={t(messages.next)}
                onPress={() => turn(1)}
              />
            </>
          )}
          <IconButton
            icon="fullscreen"
            label={t(messages.fullScreen)}
            onPress={() =>
              navigation.present({
                screen: 'AttachmentViewer',
                files: [page.file],
                first: 0,
                title,
              })
            }
          />
        </View>
      </View>
    </NavyTheme>
  );
};

const styles = StyleSheet.create({
  tall: {height: '45%'},
  short: {height: '25%'},
  controls: {
    position: 'absolute',
    right: space.s,
    bottom: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: brand.navy,
  },
});
