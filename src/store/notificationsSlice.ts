import {createSlice} from '@reduxjs/toolkit';
import type {Persistence} from './persistence';

export interface NotificationsState {}

const initialState: NotificationsState = {};

export const notificationsPersistence: Persistence<NotificationsState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {},
});
