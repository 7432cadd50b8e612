import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {authenticate} from '../../store/lock/authenticate';
import {selectLock} from '../../store/lock/slice';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Logo} from '../Logo';
import {common} from '../messages';
import {ScrollScreen} from '../Screen';
import {messages} from './messages';

export const LockCover: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const {unlocked, lastResult} = useSelect(selectLock);
  const hasFailed = lastResult !== undefined && lastResult !== 'passed';

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollScreen
        footer={
          !unlocked && (
            <Button
              grow
              icon="unlock"
              label={t(hasFailed ? common.retry : messages.unlock)}
              onPress={() => dispatch(authenticate())}
            />
          )
        }>
        <View style={styles.centre}>
          <Logo size={96} />
          {!unlocked && (
            <>
              <AppText role="heading" size="title" bold centred>
                {t(messages.locked)}
              </AppText>
              <AppText size="detail" color="muted" centred>
                {t(messages.lockedHint)}
              </AppText>
            </>
          )}
        </View>
        {!unlocked && lastResult === 'failed' && (
          <Banner kind="error" text={t(messages.unlockFailed)} />
        )}
        {!unlocked && lastResult === 'noPasscode' && (
          <Banner kind="error" text={t(common.noPasscode)} />
        )}
      </ScrollScreen>
    </View>
  );
};

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingTop: space.xxl,
  },
});
