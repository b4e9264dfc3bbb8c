import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {createPushService} from './push';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/jest-mock'),
}));

const SUBJECT = {id: 'id-1', event: 'result_ready', targetRef: 'order-1'};
const NOTIFICATION = {
  subject: SUBJECT,
  title: 'Title',
  body: 'Body',
  channelName: 'Channel',
};
const PRESS = {kind: 'notification_pressed', subject: SUBJECT};
const [[handleBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

async function displayNotification(push) {
  await push.showLocal(NOTIFICATION);
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

it('reports the subject of a pressed notification', async () => {
  const push = createPushService('https://api.aclara.test');
  const notification = await displayNotification(push);
  const handler = jest.fn();
  const unsubscribe = push.onMessage(handler);

  await handleBackgroundEvent({type: EventType.PRESS, detail: {notification}});
  unsubscribe();

  expect(handler.mock.calls).toEqual([[PRESS]]);
});

it('keeps the press that launched the app for the first handler', async () => {
  const notification = {data: {subject: JSON.stringify(SUBJECT)}};
  if (Platform.OS === 'android') {
    notifee.getInitialNotification.mockResolvedValue({notification});
  } else {
    handleBackgroundEvent({type: EventType.PRESS, detail: {notification}});
  }
  const push = createPushService('https://api.aclara.test');
  await jest.advanceTimersByTimeAsync(0);
  const handler = jest.fn();

  push.onMessage(handler)();

  expect(handler.mock.calls).toEqual([[PRESS]]);
});

it('schedules a reminder with an inexact alarm', async () => {
  const dueAt = '2027-01-12T01:30:00Z';

  await createPushService('').scheduleLocal({...NOTIFICATION, dueAt});

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: Date.parse(dueAt),
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps authorization status %d to %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: status,
  });

  expect(await createPushService('').getPermission()).toBe(expected);
});

it('keeps a reminder that is due and has not fired', async () => {
  const buildReminder = (id, timestamp) => ({
    notification: {id},
    trigger: {type: TriggerType.TIMESTAMP, timestamp},
  });
  notifee.getTriggerNotifications.mockResolvedValue([
    buildReminder('due', Date.now() - 1),
    buildReminder('future', Date.now() + 1),
  ]);

  await createPushService('').cancelScheduled();

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['future']]);
});
