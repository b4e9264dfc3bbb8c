import {skipToken} from '@reduxjs/toolkit/query';

import {
  UPCOMING_QUERY,
  useGetAppointmentQuery,
  useListAppointmentsQuery,
} from '../../api/appointments';
import {
  selectAppointmentsUpdatedAt,
  selectUpcomingAppointments,
} from '../../store/appointmentsSlice';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';

/** Returns the device's copy of the upcoming appointments, with the state of its refresh. */
export function useUpcomingAppointments() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const upcoming = useAppSelector(selectUpcomingAppointments);
  const updatedAt = useAppSelector(selectAppointmentsUpdatedAt);
  const {error, isFetching, refetch} = useListAppointmentsQuery(
    isSignedIn ? UPCOMING_QUERY : skipToken,
  );
  const data = updatedAt || upcoming.length > 0 ? upcoming : undefined;
  return {data, error, isFetching, refetch, updatedAt};
}

/** Returns an upcoming appointment from the device, and any other from the server. */
export function useAppointment(appointmentId: string) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const upcoming = useUpcomingAppointments();
  const stored = upcoming.data?.find(({id}) => id === appointmentId);
  const remote = useGetAppointmentQuery(
    isSignedIn && !stored ? {appointmentId} : skipToken,
  );
  return stored
    ? {...upcoming, data: stored}
    : {...remote, updatedAt: remote.fulfilledTimeStamp};
}

/** Returns the starts of one person's upcoming appointments. */
export function useHeldStarts(personId: string | undefined): string[] {
  return useAppSelector(selectUpcomingAppointments)
    .filter(({forPersonId}) => forPersonId === personId)
    .map(({slotStart}) => slotStart);
}
