import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import {useCancelAppointmentMutation} from '../../api/appointments';
import {useErrorMessage} from '../../api/errorMessage';
import type {Appointment} from '../../api/types.generated';
import {Button, ButtonRow, showToast, Text, useConfirm} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {useNow} from '../../utils/useNow';
import {isChangeable, isUpcoming} from './rules/timing';
import {useAppointmentText} from './useAppointmentText';
import {useDeadlineExplanation} from './useDeadlineExplanation';

/** Cancel and reschedule for an upcoming appointment, and booking again for any other. */
export function AppointmentActions({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const {formatMoment} = useAppointmentText();
  const {id, slotStart, branch, branchId, studyIds, forPersonId} = appointment;
  const explainDeadline = useDeadlineExplanation(branch);
  const [cancelAppointment, {isLoading}] = useCancelAppointmentMutation();

  if (!isUpcoming(appointment, now)) {
    return (
      <Button
        label={t('appointments.detail.bookAgain')}
        disabled={!isOnline}
        onPress={() =>
          navigation.navigate('BookAppointment', {
            studyIds,
            branchId,
            forPersonId,
          })
        }
      />
    );
  }

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('appointments.cancel.title'),
      message: appointment.isPaid
        ? t('appointments.cancel.paidMessage')
        : t('appointments.cancel.message'),
      confirmLabel: t('appointments.cancel.confirm'),
      cancelLabel: t('appointments.cancel.dismiss'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await cancelAppointment({appointmentId: id});
    if (!error) {
      showToast(t('appointments.cancel.done'));
    } else if (getErrorCode(error) === 'change_deadline_passed') {
      explainDeadline();
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  }

  // The buttons stay enabled past the deadline, so that a press explains the limit.
  const guardDeadline = (change: () => void) => () => {
    if (isChangeable(slotStart, Date.now())) {
      change();
    } else {
      explainDeadline();
    }
  };

  return (
    <>
      <Text variant="caption" align="center">
        {isChangeable(slotStart, now)
          ? t('appointments.deadline.until', {
              moment: formatMoment(appointment.changeDeadline, branch),
            })
          : t('appointments.deadline.passed')}
      </Text>
      <ButtonRow>
        <Button
          variant="destructiveText"
          size="small"
          label={t('appointments.detail.cancel')}
          loading={isLoading}
          disabled={!isOnline}
          onPress={guardDeadline(confirmCancellation)}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('appointments.detail.reschedule')}
          disabled={!isOnline}
          onPress={guardDeadline(() =>
            navigation.navigate('RescheduleAppointment', {appointmentId: id}),
          )}
        />
      </ButtonRow>
    </>
  );
}
