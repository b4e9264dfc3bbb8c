import {useEffect} from 'react';

import type {PreviewProps} from './SystemOverlays';
import {useObservable} from './useObservable';
import './notificationBanner.css';

const BANNER_DURATION_MS = 10_000;

/** Draws the newest system notification as the phone would. */
export function NotificationBanner({services: {push}}: PreviewProps) {
  const notification = useObservable(push.displayedNotifications).at(-1);

  useEffect(() => {
    if (notification) {
      const timer = setTimeout(
        () => push.dismissNotification(notification),
        BANNER_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [notification, push]);

  return (
    notification && (
      <button
        className="notification-banner"
        data-testid="system-notification"
        onClick={() => push.pressNotification(notification)}>
        <small>Aclara</small>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
    )
  );
}
