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

it('keeps public data in one named database', () => {
  createKeyValueStorage();

  expect(createAsyncStorage).toHaveBeenCalledWith('aclara');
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
