import {
  createTestDevice,
  flushPendingWork,
  startStore,
} from '../../dev/testing/testDevice';
import {FIRST_RECONNECT_DELAY_MS} from './liveSocketSaga';
import {
  permissionNeeded,
  selectPendingSubject,
  selectUnreadCount,
} from './notificationsSlice';
import {signedOut} from './sessionActions';
import {selectIsSignedIn} from './sessionSlice';

async function startSession(device = createTestDevice()) {
  device.services.push.permission.setValue('granted');
  const app = await startStore({isSignedIn: true, device});
  const {push} = app.services;
  return {
    ...app,
    push,
    addNotification: app.server.notifications.addNotification,
    getDisplayedTitles: () =>
      push.displayedNotifications.getValue().map(({title}) => title),
    async emit(message) {
      push.emit(message);
      await flushPendingWork();
    },
  };
}

const DATA_CHANGED = {kind: 'data_changed'};
const DISCONNECTED = {kind: 'disconnected', isTokenRejected: false};
const TOKEN_REJECTED = {kind: 'disconnected', isTokenRejected: true};

describe('alerts', () => {
  it('shows a new notification once', async () => {
    const {addNotification, emit, getDisplayedTitles} = await startSession();
    addNotification();

    await emit(DATA_CHANGED);
    await emit(DATA_CHANGED);

    expect(getDisplayedTitles()).toEqual(['Tus resultados están listos']);
  });

  it('catches up from the inbox after connecting', async () => {
    const {addNotification, emit, getDisplayedTitles} = await startSession();
    addNotification({type: 'payment', event: 'payment_confirmed'});

    await emit({kind: 'connected'});

    expect(getDisplayedTitles()).toEqual(['Recibimos tu pago']);
  });

  it('stays silent about what was in the inbox at sign-in', async () => {
    const device = createTestDevice();
    device.server.notifications.addNotification();

    const {getDisplayedTitles} = await startSession(device);

    expect(getDisplayedTitles()).toEqual([]);
  });

  it('fills the inbox when permission is denied', async () => {
    const {addNotification, emit, push, store} = await startSession();
    push.permission.setValue('denied');
    addNotification();

    await emit(DATA_CHANGED);

    expect(selectUnreadCount(store.getState())).toBe(1);
  });

  it('removes displayed notifications at sign-out', async () => {
    const app = await startSession();
    app.addNotification();
    await app.emit(DATA_CHANGED);

    app.store.dispatch(signedOut('requested'));
    await flushPendingWork();

    expect(app.getDisplayedTitles()).toEqual([]);
  });
});

describe('socket', () => {
  it('stays closed for a visitor', async () => {
    const {services} = await startStore();

    expect(services.push.registeredTokens).toEqual([]);
  });

  it('reconnects after a disconnection', async () => {
    const {emit, push} = await startSession();
    await emit({kind: 'connected'});

    await emit(DISCONNECTED);
    await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

    expect(push.registeredTokens).toEqual(['access-1', 'access-1']);
  });

  it('reconnects with a fresh token after a rejection', async () => {
    const {emit, push} = await startSession();
    await emit({kind: 'connected'});

    await emit(TOKEN_REJECTED);
    await jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS);

    expect(push.registeredTokens).toEqual(['access-1', 'access-2']);
  });

  it('signs out when the session was revoked elsewhere', async () => {
    const {emit, server, store} = await startSession();
    server.sessions.revokeSessions();

    await emit(TOKEN_REJECTED);

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('closes at sign-out', async () => {
    const {push, store} = await startSession();

    store.dispatch(signedOut('requested'));

    expect(push.isRegistered).toBe(false);
  });
});

describe('permission', () => {
  it('is not requested at sign-in', async () => {
    const {services} = await startStore({isSignedIn: true});

    expect(services.push.permissionRequestCount).toBe(0);
  });

  it('is requested only the first time that it is needed', async () => {
    const {services, store} = await startStore({isSignedIn: true});
    services.push.permissionAnswer = 'denied';

    store.dispatch(permissionNeeded());
    await flushPendingWork();
    store.dispatch(permissionNeeded());
    await flushPendingWork();

    expect(services.push.permissionRequestCount).toBe(1);
  });
});

it('registers the same device token at every launch', async () => {
  const {device, server, stop} = await startStore({isSignedIn: true});
  stop();

  await startStore({device});

  const [first, second] = server.getRequests('registerDeviceToken');
  expect(second.body).toEqual(first.body);
});

it('takes no press after the store has stopped', async () => {
  const {emit, stop, store} = await startSession();
  stop();

  await emit({kind: 'notification_pressed', subject: {id: 'id-1'}});

  expect(selectPendingSubject(store.getState())).toBeNull();
});
