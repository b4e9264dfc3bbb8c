import type {Action, PayloadAction} from '@reduxjs/toolkit';
import {Platform} from 'react-native';
import {buffers, eventChannel} from 'redux-saga';
import {
  all,
  call,
  fork,
  put,
  race,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {notificationsApi} from '../api/notifications';
import type {NotificationPage} from '../api/types.generated';
import type {PushMessage} from '../services/push';
import type {StoreContext} from './context';
import {getInstallationId} from './installationId';
import {keepSubscribed} from './keepSubscribed';
import {appForegrounded} from './lifecycle';
import {keepSocketOpen} from './liveSocketSaga';
import {
  notificationsHandled,
  permissionChanged,
  permissionNeeded,
  permissionRequested,
  pushMessageReceived,
  selectHandledIds,
  selectHasRequestedPermission,
  selectNotificationSettings,
} from './notificationsSlice';
import {remindersSaga, selectLanguage} from './remindersSaga';
import {ignoreFailure, runRequest, selectState, type Saga} from './sagaEffects';
import {signedIn, signedOut} from './sessionActions';
import {selectIsSignedIn} from './sessionSlice';
import {
  buildSystemNotification,
  pickNotificationsToAlert,
} from './systemNotifications';

const {getNotificationSettings, inbox, registerDeviceToken} =
  notificationsApi.endpoints;

/** Several pages of the inbox. */
const MAX_HANDLED_ID_COUNT = 200;

const isInboxLoaded = (action: Action): boolean => inbox.matchFulfilled(action);

function* alertNewNotifications(
  {services}: StoreContext,
  {payload}: PayloadAction<{pages: NotificationPage[]}>,
): Saga {
  const {items} = payload.pages[0];
  const handledIds = yield* selectState(selectHandledIds);
  // Earlier IDs are kept, since deleting notifications moves older ones into the first page.
  const ids = new Set([...items.map(({id}) => id), ...(handledIds ?? [])]);
  yield put(notificationsHandled([...ids].slice(0, MAX_HANDLED_ID_COUNT)));
  // Notifications that were in the inbox at sign-in raise no alert.
  if (handledIds === null) {
    return;
  }
  const settings = yield* selectState(selectNotificationSettings);
  const language = yield* selectState(state => selectLanguage(state, services));
  for (const item of pickNotificationsToAlert(items, handledIds, settings)) {
    yield* ignoreFailure(() =>
      services.push.showLocal(buildSystemNotification(item, language)),
    );
  }
}

function* registerDevice({services}: StoreContext): Saga {
  const token: string = yield call(getInstallationId, services.keyValueStorage);
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  yield* runRequest(
    registerDeviceToken.initiate({deviceToken: {token, platform}}),
  );
}

/** The patient can change the permission in the system's settings while the app is away. */
function* readPermission({services}: StoreContext): Saga {
  yield* ignoreFailure(function* (): Saga {
    yield put(permissionChanged(yield services.push.getPermission()));
  });
}

function* requestPermission({services}: StoreContext): Saga {
  yield* ignoreFailure(function* (): Saga {
    yield put(permissionChanged(yield services.push.requestPermission()));
  });
}

function* requestPermissionOnce(): Saga {
  if (!(yield* selectState(selectHasRequestedPermission))) {
    yield put(permissionRequested());
  }
}

function* runSession(context: StoreContext): Saga {
  yield all([
    call(readPermission, context),
    call(ignoreFailure, () => registerDevice(context)),
    call(keepSocketOpen, context),
  ]);
}

export function* notificationsSaga(context: StoreContext): Saga {
  const {push} = context.services;
  const messages = eventChannel<PushMessage>(
    emit => push.onMessage(emit),
    buffers.expanding(),
  );
  yield takeEvery(messages, function* (message) {
    yield put(pushMessageReceived(message));
  });
  yield takeEvery(isInboxLoaded, alertNewNotifications, context);
  yield takeEvery(appForegrounded, readPermission, context);
  yield takeEvery(permissionNeeded, requestPermissionOnce);
  yield takeLeading(permissionRequested, requestPermission, context);
  yield fork(remindersSaga, context);
  yield* keepSubscribed(inbox.initiate());
  yield* keepSubscribed(getNotificationSettings.initiate());

  try {
    while (true) {
      if (!(yield* selectState(selectIsSignedIn))) {
        yield take(signedIn);
      }
      yield race([call(runSession, context), take(signedOut)]);
      yield fork(ignoreFailure, () => push.cancelAll());
    }
  } finally {
    // Android can end the root view and keep the process. A press then belongs to the next store.
    messages.close();
  }
}
