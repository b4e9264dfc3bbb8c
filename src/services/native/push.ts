import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {LiveSocket} from '../liveSocket';
import type {
  PushMessage,
  PushPermission,
  PushService,
  SystemNotification,
} from '../push';

const ANDROID_CHANNEL_ID = 'default';

function convertToPermission({
  authorizationStatus,
}: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

async function buildNotification({
  subject,
  title,
  body,
  channelName,
}: SystemNotification): Promise<Notification> {
  // Android drops a notification whose channel does not exist. On iOS this call does nothing.
  await notifee.createChannel({
    id: ANDROID_CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  return {
    id: subject.id,
    title,
    body,
    data: {subject: JSON.stringify(subject)},
    android: {channelId: ANDROID_CHANNEL_ID, smallIcon: 'ic_notification'},
    ios: {sound: 'default'},
  };
}

/** Android's inexact alarm fires late, so a reminder can be due and still pending. */
async function cancelFutureReminders(): Promise<void> {
  const reminders = await notifee.getTriggerNotifications();
  for (const {notification, trigger} of reminders) {
    const isDue =
      trigger.type === TriggerType.TIMESTAMP && trigger.timestamp <= Date.now();
    if (notification.id && !isDue) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
}

const handlers = new Set<(message: PushMessage) => void>();
/** The press that launched the app arrives before the store has a handler. */
let undeliveredPress: PushMessage | undefined;

function emitMessage(message: PushMessage) {
  handlers.forEach(handler => handler(message));
}

function emitPress(notification?: Notification) {
  const subjectJson = notification?.data?.subject;
  if (typeof subjectJson !== 'string') {
    return;
  }
  const press: PushMessage = {
    kind: 'notification_pressed',
    subject: JSON.parse(subjectJson),
  };
  if (handlers.size === 0) {
    undeliveredPress = press;
  }
  emitMessage(press);
}

async function handleEvent({type, detail}: Event) {
  if (type === EventType.PRESS) {
    emitPress(detail.notification);
  }
}

// Android runs this handler without mounting any view, so it is registered at import.
notifee.onBackgroundEvent(handleEvent);

export function createPushService(apiUrl: string): PushService {
  const socket = new LiveSocket(apiUrl, emitMessage);
  notifee.onForegroundEvent(handleEvent);
  // iOS reports the launching press as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => emitPress(initial?.notification));
  }

  return {
    register: token => socket.open(token),
    unregister: () => socket.close(),
    onMessage(handler) {
      handlers.add(handler);
      if (undeliveredPress) {
        handler(undeliveredPress);
        undeliveredPress = undefined;
      }
      return () => handlers.delete(handler);
    },
    getPermission: () =>
      notifee.getNotificationSettings().then(convertToPermission),
    requestPermission: () =>
      notifee.requestPermission().then(convertToPermission),
    async showLocal(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async scheduleLocal(reminder) {
      await notifee.createTriggerNotification(
        await buildNotification(reminder),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(reminder.dueAt),
          // Android denies exact alarms by default.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },
    cancelScheduled: cancelFutureReminders,
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
