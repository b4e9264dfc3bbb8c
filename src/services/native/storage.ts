import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type {KeyValueStorage, SecureStorage} from '../storage';

const SERVICE_PREFIX = 'mx.aclara.storage.';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('aclara');
}

/** Stores each key as one keychain item. */
export function createSecureStorage(): SecureStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Android runs keychain calls on a thread pool, where a write could overtake a later removal.
  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  return {
    getItem: key =>
      enqueueOperation(async () => {
        const item = await Keychain.getGenericPassword({
          service: SERVICE_PREFIX + key,
        });
        return item ? item.password : null;
      }),
    setItem: (key, value) =>
      enqueueOperation(async () => {
        await Keychain.setGenericPassword(key, value, {
          service: SERVICE_PREFIX + key,
          // Stays out of backups, and lets a token refresh finish after the screen locks.
          accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
      }),
    removeItem: key =>
      enqueueOperation(async () => {
        await Keychain.resetGenericPassword({service: SERVICE_PREFIX + key});
      }),
    clear: () =>
      enqueueOperation(async () => {
        const services = await Keychain.getAllGenericPasswordServices({
          skipUIAuth: true,
        });
        await Promise.all(
          services.map(service => Keychain.resetGenericPassword({service})),
        );
      }),
  };
}
