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
import {loadStoredState} from '../../store/lifecycle';
import {confirmReplace, resetDeviceSettings} from '../../store/recovery';
import {selectSession} from '../../store/session';
import {messages} from './messages';

const REASONS = {
  unreadable: messages.unreadable,
  corrupt: messages.corrupt,
  newerVersion: messages.newerVersion,
};

export const Recovery: FC = () => {
  const {t} = useLocale();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const {loadError} = useSelect(selectSession);
  useTopBar({title: displayName});

  if (!loadError) {
    return null;
  }
  const {key, reason} = loadError;
  // Data from a newer version is whole, so nothing here may replace it.
  const mayReplace = reason !== 'newerVersion';

  const restore = async (): Promise<void> => {
    if (await dispatch(confirmReplace())) {
      await navigation.present({screen: 'Restore'});
    }
  };

  return (
    <ScrollScreen>
      <EmptyState
        icon="database"
        title={t(
          key === 'logbook' ? messages.logbookTitle : messages.deviceTitle,
        )}
        text={t(REASONS[reason])}>
        <Button
          icon="reload"
          label={t(common.retry)}
          onPress={() => dispatch(loadStoredState())}
        />
        {mayReplace && key === 'logbook' && (
          <Button
            variant="secondary"
            label={t(common.restoreBackup)}
            onPress={restore}
          />
        )}
        {mayReplace && key === 'device' && (
          <Section note={t(messages.resetNote)}>
            <Button
              variant="secondary"
              label={t(messages.reset)}
              onPress={() => dispatch(resetDeviceSettings())}
            />
          </Section>
        )}
      </EmptyState>
    </ScrollScreen>
  );
};
