import type {
  Notification,
  NotificationSettings,
} from '../../src/api/types.generated';
import type {FakeApiServer} from './server';

/** Registers the area's routes, and returns the data that tests arrange and inspect. */
export function registerNotificationsRoutes(server: FakeApiServer) {
  /** Newest first. */
  const inbox: Notification[] = [];
  const settings: NotificationSettings = {
    status: true,
    resultReady: true,
    reminder: true,
    payment: true,
  };

  server.handle('listNotifications', () => ({
    items: inbox,
    unreadCount: inbox.filter(({read}) => !read).length,
  }));
  server.handle('markNotificationsRead', ({body: {ids}}) => {
    for (const notification of inbox) {
      notification.read ||= ids?.includes(notification.id) ?? true;
    }
  });
  server.handle('getNotificationSettings', () => settings);
  server.handle('saveNotificationSettings', ({body}) =>
    Object.assign(settings, body),
  );
  server.handle('registerDeviceToken', () => undefined);

  function addNotification(overrides: Partial<Notification> = {}) {
    const notification: Notification = {
      id: `notification-${inbox.length + 1}`,
      type: 'result_ready',
      event: 'result_ready',
      targetRef: 'order-1',
      studyId: 'quimica-sanguinea',
      personName: 'Ana Ramírez Soto',
      read: false,
      createdAt: new Date().toISOString(),
      ...overrides,
    };
    inbox.unshift(notification);
    return notification;
  }

  return {inbox, settings, addNotification};
}
