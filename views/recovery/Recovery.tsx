import {type FC, useState} from 'react';
import {displayName} from '../../app.json';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useTopBar} from '../../helpers/useTopBar';
import {showAlert} from '../../store/dialogs/dialogs';
import {loadStoredState} from '../../store/lifecycle';
import {confirmReplace, resetDeviceSettings} from '../../store/recovery';
import {selectSession} from '../../store/session';
import {DamagedLogbook} from './DamagedLogbook';
import {messages} from './messages';

const REASONS = {
  unreadable: messages.unreadable,
  corrupt: messages.corrupt,
  newerVersion: messages.newerVersion,
};

export const Recovery: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const {loadError} = useSelect(selectSession);
  const [hasRetried, setRetried] = useState(false);
  useTopBar({title: displayName});

  if (!loadError) {
    return null;
  }
  const {key, reason, readable} = loadError;
  const damaged = reason === 'corrupt' ? key : undefined;

  const retry = async (): Promise<void> => {
    setRetried(false);
    await dispatch(loadStoredState());
    setRetried(true);
  };

  const resetSettings = async (): Promise<void> => {
    if (
      (await dispatch(confirmReplace())) &&
      !(await dispatch(resetDeviceSettings()))
    ) {
      await dispatch(
        showAlert(messages.restoreProTitle, t(messages.restorePro)),
      );
    }
  };

  // What could not be read, or comes from a newer version, may be whole. Nothing here replaces it.
  return (
    <ScrollScreen>
      <EmptyState
        icon="database"
        title={t(
          damaged === 'device' ? messages.deviceTitle : messages.logbookTitle,
        )}
        text={t(REASONS[reason])}>
        {damaged === 'logbook' && <DamagedLogbook readable={readable} />}
        {damaged === 'device' && (
          <Section note={t(messages.resetNote)}>
            <Button label={t(messages.reset)} onPress={resetSettings} />
          </Section>
        )}
        <Button
          variant={reason === 'corrupt' ? 'plain' : 'primary'}
          icon="reload"
          label={t(common.retry)}
          onPress={retry}
        />
        {hasRetried && <Banner kind="error" text={t(messages.retryFailed)} />}
      </EmptyState>
    </ScrollScreen>
  );
};
