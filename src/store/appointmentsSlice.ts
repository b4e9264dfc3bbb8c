import {createSlice} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export interface AppointmentsState {}

const initialState: AppointmentsState = {};

export const appointmentsPersistence: Persistence<AppointmentsState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

export const appointmentsSlice = createSlice({
  name: 'appointments',
  initialState,
  reducers: {},
});
