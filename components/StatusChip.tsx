import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../helpers/theme';
import type {DocumentStatus} from '../logbook/documents/status';
import {radius, space} from '../theme/sizes';
import {AppText} from './AppText';

export const StatusChip: FC<{tone: DocumentStatus; label: string}> = ({
  tone,
  label,
}) => {
  const {text, background} = useColors().status[tone];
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
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
});
