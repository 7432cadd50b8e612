import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {useLocale} from '../helpers/locale';
import {useSelect} from '../helpers/store';
import {FREE_LIMITS} from '../logbook/pro/limits';
import {selectIsPro} from '../store/selectors';
import {AppText} from './AppText';
import {messages} from './messages';

/** Sits in a footer, and shows a free user the limit once it comes near. */
export const FreeLimitNote: FC<{
  what: 'documents' | 'contracts';
  count: number;
}> = ({what, count}) => {
  const {t} = useLocale();
  const limit = FREE_LIMITS[what];
  return !useSelect(selectIsPro) && count >= limit / 2 ? (
    <AppText size="caption" color="muted" centred style={styles.note}>
      {t(count > limit ? messages.overFreeLimit : messages.freeLimit, {
        count,
        limit,
      })}
    </AppText>
  ) : null;
};

const styles = StyleSheet.create({note: {width: '100%'}});
