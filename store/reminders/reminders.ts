import type {Locale} from '../../i18n/locale';
import {dayOf} from '../../logbook/days';
import {deliveredReminders} from '../../logbook/reminders/delivered';
import {planReminders, type ReminderPlan} from '../../logbook/reminders/plan';
import {notificationsRequested, remindersArmed, selectDevice} from '../device';
import {allSucceed} from '../errors';
import {selectLocale, selectLogbook} from '../logbook';
import {notificationPermissionRead, remindersUpdated} from '../session';
import type {Reconciler, Thunk} from '../types';
import {messages} from './messages';

interface Notification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

const notificationsFor = (
  {reminders, noticeAt}: ReminderPlan,
  {t, date}: Locale,
): Notification[] => {
  const notifications = reminders.map(
    ({id, fireAt, title, daysBefore, expiryDate}) => ({
      id,
      fireAt,
      title,
      body: t(messages.expires, {days: daysBefore, date: date(expiryDate)}),
    }),
  );
  if (noticeAt) {
    notifications.push({
      id: `open-dittybox-${dayOf(noticeAt)}`,
      fireAt: noticeAt,
      title: t(messages.noticeTitle),
      body: t(messages.noticeBody),
    });
  }
  return notifications;
};

/** Arms the whole set anew each time: a listed id is no proof of an armed alarm. */
const armReminders: Thunk = async (
  dispatch,
  getState,
  {clock, logger, notifier},
) => {
  const permission = await notifier.permission();
  dispatch(notificationPermissionRead(permission));
  const locale = selectLocale(getState());
  await notifier.nameChannel(locale.t(messages.channel));

  const scheduledIds = await notifier.scheduledIds();
  const delivered = deliveredReminders(
    selectDevice(getState()).armedReminders,
    scheduledIds,
    clock.now(),
  );
  const {documents, reminderRules} = selectLogbook(getState());
  const plan = planReminders(documents, reminderRules, clock.now());
  const wanted = notificationsFor(plan, locale).filter(
    ({id}) => !delivered[id],
  );
  const stillDue = plan.justDue.filter(({id}) => scheduledIds.includes(id));
  const keptIds = new Set([...wanted, ...stillDue].map(({id}) => id));

  const armed: {id: string; fireAt: Date}[] = [...stillDue];
  const allCancelled = await allSucceed(
    logger,
    'reminders',
    scheduledIds.filter(id => !keptIds.has(id)).map(id => notifier.cancel(id)),
  );
  const allArmed = await allSucceed(
    logger,
    'reminders',
    wanted.map(async ({id, fireAt, title, body}) => {
      await notifier.schedule(id, fireAt, title, body);
      armed.push({id, fireAt});
    }),
  );
  // Without the permission, a notification that is gone was never shown.
  const dueTimes = armed.map(({id, fireAt}) => [id, fireAt.toISOString()]);
  dispatch(
    remindersArmed(
      permission === 'granted'
        ? {...delivered, ...Object.fromEntries(dueTimes)}
        : {},
    ),
  );
  dispatch(remindersUpdated({failed: !allCancelled || !allArmed}));
};

export const remindersReconciler: Reconciler = {
  watches: ({logbook, session}) => [
    logbook.documents,
    logbook.reminderRules,
    logbook.profile.language,
    session.today,
  ],
  matches: notificationsRequested.match,
  run: async dispatch => {
    try {
      await dispatch(armReminders);
    } catch (error) {
      dispatch(remindersUpdated({failed: true}));
      throw error;
    }
  },
};

export const askForNotifications =
  (): Thunk =>
  async (dispatch, _getState, {notifier}) => {
    dispatch(notificationPermissionRead(await notifier.requestPermission()));
    dispatch(notificationsRequested());
  };
