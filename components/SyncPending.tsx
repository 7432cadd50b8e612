import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../helpers/locale';
import {useSelect} from '../helpers/store';
import {selectIsSyncPending} from '../store/sync/selectors';
import {space} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {common} from './messages';

/** Sits in a screen's footer, where coming and going moves no row of the list. */
export const SyncPending: FC = () => {
  const {t} = useLocale();
  return useSelect(selectIsSyncPending) ? (
    <View style={styles.label}>
      <Icon name="cloud-sync" size={16} />
      <AppText size="caption" color="muted">
        {t(common.syncPending)}
      </AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    width: '100%',
  },
});
