import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {notificationsApi} from '../api/notifications';
import type {NotificationSettings} from '../api/types.generated';
import type {
  NotificationSubject,
  PushMessage,
  PushPermission,
} from '../services/push';
import type {Persistence} from './persistence';

export interface NotificationsState {
  unreadCount: number;
  /** The newest notifications that this device has handled; null until the inbox first loads. */
  handledIds: string[] | null;
  /** A copy for scheduling reminders while offline. */
  settings: NotificationSettings;
  /** Null until it is read from the system. */
  permission: PushPermission | null;
  hasRequestedPermission: boolean;
  /** A pressed notification whose screen is not open yet. */
  pendingSubject: NotificationSubject | null;
}

const initialState: NotificationsState = {
  unreadCount: 0,
  handledIds: null,
  settings: {status: true, resultReady: true, reminder: true, payment: true},
  permission: null,
  hasRequestedPermission: false,
  pendingSubject: null,
};

export const notificationsPersistence: Persistence<NotificationsState> = {
  storage: 'secure',
  version: 1,
  fields: ['unreadCount', 'handledIds', 'settings', 'hasRequestedPermission'],
  resetsOnSignOut: true,
};

export const pushMessageReceived = createAction<PushMessage>(
  'notifications/pushMessageReceived',
);

/** The patient did something that later notifications will follow up on. */
export const permissionNeeded = createAction('notifications/permissionNeeded');

const {getNotificationSettings, inbox} = notificationsApi.endpoints;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsHandled(state, {payload}: PayloadAction<string[]>) {
      state.handledIds = payload;
    },
    permissionChanged(state, {payload}: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    pendingSubjectOpened(state) {
      state.pendingSubject = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(pushMessageReceived, (state, {payload}) => {
        if (payload.kind === 'notification_pressed') {
          state.pendingSubject = payload.subject;
        }
      })
      .addMatcher(inbox.matchFulfilled, (state, {payload}) => {
        state.unreadCount = payload.pages[0].unreadCount;
      })
      .addMatcher(
        getNotificationSettings.matchFulfilled,
        (state, {payload}) => {
          state.settings = payload;
        },
      ),
  selectors: {
    selectUnreadCount: state => state.unreadCount,
    selectHandledIds: state => state.handledIds,
    selectNotificationSettings: state => state.settings,
    selectHasRequestedPermission: state => state.hasRequestedPermission,
    selectPushPermission: state => state.permission,
    selectPendingSubject: state => state.pendingSubject,
  },
});

export const {
  notificationsHandled,
  pendingSubjectOpened,
  permissionChanged,
  permissionRequested,
} = notificationsSlice.actions;
export const {
  selectHandledIds,
  selectHasRequestedPermission,
  selectNotificationSettings,
  selectPendingSubject,
  selectPushPermission,
  selectUnreadCount,
} = notificationsSlice.selectors;
