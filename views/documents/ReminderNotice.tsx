import type {FC} from 'react';
import {Banner} from '../../components/Banner';
import {common} from '../../components/messages';
import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {deviceChanged, selectDevice} from '../../store/device';
import {selectCurrentDocuments} from '../../store/logbook';
import {askForNotifications} from '../../store/reminders/reminders';
import {selectNotificationPermission} from '../../store/selectors';
import {selectSession} from '../../store/session';
import {messages} from './messages';

const PausingNotice: FC = () => {
  const {t} = useLocale();
  const {system} = useServices();
  const dispatch = useStoreDispatch();
  const isDue = useSelect(
    state =>
      !selectDevice(state).pausingNoticeSeen &&
      selectCurrentDocuments(state).length > 0,
  );

  const dismiss = (): void => {
    dispatch(deviceChanged({pausingNoticeSeen: true}));
  };
  const actions = [
    {
      label: t(common.openSettings),
      onPress: () => system.openSettings().then(dismiss),
    },
    {label: t(messages.gotIt), onPress: dismiss},
  ];

  return system.platform === 'android' && isDue ? (
    <Banner
      kind="info"
      title={t(messages.pausingTitle)}
      text={t(messages.pausing)}
      actions={actions}
    />
  ) : null;
};

/** Tells of the first thing, if any, that stands between the user and a reminder. */
export const ReminderNotice: FC = () => {
  const {t} = useLocale();
  const {system} = useServices();
  const dispatch = useStoreDispatch();
  const permission = useSelect(selectNotificationPermission);
  const hasFailed = useSelect(state => selectSession(state).remindersFailed);

  if (permission === 'denied' || permission === 'undecided') {
    const action =
      permission === 'denied'
        ? {label: t(common.openSettings), onPress: system.openSettings}
        : {
            label: t(messages.turnOn),
            onPress: () => dispatch(askForNotifications()),
          };
    return (
      <Banner
        kind="warning"
        title={t(messages.notificationsOffTitle)}
        text={t(messages.notificationsOff)}
        actions={[action]}
      />
    );
  }
  return hasFailed ? (
    <Banner kind="error" text={t(messages.remindersFailed)} />
  ) : (
    <PausingNotice />
  );
};
