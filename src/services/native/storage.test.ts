import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import {createKeyValueStorage, createSecureStorage} from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const items = new Map<string, string>();

beforeEach(() => {
  items.clear();
  jest.resetAllMocks();
  keychain.setGenericPassword.mockImplementation(
    async (_username, password, options) => {
      // A write takes longer than a removal, as it does when it has to encrypt.
      await Promise.resolve();
      items.set(options!.service!, password);
      return false;
    },
  );
  keychain.getGenericPassword.mockImplementation(async options => {
    const password = items.get(options!.service!);
    return password !== undefined && ({password} as Keychain.UserCredentials);
  });
  keychain.resetGenericPassword.mockImplementation(async options =>
    items.delete(options!.service!),
  );
  keychain.getAllGenericPasswordServices.mockImplementation(async () => [
    ...items.keys(),
  ]);
});

describe('public storage', () => {
  const MAX_ROW_BYTES = 2 * 1024 * 1024;
  const rows = new Map<string, Buffer>();

  /** Like Android's SQLite, it stores UTF-8 and fails to read a row above 2 MB. */
  function readRow(key: string) {
    const row = rows.get(key);
    if (row && row.length > MAX_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return row?.toString() ?? null;
  }

  beforeEach(() => {
    rows.clear();
    jest.mocked(createAsyncStorage).mockReturnValue({
      getItem: async key => readRow(key),
      getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, readRow(key)])),
      setMany: async entries =>
        Object.entries(entries).forEach(([key, value]) =>
          rows.set(key, Buffer.from(value)),
        ),
      removeMany: async keys => keys.forEach(key => rows.delete(key)),
    } as ReturnType<typeof createAsyncStorage>);
  });

  it.each([
    ['that is empty', ''],
    ['above the size of a row', '€'.repeat(1_200_000)],
    ['with a surrogate pair at every boundary', `a${'🩸'.repeat(600_000)}`],
  ])('reads back a value %s', async (_description, value) => {
    const storage = createKeyValueStorage();

    await storage.setItem('catalog', value);

    expect((await storage.getItem('catalog')) === value).toBe(true);
  });

  it('replaces a long value with a short one', async () => {
    const storage = createKeyValueStorage();
    await storage.setItem('catalog', 'a'.repeat(1_200_000));

    await storage.setItem('catalog', 'b');

    expect(await storage.getItem('catalog')).toBe('b');
  });

  it('returns null for a removed key', async () => {
    const storage = createKeyValueStorage();
    await storage.setItem('catalog', 'a');

    await storage.removeItem('catalog');

    expect(await storage.getItem('catalog')).toBeNull();
  });
});

it('stores each key apart, and returns null for an absent one', async () => {
  const storage = createSecureStorage();
  await storage.setItem('tokens', 'a');
  await storage.setItem('cart', 'b');

  const values = await Promise.all(
    ['tokens', 'cart', 'absent'].map(storage.getItem),
  );

  expect(values).toEqual(['a', 'b', null]);
});

it('binds items to this device, without a prompt', async () => {
  await createSecureStorage().setItem('tokens', 'a');

  expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('applies a removal after the write that came before it', async () => {
  const storage = createSecureStorage();

  await Promise.all([
    storage.setItem('tokens', 'a'),
    storage.removeItem('tokens'),
  ]);

  expect(items.size).toBe(0);
});

it('keeps working after a failed operation', async () => {
  const storage = createSecureStorage();
  keychain.setGenericPassword.mockRejectedValueOnce(new Error('keystore'));

  await expect(storage.setItem('tokens', 'a')).rejects.toThrow('keystore');
  await storage.setItem('tokens', 'b');

  expect(await storage.getItem('tokens')).toBe('b');
});

it('clears every item without showing a biometric prompt', async () => {
  const storage = createSecureStorage();
  await storage.setItem('tokens', 'a');

  await storage.clear();

  expect(items.size).toBe(0);
  expect(keychain.getAllGenericPasswordServices).toHaveBeenCalledWith({
    skipUIAuth: true,
  });
});
