import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme/sizes';
import {AppText} from './AppText';

/** Above a group of rows that run from edge to edge. */
export const ListHeading: FC<{title: string}> = ({title}) => (
  <AppText role="heading" size="detail" bold style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
});
