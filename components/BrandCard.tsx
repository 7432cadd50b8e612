import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/sizes';
import {AppText} from './AppText';
import {Card} from './Card';
import {Mark} from './Mark';
import {OnNavy} from './OnNavy';

export const BrandCard: FC<{title: string; text: string}> = ({title, text}) => (
  <OnNavy>
    <Card>
      <View style={styles.content}>
        <Mark size={56} />
        <AppText role="heading" size="title" bold centred>
          {title}
        </AppText>
        <AppText size="detail" color="muted" centred>
          {text}
        </AppText>
      </View>
    </Card>
  </OnNavy>
);

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: space.xs, paddingBottom: space.s},
});
