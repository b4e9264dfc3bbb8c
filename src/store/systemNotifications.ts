import type {
  Appointment,
  Notification,
  NotificationSettings,
} from '../api/types.generated';
import {i18n, type Language} from '../i18n';
import type {
  LocalReminder,
  NotificationSubject,
  SystemNotification,
} from '../services/push';
import {formatDate} from '../utils/dates';

/** iOS keeps only 64 pending notifications. */
const MAX_SCHEDULED_REMINDERS = 60;
/** After a long absence the rest stay in the inbox, unread. */
const MAX_ALERTS_AT_ONCE = 3;

/** The text names no person, study or value, since it shows on a locked screen. */
export function buildSystemNotification(
  {id, event, targetRef, studyId}: NotificationSubject,
  language: Language,
): SystemNotification {
  const t = i18n.getFixedT(language);
  return {
    subject: {id, event, targetRef, studyId},
    title: t(`notifications.events.${event}.title`),
    body: t(`notifications.events.${event}.body`),
    channelName: t('notifications.channelName'),
  };
}

function isAlertEnabled({type}: Notification, settings: NotificationSettings) {
  // A reminder alerts from the device's own schedule; alerting here would show it twice.
  if (type === 'reminder') {
    return false;
  }
  return type === 'result_ready' ? settings.resultReady : settings[type];
}

/** Picks the newest unhandled notifications, one per event and target. `inbox` is newest first. */
export function pickNotificationsToAlert(
  inbox: Notification[],
  handledIds: string[],
  settings: NotificationSettings,
): Notification[] {
  const candidates = inbox.filter(
    notification =>
      !notification.read &&
      !handledIds.includes(notification.id) &&
      isAlertEnabled(notification, settings),
  );
  const isFirstOccurrence = ({event, targetRef}: Notification, index: number) =>
    candidates.findIndex(
      other => other.event === event && other.targetRef === targetRef,
    ) === index;
  return candidates.filter(isFirstOccurrence).slice(0, MAX_ALERTS_AT_ONCE);
}

/** Returns the future reminders of `appointments`, soonest first. */
export function buildReminders(
  appointments: Appointment[],
  language: Language,
  now: number,
): LocalReminder[] {
  const t = i18n.getFixedT(language);
  const reminders = appointments.flatMap(appointment => {
    const {branch, slotStart} = appointment;
    const details = t('notifications.reminderDetails', {
      time: formatDate(slotStart, 'time', language, branch.timeZone),
      branch: branch.name,
    });
    return appointment.reminders.map(({id, event, dueAt}) => {
      const subject = {id, event, targetRef: appointment.id};
      const notification = buildSystemNotification(subject, language);
      return {...notification, body: `${details} ${notification.body}`, dueAt};
    });
  });
  return reminders
    .filter(({dueAt}) => Date.parse(dueAt) > now)
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
