import type {Locale} from '../../i18n/locale';
import {planReminders, type ReminderPlan} from '../../logbook/reminders/plan';
import {deviceChanged} from '../device';
import {selectLocale, selectLogbook} from '../logbook';
import {sessionChanged} from '../session';
import type {Reconciler, Thunk} from '../types';
import {messages} from './messages';

const NOTICE_ID = 'open-dittybox';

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
      id: NOTICE_ID,
      fireAt: noticeAt,
      title: t(messages.noticeTitle),
      body: t(messages.noticeBody),
    });
  }
  return notifications;
};

/** Arms the whole set anew each time: a listed id is no proof of an armed alarm. */
const armReminders: Thunk = async (dispatch, getState, {clock, notifier}) => {
  dispatch(
    sessionChanged({notificationPermission: await notifier.permission()}),
  );
  const locale = selectLocale(getState());
  await notifier.nameChannel(locale.t(messages.channel));

  const {documents, reminderRules} = selectLogbook(getState());
  const plan = planReminders(documents, reminderRules, clock.now());
  const wanted = notificationsFor(plan, locale);
  const keptIds = new Set([...wanted, ...plan.justDue].map(({id}) => id));
  const unwanted = (await notifier.scheduledIds()).filter(
    id => !keptIds.has(id),
  );

  // One refusal must not cost the other reminders.
  const cancelled = await Promise.allSettled(
    unwanted.map(id => notifier.cancel(id)),
  );
  const scheduled = await Promise.allSettled(
    wanted.map(({id, fireAt, title, body}) =>
      notifier.schedule(id, fireAt, title, body),
    ),
  );
  dispatch(
    sessionChanged({
      remindersFailed: [...cancelled, ...scheduled].some(
        ({status}) => status === 'rejected',
      ),
    }),
  );
};

export const remindersReconciler: Reconciler = {
  watches: ({logbook, session, device}) => [
    logbook.documents,
    logbook.reminderRules,
    logbook.profile.language,
    session.today,
    device.notificationsAsked,
  ],
  run: async dispatch => {
    try {
      await dispatch(armReminders);
    } catch {
      dispatch(sessionChanged({remindersFailed: true}));
    }
  },
};

export const askForNotifications =
  (): Thunk =>
  async (dispatch, _getState, {notifier}) => {
    dispatch(
      sessionChanged({
        notificationPermission: await notifier.requestPermission(),
      }),
    );
    dispatch(deviceChanged({notificationsAsked: true}));
  };
