import type {FC} from 'react';
import {View} from 'react-native';
import {spoken} from '../i18n/lists';
import {AppText} from './AppText';
import {Spread} from './Spread';

/** A label and its value. Left out when there is no value. */
export const Fact: FC<{label: string; value?: string}> = ({label, value}) =>
  value ? (
    <View accessible aria-label={spoken(label, value)}>
      <Spread>
        <AppText size="detail" color="muted">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </Spread>
    </View>
  ) : null;
