import type {Patient} from '../../src/api/types.generated';
import {createStore} from '../../src/store/createStore';
import {signedIn} from '../../src/store/sessionActions';
import {createApiServer, type ApiServer} from '../api';
import {ANA} from '../api/auth';
import {createFakeServices, type FakeServices} from '../fakes';

export interface TestDevice {
  server: ApiServer;
  services: FakeServices;
}

/** Builds a fresh installation, connected to its own in-memory API. */
export function createTestDevice(languageTags?: string[]): TestDevice {
  const server = createApiServer();
  const services = createFakeServices({
    apiUrl: 'https://api.aclara.test',
    httpAdapter: server.adapter,
    languageTags,
  });
  return {server, services};
}

/** Runs the promises and short timers that are pending, such as responses and writes to storage. */
export async function flushPendingWork(): Promise<void> {
  await jest.advanceTimersByTimeAsync(50);
}

export interface StoreOptions {
  /** Signs in as `ANA` first. */
  isSignedIn?: boolean;
  /** The device of an earlier launch, to test what survives a restart. */
  device?: TestDevice;
}

/** Starts the real store and sagas without any screen. */
export async function startStore({
  isSignedIn = false,
  device = createTestDevice(),
}: StoreOptions = {}) {
  const {store, stop} = await createStore(device.services);
  if (isSignedIn) {
    const patient: Patient = {...ANA};
    await store.dispatch((_dispatch, _getState, {apiClient}) =>
      apiClient.startSession(device.server.sessions.issueTokens(patient.id)),
    );
    store.dispatch(signedIn(patient));
  }
  await flushPendingWork();
  return {...device, device, store, stop};
}
