import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {appointmentsApi} from '../api/appointments';
import type {Appointment} from '../api/types.generated';
import type {Persistence} from './persistence';

/** The device's copy of the upcoming appointments, for a branch with no signal and for reminders. */
export interface AppointmentsState {
  /** Soonest first. */
  upcoming: Appointment[];
  /** When the server last sent the list, in epoch milliseconds. */
  updatedAt: number | null;
}

const initialState: AppointmentsState = {upcoming: [], updatedAt: null};

export const appointmentsPersistence: Persistence<AppointmentsState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

const {endpoints} = appointmentsApi;

export const appointmentsSlice = createSlice({
  name: 'appointments',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(
        endpoints.listAppointments.matchFulfilled,
        (state, {payload, meta}) => {
          state.upcoming = payload.items;
          state.updatedAt = meta.fulfilledTimeStamp;
        },
      )
      // A change is applied at once, in case the signal drops before the list reloads.
      .addMatcher(
        isAnyOf(
          endpoints.createAppointment.matchFulfilled,
          endpoints.rescheduleAppointment.matchFulfilled,
        ),
        (state, {payload}) => {
          state.upcoming = state.upcoming
            .filter(({id}) => id !== payload.id)
            .concat(payload.status === 'booked' ? [payload] : [])
            .sort((a, b) => Date.parse(a.slotStart) - Date.parse(b.slotStart));
        },
      )
      .addMatcher(
        endpoints.cancelAppointment.matchFulfilled,
        (state, {meta}) => {
          const {appointmentId} = meta.arg.originalArgs;
          state.upcoming = state.upcoming.filter(
            ({id}) => id !== appointmentId,
          );
        },
      ),
  selectors: {
    selectUpcomingAppointments: state => state.upcoming,
    selectAppointmentsUpdatedAt: state => state.updatedAt,
  },
});

export const {selectUpcomingAppointments, selectAppointmentsUpdatedAt} =
  appointmentsSlice.selectors;
