import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type {KeyValueStorage, SecureStorage} from '../storage';

const SERVICE_PREFIX = 'mx.aclara.storage.';

/** At most 3 bytes each in UTF-8, which stays below the 2 MB that Android reads from one row. */
const MAX_CHUNK_LENGTH = 500_000;

/** Never splits a surrogate pair, since half of one does not survive the conversion to UTF-8. */
function splitIntoChunks(value: string): string[] {
  const chunks = [];
  let start = 0;
  do {
    let end = start + MAX_CHUNK_LENGTH;
    if (/[\ud800-\udbff]/.test(value.charAt(end - 1))) {
      end += 1;
    }
    chunks.push(value.slice(start, end));
    start = end;
  } while (start < value.length);
  return chunks;
}

/** Runs operations one at a time. Android would run them on a thread pool, in any order. */
function createOperationQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return <Result>(operation: () => Promise<Result>) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}

/** Stores a chunk count under each key and the value under `key/0`, `key/1`…, as a large catalog exceeds one row. */
export function createKeyValueStorage(): KeyValueStorage {
  const database = createAsyncStorage('aclara');
  const enqueueOperation = createOperationQueue();

  async function listChunkKeys(key: string): Promise<string[]> {
    const length = Number(await database.getItem(key));
    return Array.from({length}, (_, index) => `${key}/${index}`);
  }

  return {
    getItem: key =>
      enqueueOperation(async () => {
        const chunkKeys = await listChunkKeys(key);
        if (chunkKeys.length === 0) {
          return null;
        }
        const chunks = await database.getMany(chunkKeys);
        return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
      }),
    // `setMany` is one transaction. Chunks beyond the new count stay unread until they are reused.
    setItem: (key, value) =>
      enqueueOperation(() => {
        const chunks = splitIntoChunks(value);
        return database.setMany({
          [key]: String(chunks.length),
          ...Object.fromEntries(
            chunks.map((chunk, index) => [`${key}/${index}`, chunk]),
          ),
        });
      }),
    removeItem: key =>
      enqueueOperation(async () =>
        database.removeMany([key, ...(await listChunkKeys(key))]),
      ),
  };
}

/** Stores each key as one keychain item. */
export function createSecureStorage(): SecureStorage {
  const enqueueOperation = createOperationQueue();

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
