import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../helpers/theme';
import type {Tone} from '../theme/colors';
import {radius, space} from '../theme/sizes';
import {AppText} from './AppText';

export const StatusChip: FC<{tone: Tone; label: string}> = ({tone, label}) => {
  const {text, background} = useColors().tones[tone];
  return (
    <View style={[styles.chip, {backgroundColor: background}]}>
      <AppText size="caption" bold style={{color: text}}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.field,
  },
});
