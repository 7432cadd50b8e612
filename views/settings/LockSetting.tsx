import {type FC, useState} from 'react';
import {Banner} from '../../components/Banner';
import {RowCard} from '../../components/Card';
import {common} from '../../components/messages';
import {SwitchRow} from '../../components/Row';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import type {AuthResult} from '../../services/authenticator';
import {selectDevice} from '../../store/device';
import {setLockEnabled} from '../../store/lock/authenticate';
import {messages} from './messages';

export const LockSetting: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const {lockEnabled} = useSelect(selectDevice);
  const [check, setCheck] = useState<AuthResult>();
  return (
    <>
      <RowCard>
        <SwitchRow
          icon="lock"
          title={t(messages.lock)}
          detail={t(messages.lockDetail)}
          value={lockEnabled}
          onChange={async enabled =>
            setCheck(await dispatch(setLockEnabled(enabled)))
          }
        />
      </RowCard>
      {check === 'noPasscode' && (
        <Banner kind="error" text={t(common.noPasscode)} />
      )}
      {check === 'failed' && (
        <Banner kind="error" text={t(messages.lockFailed)} />
      )}
    </>
  );
};
