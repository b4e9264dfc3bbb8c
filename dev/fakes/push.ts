import {LiveSocket} from '../../src/services/liveSocket';
import type {
  LocalReminder,
  PushMessage,
  PushPermission,
  PushService,
  SystemNotification,
} from '../../src/services/push';
import type {FakeNetworkService} from './device';
import {createObservable} from './observable';

interface FakePushOptions {
  apiUrl: string;
  /** False under Jest, where the API is in memory and has no socket. */
  hasRealServer: boolean;
  network: FakeNetworkService;
}

export class FakePushService implements PushService {
  readonly permission = createObservable<PushPermission>('undetermined');
  /** The patient's answer to the next permission prompt. */
  permissionAnswer: PushPermission = 'granted';
  permissionRequestCount = 0;
  /** The tokens passed to `register`, oldest first. */
  readonly registeredTokens: string[] = [];
  isRegistered = false;
  readonly displayedNotifications = createObservable<SystemNotification[]>([]);
  readonly scheduledReminders = createObservable<LocalReminder[]>([]);

  private readonly handlers = new Set<(message: PushMessage) => void>();
  private readonly network: FakeNetworkService;
  private readonly socket?: LiveSocket;

  constructor({apiUrl, hasRealServer, network}: FakePushOptions) {
    this.network = network;
    if (hasRealServer) {
      this.socket = new LiveSocket(apiUrl, message => this.emit(message));
    }
    network.isConnected.subscribe(isConnected => {
      if (!isConnected && this.isRegistered) {
        this.dropConnection();
      }
    });
  }

  /** Delivers `message` as if it came from the socket or the system. */
  emit(message: PushMessage) {
    this.handlers.forEach(handler => handler(message));
  }

  dismissNotification(notification: SystemNotification) {
    this.displayedNotifications.setValue(
      this.displayedNotifications
        .getValue()
        .filter(displayed => displayed !== notification),
    );
  }

  pressNotification(notification: SystemNotification) {
    this.dismissNotification(notification);
    this.emit({kind: 'notification_pressed', subject: notification.subject});
  }

  register(token: string) {
    this.registeredTokens.push(token);
    this.isRegistered = true;
    if (this.network.isConnected.getValue()) {
      this.socket?.open(token);
    } else {
      this.dropConnection();
    }
  }

  unregister() {
    this.isRegistered = false;
    this.socket?.close();
  }

  onMessage(handler: (message: PushMessage) => void) {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async getPermission() {
    return this.permission.getValue();
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permission.getValue() === 'undetermined') {
      this.permission.setValue(this.permissionAnswer);
    }
    return this.permission.getValue();
  }

  async showLocal(notification: SystemNotification) {
    if (this.permission.getValue() === 'granted') {
      this.displayedNotifications.setValue([
        ...this.displayedNotifications.getValue(),
        notification,
      ]);
    }
  }

  async scheduleLocal(reminder: LocalReminder) {
    this.scheduledReminders.setValue([
      ...this.scheduledReminders.getValue(),
      reminder,
    ]);
  }

  async cancelScheduled() {
    this.scheduledReminders.setValue([]);
  }

  async cancelAll() {
    this.scheduledReminders.setValue([]);
    this.displayedNotifications.setValue([]);
  }

  private dropConnection() {
    this.unregister();
    this.emit({kind: 'disconnected', isTokenRejected: false});
  }
}
