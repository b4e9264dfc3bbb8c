import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

/** Launches a signed-in app again, on a device that fails to read `key` until it is removed. */
async function renderWithUnreadableKey(
  storageName: 'keyValueStorage' | 'secureStorage',
  key: string,
) {
  const {device, quit} = await renderApp({isSignedIn: true});
  await quit();
  const storage = device.services[storageName];
  const unreadableValue = storage.items.get(key) ?? '{}';
  storage.items.set(key, unreadableValue);
  const storedItems = new Map(device.services.secureStorage.items);
  const getItem = jest
    .spyOn(storage, 'getItem')
    .mockImplementation(async requestedKey => {
      const value = storage.items.get(requestedKey) ?? null;
      if (requestedKey === key && value === unreadableValue) {
        throw new Error(`${key} is unreadable`);
      }
      return value;
    });
  device.services.splash.isVisible = true;
  return {...(await renderApp({device})), getItem, storedItems};
}

it.each([
  ['secureStorage', 'tokens'],
  ['secureStorage', 'persist:cart'],
  ['keyValueStorage', 'persist:preferences'],
] as const)('overwrites nothing when %s cannot read %s', async (name, key) => {
  const {services, storedItems} = await renderWithUnreadableKey(name, key);

  expect(screen.getByText('No pudimos abrir tus datos')).toBeOnTheScreen();
  expect(services.splash.isVisible).toBe(false);
  expect(services.secureStorage.items).toEqual(storedItems);
});

it('restores the session when a retry can read it', async () => {
  const {getItem} = await renderWithUnreadableKey('secureStorage', 'tokens');
  getItem.mockRestore();

  await pressButton('Reintentar');

  expect(screen.getByRole('tab', {name: 'Resultados'})).toBeOnTheScreen();
});

it('signs out and removes the unreadable data when the patient starts over', async () => {
  const {services} = await renderWithUnreadableKey(
    'secureStorage',
    'persist:folioLock',
  );

  await pressButton('Empezar de nuevo');

  expect(
    screen.getByRole('button', {name: 'Iniciar sesión'}),
  ).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('tokens')).toBeNull();
  expect(await services.secureStorage.getItem('persist:folioLock')).toBeNull();
});
