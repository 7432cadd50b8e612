import {Children, type FC, isValidElement, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {themedSheet} from '../helpers/theme';
import {radius, space} from '../theme/sizes';

export const Card: FC<PropsWithChildren> = ({children}) => {
  const styles = useSheet();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
};

/** For rows, which bring their own padding: draws a line between them. */
export const RowCard: FC<PropsWithChildren> = ({children}) => {
  const styles = useSheet();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
};

const useSheet = themedSheet(colors => ({
  card: {backgroundColor: colors.card, borderRadius: radius.card},
  padded: {padding: space.l, gap: space.l},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
}));
