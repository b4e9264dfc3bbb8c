import {ANA} from '../../dev/api/auth';
import {
  createTestDevice,
  flushPendingWork,
  startStore,
} from '../../dev/testing/testDevice';
import {api} from '../api/endpoints.generated';
import {downloadFile} from '../api/fileTransfer';
import {
  biometricLockChanged,
  languageChanged,
  selectIsBiometricLockEnabled,
  selectLanguagePreference,
} from './preferencesSlice';
import {signedOut} from './sessionActions';
import {
  selectIsSignedIn,
  selectPatient,
  selectSignOutReason,
} from './sessionSlice';

const readAllText = (storage: {items: Map<string, string>}) =>
  [...storage.items.values()].join();

describe('a launch', () => {
  it('restores the patient without a network', async () => {
    const {device, services, stop} = await startStore({isSignedIn: true});
    stop();
    services.network.isConnected.setValue(false);

    const {store} = await startStore({device});

    expect(selectPatient(store.getState())).toEqual(ANA);
  });

  it('signs out a session that was revoked elsewhere', async () => {
    const {device, server, stop} = await startStore({isSignedIn: true});
    stop();
    server.sessions.revokeSessions();

    const {store} = await startStore({device});

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('clears the keychain that an uninstall left behind', async () => {
    const {device, services, stop} = await startStore({isSignedIn: true});
    stop();
    await services.keyValueStorage.clear();

    const {store} = await startStore({device});

    expect(selectIsSignedIn(store.getState())).toBe(false);
    expect(await services.secureStorage.getItem('tokens')).toBeNull();
  });

  it('empties the temporary directory', async () => {
    const {device, server, services, stop, store} = await startStore({
      isSignedIn: true,
    });
    server.files.addFile('key', 'application/pdf');
    await store.dispatch(downloadFile('key', 'Glucosa'));
    stop();

    await startStore({device});

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it.each(['tokens', 'persist:session'])(
    'signs out when %s is corrupt',
    async key => {
      const {device, services, stop} = await startStore({isSignedIn: true});
      stop();
      await services.secureStorage.setItem(key, '{"trunc');

      const {store} = await startStore({device});

      expect(selectIsSignedIn(store.getState())).toBe(false);
      expect(await services.secureStorage.getItem('tokens')).toBeNull();
    },
  );

  it.each([
    ['is not JSON', 'not json'],
    [
      'has a field of the wrong type',
      JSON.stringify({language: '[]', _persist: '{"version":1}'}),
    ],
  ])('discards stored state that %s', async (_description, stored) => {
    const device = createTestDevice();
    await device.services.keyValueStorage.setItem(
      'persist:preferences',
      stored,
    );

    const {store} = await startStore({device});

    expect(selectLanguagePreference(store.getState())).toBe('device');
  });
});

it('keeps the patient and the tokens out of unencrypted storage', async () => {
  const {services} = await startStore({isSignedIn: true});

  expect(readAllText(services.keyValueStorage)).not.toMatch(
    /ana@|access-|refresh-/,
  );
});

describe('sign-out', () => {
  it('clears secure storage, the API cache and temporary files', async () => {
    const {server, services, store} = await startStore({isSignedIn: true});
    server.files.addFile('key', 'application/pdf');
    await store.dispatch(downloadFile('key', 'Glucosa'));
    await store.dispatch(api.endpoints.getPatient.initiate());

    store.dispatch(signedOut('requested'));
    await flushPendingWork();

    expect(readAllText(services.secureStorage)).not.toMatch(
      /ana@|access-|refresh-/,
    );
    expect(JSON.stringify(store.getState())).not.toContain(ANA.email);
    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it('keeps the language', async () => {
    const {store} = await startStore({isSignedIn: true});
    store.dispatch(languageChanged('en'));

    store.dispatch(signedOut('requested'));

    expect(selectLanguagePreference(store.getState())).toBe('en');
  });

  it('turns the biometric lock off', async () => {
    const {store} = await startStore({isSignedIn: true});
    store.dispatch(biometricLockChanged(true));

    store.dispatch(signedOut('requested'));

    expect(selectIsBiometricLockEnabled(store.getState())).toBe(false);
  });

  it('revokes the session on the server even when the access token has expired', async () => {
    const {server, store} = await startStore({isSignedIn: true});
    server.sessions.expireAccessTokens();

    store.dispatch(signedOut('requested'));
    await flushPendingWork();

    expect(server.getRequests('signOut').at(-1)?.patient).toEqual(ANA);
  });

  it('works offline', async () => {
    const {services, store} = await startStore({isSignedIn: true});
    services.network.isConnected.setValue(false);

    store.dispatch(signedOut('requested'));
    await flushPendingWork();

    expect(await services.secureStorage.getItem('tokens')).toBeNull();
  });

  it('follows the deletion of the account', async () => {
    const {server, store} = await startStore({isSignedIn: true});
    server.handle('deleteAccount', () => {});

    await store.dispatch(api.endpoints.deleteAccount.initiate());

    expect(selectSignOutReason(store.getState())).toBe('account_deleted');
  });

  it('follows signing out of all devices', async () => {
    const {store} = await startStore({isSignedIn: true});

    await store.dispatch(api.endpoints.signOutAllDevices.initiate());

    expect(selectSignOutReason(store.getState())).toBe('all_devices');
  });
});
