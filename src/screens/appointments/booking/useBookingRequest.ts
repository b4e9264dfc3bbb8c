import {StackActions, useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getErrorCode,
  isConnectionError,
  type ApiErrorCode,
} from '../../../api/apiError';
import {useCreateAppointmentMutation} from '../../../api/appointments';
import type {AppointmentInput} from '../../../api/types.generated';
import {showToast} from '../../../components';
import {openTab} from '../../../navigation/navigationRef';
import {useRequestPushPermission} from '../../notifications/useRequestPushPermission';

const SLOT_ERRORS: (ApiErrorCode | undefined)[] = [
  'slot_full',
  'slot_unavailable',
  'slot_already_booked',
  'purchase_expired',
];

export type BookingRequest = ReturnType<typeof useBookingRequest>;

/** Sends the booking. `onSlotRefused` runs when only the slot has to be chosen again. */
export function useBookingRequest(onSlotRefused: () => void) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestPushPermission = useRequestPushPermission();
  const [createAppointment, {error, reset}] = useCreateAppointmentMutation();
  // A refusal does not consume the key, so one key limits the whole flow to one appointment.
  const [idempotencyKey] = useState(() => nanoid());
  const [unresolvedInput, setUnresolvedInput] = useState<AppointmentInput>();

  async function submit(appointmentInput: AppointmentInput) {
    setUnresolvedInput(appointmentInput);
    const result = await createAppointment({
      'Idempotency-Key': idempotencyKey,
      appointmentInput,
    });
    const errorCode = getErrorCode(result.error);
    if (result.data) {
      const params = {appointmentId: result.data.id, isNew: true};
      navigation.dispatch(StackActions.replace('AppointmentDetail', params));
      showToast(t('appointments.confirm.booked'));
      requestPushPermission();
    } else if (errorCode === 'idempotency_key_reused') {
      openTab('Appointments');
      showToast(t('appointments.confirm.alreadyBooked'));
    } else if (!isConnectionError(result.error)) {
      setUnresolvedInput(undefined);
      if (SLOT_ERRORS.includes(errorCode)) {
        onSlotRefused();
      }
    }
  }

  return {
    submit,
    error,
    clearError: reset,
    /** The last input, while the server may have booked it. */
    unresolvedInput,
  };
}
