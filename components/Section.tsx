import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/sizes';
import {AppText} from './AppText';

interface Props extends PropsWithChildren {
  title?: string;
  note?: string;
}

export const Section: FC<Props> = ({title, note, children}) => (
  <View style={styles.section}>
    {title ? (
      <AppText role="heading" bold style={styles.inset}>
        {title}
      </AppText>
    ) : null}
    {children}
    {note ? (
      <AppText size="caption" color="muted" style={styles.inset}>
        {note}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: space.s},
  inset: {paddingHorizontal: space.xs},
});
