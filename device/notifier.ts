import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import type {Notifier} from '../services/notifier';
import type {Permission} from '../services/system';
import {logger} from './logger';

const CHANNEL_ID = 'reminders';

let openedListener: ((id: string) => void) | undefined;
const heldTaps: string[] = [];

const deliverTap = (id: string | undefined): void => {
  if (!id) {
    return;
  }
  if (openedListener) {
    openedListener(id);
  } else {
    heldTaps.push(id);
  }
};

/**
 * Android keeps a tap until it is collected, however the app was started, and
 * gives it out once. With no `pressAction` it is only echoing an old intent.
 */
const collectAndroidTap = async (): Promise<void> => {
  if (AppState.currentState !== 'active') {
    return;
  }
  try {
    const tap = await notifee.getInitialNotification();
    if (tap?.pressAction) {
      deliverTap(tap.notification.id);
    }
  } catch (error) {
    logger.error('opening a reminder', error);
  }
};

const handleEvent = async ({type, detail}: Event): Promise<void> => {
  if (type !== EventType.PRESS) {
    return;
  }
  if (Platform.OS === 'android') {
    await collectAndroidTap();
  } else {
    deliverTap(detail.notification?.id);
  }
};

/** Comes first in the entry file, so that no tap is missed. */
export const listenForNotificationTaps = (): void => {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    AppState.addEventListener('change', collectAndroidTap);
    collectAndroidTap();
  }
};

const toPermission = async ({
  authorizationStatus,
}: NotificationSettings): Promise<Permission> => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undecided';
  }
  const isSilenced =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isSilenced ? 'denied' : 'granted';
};

// Android reads a notification's text as HTML.
const asPlainText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

export const notifier: Notifier = {
  permission: (): Promise<Permission> =>
    notifee.getNotificationSettings().then(toPermission),
  requestPermission: (): Promise<Permission> =>
    notifee.requestPermission().then(toPermission),
  nameChannel: async (name: string): Promise<void> => {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  },
  schedule: async (
    id: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<void> => {
    await notifee.createTriggerNotification(
      {
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt.getTime(),
        // An exact alarm needs a permission, and without it is never armed.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  },
  cancel: (id: string): Promise<void> => notifee.cancelTriggerNotification(id),
  scheduledIds: (): Promise<string[]> => notifee.getTriggerNotificationIds(),
  onOpened: (listener: (id: string) => void): void => {
    openedListener = listener;
    heldTaps.splice(0).forEach(id => listener(id));
  },
};
