import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ResumableZoom} from 'react-native-zoom-toolkit';
import type {Page} from '../../logbook/attachments/pages';
import {brand} from '../../theme/colors';
import {PageImage} from './PageImage';

const A4_SHAPE = 297 / 210;

interface Props {
  page: Page;
  label: string;
  /** Starts as wide as the view, to be read and dragged, instead of whole. */
  fillsWidth?: boolean;
}

export const ZoomablePage: FC<Props> = ({page, label, fillsWidth}) => {
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={styles.frame}>
      <GestureHandlerRootView>
        <ResumableZoom key={`${page.file.path} ${page.index}`}>
          <PageImage
            page={page}
            size="full"
            box={{width, height: fillsWidth ? width * A4_SHAPE : height}}
          />
        </ResumableZoom>
      </GestureHandlerRootView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: brand.viewer},
});
