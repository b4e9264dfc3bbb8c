import {useCallback} from 'react';

import {useMarkNotificationsReadMutation} from '../../api/notifications';
import {navigationRef} from '../../navigation/navigationRef';
import type {NotificationSubject} from '../../services/push';

function navigateToSubject({event, targetRef, studyId}: NotificationSubject) {
  switch (event) {
    case 'result_ready':
    case 'result_corrected':
      return navigationRef.navigate('ResultDetail', {
        orderId: targetRef,
        studyId,
      });
    case 'sample_taken':
    case 'in_process':
    case 'sample_rejected':
    case 'study_cancelled':
    case 'result_withdrawn':
      return navigationRef.navigate('OrderDetail', {orderId: targetRef});
    case 'reminder_day_before':
    case 'reminder_two_hours_before':
    case 'reminder_fasting':
      return navigationRef.navigate('AppointmentDetail', {
        appointmentId: targetRef,
      });
    case 'payment_confirmed':
    case 'payment_refunded':
      return navigationRef.navigate('Voucher', {purchaseId: targetRef});
  }
}

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification() {
  const [markRead] = useMarkNotificationsReadMutation();
  return useCallback(
    (subject: NotificationSubject) => {
      navigateToSubject(subject);
      markRead({notificationSelection: {ids: [subject.id]}});
    },
    [markRead],
  );
}
