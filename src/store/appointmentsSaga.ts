import {appointmentsApi, UPCOMING_QUERY} from '../api/appointments';
import {keepSubscribed} from './keepSubscribed';
import type {Saga} from './sagaEffects';

/** Keeps the stored appointments, and so the local reminders, in step with the server. */
export function* appointmentsSaga(): Saga {
  yield* keepSubscribed(
    appointmentsApi.endpoints.listAppointments.initiate(UPCOMING_QUERY),
  );
}
