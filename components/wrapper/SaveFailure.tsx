import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {retrySave} from '../../store/lifecycle';
import {selectSession} from '../../store/session';
import {space} from '../../theme/sizes';
import {Banner} from '../Banner';
import {common} from '../messages';
import {messages} from './messages';

export const SaveFailure: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const saveFailed = useSelect(state => selectSession(state).saveFailed);
  return saveFailed ? (
    <SafeAreaView edges={['left', 'right']} style={styles.frame}>
      <Banner
        kind="error"
        title={t(messages.saveFailedTitle)}
        text={t(messages.saveFailed)}
        actions={[
          {label: t(common.retry), onPress: () => dispatch(retrySave())},
        ]}
      />
    </SafeAreaView>
  ) : null;
};

const styles = StyleSheet.create({frame: {padding: space.s}});
