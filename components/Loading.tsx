import type {FC} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {space} from '../theme/sizes';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

interface Props {
  label: string;
  /** From 0 to 1, when it is known. */
  share?: number;
  /** Changes too often to be announced. */
  detail?: string;
}

export const Loading: FC<Props> = ({label, share, detail}) => {
  const colors = useColors();
  useAnnouncement(label);
  return (
    <View style={styles.busy}>
      {share === undefined ? (
        <ActivityIndicator
          size="large"
          color={colors.action}
          accessibilityLabel={label}
        />
      ) : (
        <ProgressBar label={label} percent={Math.round(share * 100)} />
      )}
      <AppText size="detail" color="muted" centred>
        {label}
        {detail && `\n${detail}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  busy: {flexGrow: 1, justifyContent: 'center', gap: space.m, padding: space.l},
});
