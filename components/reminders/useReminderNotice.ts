import {useLocale} from '../../helpers/locale';
import {useServices} from '../../helpers/screen';
import {useSelect, useStoreDispatch} from '../../helpers/store';
import {askForNotifications} from '../../store/reminders/reminders';
import {selectNotificationPermission} from '../../store/selectors';
import {selectSession} from '../../store/session';
import type {InlineNoticeProps} from '../InlineNotice';
import {common} from '../messages';
import {messages} from './messages';

/** What stands between the user and a reminder, if anything does. */
export const useReminderNotice = (): InlineNoticeProps | undefined => {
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
    return {kind: 'warning', text: t(messages.notificationsOff), action};
  }
  return hasFailed ? {kind: 'error', text: t(messages.failed)} : undefined;
};
