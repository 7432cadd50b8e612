import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spoken} from '../i18n/lists';
import {space} from '../theme/sizes';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';
import {RowLine} from './RowLine';

interface Props extends PropsWithChildren {
  name: string;
  /** What the children say. */
  spokenValue: string;
  percent: number;
  note?: string;
}

export const Bar: FC<Props> = ({
  name,
  spokenValue,
  percent,
  note,
  children,
}) => (
  <View
    accessible
    aria-label={spoken(name, spokenValue, note)}
    style={styles.bar}>
    <RowLine end={children}>
      <AppText size="detail">{name}</AppText>
    </RowLine>
    <View aria-hidden>
      <ProgressBar label={name} percent={percent} />
    </View>
    {note ? (
      <AppText size="caption" color="muted">
        {note}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({bar: {gap: space.xs}});
