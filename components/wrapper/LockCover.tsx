import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {selectLock} from '../../store/lock';
import {checkOwner} from '../../store/owner/checkOwner';
import {space} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Mark} from '../Mark';
import {common} from '../messages';
import {ScrollScreen} from '../Screen';
import {messages} from './messages';

export const LockCover: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const {unlocked, lastCheck} = useSelect(selectLock);
  const hasFailed = lastCheck !== undefined && lastCheck !== 'passed';

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollScreen
        footer={
          !unlocked && (
            <Button
              grow
              icon="unlock"
              label={t(hasFailed ? common.retry : messages.unlock)}
              onPress={() => dispatch(checkOwner())}
            />
          )
        }>
        <View style={styles.centre}>
          <Mark size={96} />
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
        {!unlocked && lastCheck === 'failed' && (
          <Banner kind="error" text={t(messages.unlockFailed)} />
        )}
        {!unlocked && lastCheck === 'noPasscode' && (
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
