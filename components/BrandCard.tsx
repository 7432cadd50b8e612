import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/sizes';
import {AppText} from './AppText';
import {Card} from './Card';
import {Logo} from './Logo';
import {NavyTheme} from './NavyTheme';

export const BrandCard: FC<{title: string; text: string}> = ({title, text}) => (
  <NavyTheme>
    <Card>
      <View style={styles.content}>
        <Logo size={56} />
        <AppText role="heading" size="title" bold centred>
          {title}
        </AppText>
        <AppText size="detail" color="muted" centred>
          {text}
        </AppText>
      </View>
    </Card>
  </NavyTheme>
);

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: space.xs, paddingBottom: space.s},
});
