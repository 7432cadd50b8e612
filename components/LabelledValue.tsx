import type {FC} from 'react';
import {View} from 'react-native';
import {spoken} from '../i18n/lists';
import {AppText} from './AppText';
import {FigureText} from './FigureText';
import {SpaceBetween} from './SpaceBetween';

/** A label and its value. Left out when there is no value. */
export const LabelledValue: FC<{label: string; value?: string}> = ({
  label,
  value,
}) =>
  value ? (
    <View accessible aria-label={spoken(label, value)}>
      <SpaceBetween>
        <AppText size="detail" color="muted">
          {label}
        </AppText>
        <FigureText selectable>{value}</FigureText>
      </SpaceBetween>
    </View>
  ) : null;
