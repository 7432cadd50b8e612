import type {FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {retrySave} from '../../store/lifecycle';
import {selectSession} from '../../store/session';
import {space} from '../../theme/sizes';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {common} from '../messages';
import {Pinned} from '../Pinned';
import {messages} from './messages';

/** Pinned above every screen. Its words scroll, so that Retry stays in reach. */
export const SaveFailure: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const saveFailed = useSelect(state => selectSession(state).saveFailed);
  return saveFailed ? (
    <SafeAreaView edges={['left', 'right']} style={styles.frame}>
      <Pinned>
        <ScrollView>
          <Banner
            kind="error"
            title={t(messages.saveFailedTitle)}
            text={t(messages.saveFailed)}
          />
        </ScrollView>
        <Button
          variant="destructive"
          label={t(common.retry)}
          onPress={() => dispatch(retrySave())}
        />
      </Pinned>
    </SafeAreaView>
  ) : null;
};

const styles = StyleSheet.create({
  frame: {maxHeight: '40%', gap: space.xs, padding: space.s},
});
