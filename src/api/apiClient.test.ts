import {flushPendingWork, startStore} from '../../dev/testing/testDevice';
import {selectIsOnline} from '../store/connectivitySlice';
import {signedOut} from '../store/sessionActions';
import {
  selectIsSignedIn,
  selectPatient,
  selectSignOutReason,
} from '../store/sessionSlice';
import {REQUEST_TIMEOUT_MS} from './apiClient';
import {api} from './endpoints.generated';

const getPatient = () =>
  api.endpoints.getPatient.initiate(undefined, {forceRefetch: true});
const getFileLink = (key: string) => api.endpoints.getFileLink.initiate({key});

describe('an expired access token', () => {
  it('is refreshed once for parallel requests, which all succeed', async () => {
    const {server, store} = await startStore({isSignedIn: true});
    const keys = ['a', 'b', 'c'];
    keys.forEach(key => server.files.addFile(key, 'application/pdf'));
    server.sessions.expireAccessTokens();

    const results = await Promise.all(
      keys.map(key => store.dispatch(getFileLink(key))),
    );

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'fulfilled',
      'fulfilled',
    ]);
    expect(server.getRequests('refreshSession')).toHaveLength(1);
  });

  it('is not refreshed again for a refusal that arrives after the refresh', async () => {
    const {server, store} = await startStore({isSignedIn: true});
    server.files.addFile('a', 'application/pdf');
    server.sessions.expireAccessTokens();
    const releaseRefusal = server.holdNext('getFileLink');
    const slowRequest = store.dispatch(getFileLink('a'));
    await store.dispatch(getPatient());

    releaseRefusal();

    expect((await slowRequest).isSuccess).toBe(true);
    expect(server.getRequests('refreshSession')).toHaveLength(1);
  });

  it('is replaced in secure storage, so the next launch is signed in', async () => {
    const {device, server, stop, store} = await startStore({isSignedIn: true});
    server.sessions.expireAccessTokens();
    await store.dispatch(getPatient());
    stop();
    server.sessions.expireAccessTokens();

    const nextLaunch = await startStore({device});

    expect(server.getRequests('refreshSession')).toHaveLength(2);
    expect(selectIsSignedIn(nextLaunch.store.getState())).toBe(true);
  });

  it('signs out when the server refuses the refresh', async () => {
    const {server, store} = await startStore({isSignedIn: true});
    server.sessions.revokeSessions();

    await store.dispatch(getPatient());

    expect(selectSignOutReason(store.getState())).toBe('expired');
  });

  it('signs out when the request is refused again after one refresh', async () => {
    const {server, store} = await startStore({isSignedIn: true});
    server.failNext('getPatient', 'unauthorized');
    server.failNext('getPatient', 'unauthorized');

    await store.dispatch(getPatient());

    expect(server.getRequests('refreshSession')).toHaveLength(1);
    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it.each(['offline', 'service_unavailable', 'rate_limited'] as const)(
    'keeps the session when the refresh fails with %s',
    async failure => {
      const {server, store} = await startStore({isSignedIn: true});
      server.sessions.expireAccessTokens();
      server.failNext('refreshSession', failure);

      const {error} = await store.dispatch(getPatient());

      expect(error).toMatchObject({errorCode: failure});
      expect(selectIsSignedIn(store.getState())).toBe(true);
    },
  );
});

it('does not refresh or sign out when a visitor is refused', async () => {
  const {server, store} = await startStore();

  await store.dispatch(getPatient());

  expect(server.getRequests('refreshSession')).toHaveLength(0);
  expect(selectSignOutReason(store.getState())).toBeNull();
});

it('treats a request that times out like being offline', async () => {
  const {server, store} = await startStore({isSignedIn: true});
  server.failNext('getPatient', 'timeout');

  const request = store.dispatch(getPatient());
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await request).error).toEqual({errorCode: 'timeout'});
  expect(selectIsOnline(store.getState())).toBe(false);
});

it('discards a response that arrives after sign-out', async () => {
  const {server, store} = await startStore({isSignedIn: true});
  const releaseResponse = server.holdNext('getPatient');
  store.dispatch(getPatient());
  await flushPendingWork();

  store.dispatch(signedOut('requested'));
  releaseResponse();
  await flushPendingWork();

  expect(selectPatient(store.getState())).toBeNull();
});

it('does not store the tokens of a refresh that ends after sign-out', async () => {
  const {server, services, store} = await startStore({isSignedIn: true});
  server.sessions.expireAccessTokens();
  const releaseRefresh = server.holdNext('refreshSession');
  store.dispatch(getPatient());
  await flushPendingWork();

  store.dispatch(signedOut('requested'));
  releaseRefresh();
  await flushPendingWork();

  expect(await services.secureStorage.getItem('tokens')).toBeNull();
});

it('sends a list parameter as comma-separated text', async () => {
  const {server, store} = await startStore();
  const studyIds = ['glucosa', 'perfil-lipidos'];

  await store.dispatch(api.endpoints.listBookingBranches.initiate({studyIds}));

  expect(server.getRequests('listBookingBranches')[0].params).toEqual({
    studyIds,
  });
});
