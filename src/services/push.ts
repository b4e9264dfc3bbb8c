import type {Notification} from '../api/types.generated';
import type {Unsubscribe} from './device';

/** What a notification is about: enough to open its screen. */
export type NotificationSubject = Pick<
  Notification,
  'id' | 'event' | 'targetRef' | 'studyId'
>;

export interface SystemNotification {
  subject: NotificationSubject;
  title: string;
  body: string;
  /** The name under which Android's settings list the app's notifications. */
  channelName: string;
}

export interface LocalReminder extends SystemNotification {
  dueAt: string;
}

export type SocketMessage =
  | {kind: 'connected'}
  | {kind: 'data_changed'}
  | {kind: 'disconnected'; isTokenRejected: boolean};

export type PushMessage =
  | SocketMessage
  | {kind: 'notification_pressed'; subject: NotificationSubject};

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The live-update socket and the system's notifications. */
export interface PushService {
  /** Opens the socket with the patient's access token, in place of any open one. */
  register(token: string): void;
  /** Closes the socket without a `disconnected` message. */
  unregister(): void;
  /** The first handler also receives the press that launched the app. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  showLocal(notification: SystemNotification): Promise<void>;
  scheduleLocal(reminder: LocalReminder): Promise<void>;
  /** Removes the scheduled reminders that are not due yet. */
  cancelScheduled(): Promise<void>;
  /** Removes scheduled and displayed notifications. */
  cancelAll(): Promise<void>;
}
