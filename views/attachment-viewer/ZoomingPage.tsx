import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ResumableZoom} from 'react-native-zoom-toolkit';
import {PageImage} from '../../components/attachments/PageImage';
import {brand} from '../../theme/colors';

export const ZoomingPage: FC<{path: string; label: string}> = ({
  path,
  label,
}) => {
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setLayout(event.nativeEvent.layout)}
      style={styles.stage}>
      <GestureHandlerRootView>
        <ResumableZoom key={path}>
          <PageImage full path={path} size={{width, height}} />
        </ResumableZoom>
      </GestureHandlerRootView>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: brand.viewer},
});
