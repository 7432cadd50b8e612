import type {FC} from 'react';
import {displayName} from '../../app.json';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {common} from '../../components/messages';
import {ScrollScreen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useLocale} from '../../helpers/locale';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {useNavigation} from '../../helpers/useNavigation';
import {useTopBar} from '../../helpers/useTopBar';
import {loadStoredState, resetDeviceSettings} from '../../store/lifecycle';
import {selectSession} from '../../store/session';
import {messages} from './messages';

const CAUSES = {
  unreadable: messages.unreadable,
  corrupt: messages.corrupt,
  newerVersion: messages.newerVersion,
};

export const Recovery: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {loadFailure} = useSelect(selectSession);
  useTopBar({title: displayName});

  if (!loadFailure) {
    return null;
  }
  const {key, cause} = loadFailure;
  // Data from a newer version is whole, so nothing here may replace it.
  const mayReplace = cause !== 'newerVersion';

  return (
    <ScrollScreen>
      <EmptyState
        icon="database"
        title={t(
          key === 'logbook' ? messages.logbookTitle : messages.deviceTitle,
        )}
        text={t(CAUSES[cause])}>
        <Button
          icon="reload"
          label={t(common.retry)}
          onPress={() => dispatch(loadStoredState())}
        />
        {mayReplace && key === 'logbook' && (
          <Button
            look="secondary"
            label={t(common.restoreBackup)}
            onPress={() => navigation.present({screen: 'Restore'})}
          />
        )}
        {mayReplace && key === 'device' && (
          <Section note={t(messages.resetNote)}>
            <Button
              look="secondary"
              label={t(messages.reset)}
              onPress={() => dispatch(resetDeviceSettings())}
            />
          </Section>
        )}
      </EmptyState>
    </ScrollScreen>
  );
};
