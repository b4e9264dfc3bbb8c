import {flushPendingWork, startStore} from '../../dev/testing/testDevice';
import {api} from '../api/endpoints.generated';
import {FIRST_PROBE_DELAY_MS} from './connectivitySaga';
import {selectIsOnline} from './connectivitySlice';

async function startWithActiveQuery() {
  const app = await startStore();
  await app.store.dispatch(api.endpoints.getReadiness.initiate());
  return app;
}

it('is offline while the device has no network', async () => {
  const {services, store} = await startStore();

  services.network.isConnected.setValue(false);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('refetches active queries on reconnect', async () => {
  const {server, services} = await startWithActiveQuery();

  services.network.isConnected.setValue(false);
  services.network.isConnected.setValue(true);
  await flushPendingWork();

  expect(server.getRequests('getReadiness')).toHaveLength(2);
});

it('refetches active queries on return from the background', async () => {
  const {server, services} = await startWithActiveQuery();

  services.appState.visibility.setValue('background');
  services.appState.visibility.setValue('foreground');
  await flushPendingWork();

  expect(server.getRequests('getReadiness')).toHaveLength(2);
});

it('probes an unreachable server until it answers', async () => {
  const {server, store} = await startStore();
  server.failNext('getReadiness', 'offline');
  server.failNext('getLiveness', 'offline');
  await store.dispatch(api.endpoints.getReadiness.initiate());

  await jest.advanceTimersByTimeAsync(FIRST_PROBE_DELAY_MS);
  expect(selectIsOnline(store.getState())).toBe(false);
  await jest.advanceTimersByTimeAsync(2 * FIRST_PROBE_DELAY_MS);
  expect(selectIsOnline(store.getState())).toBe(true);
});

it('stays online when the server answers with an error', async () => {
  const {server, store} = await startStore();
  server.failNext('getReadiness', 'internal_error');

  await store.dispatch(api.endpoints.getReadiness.initiate());

  expect(selectIsOnline(store.getState())).toBe(true);
});
