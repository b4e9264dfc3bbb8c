import {act, screen} from '@testing-library/react-native';

import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {REQUEST_TIMEOUT_MS} from '../../api/apiClient';

const STORAGE_KEY = 'persist:catalog';

async function launchAndQuit() {
  const {device, quit} = await renderApp({screen: 'Studies'});
  await quit();
  return device;
}

it('shows the stored catalog at launch, and then the refreshed one', async () => {
  const device = await launchAndQuit();
  device.server.catalog.studies[0].priceMXN = '99.00';
  const releaseResponse = device.server.holdNext('listStudies');

  await renderApp({device, screen: 'Studies'});
  expect(screen.getByText('$95.00')).toBeOnTheScreen();
  releaseResponse();

  expect(await screen.findByText('$99.00')).toBeOnTheScreen();
});

it('treats a timeout as offline and says when the copy is from', async () => {
  const device = await launchAndQuit();
  device.server.failNext('listStudies', 'timeout');

  await renderApp({device, screen: 'Studies'});
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('Última actualización: hoy, 7:00')).toBeOnTheScreen();
  expect(screen.getByText('Glucosa en sangre')).toBeOnTheScreen();
});

it('stores the guide without the patient opening it', async () => {
  const device = await launchAndQuit();
  device.server.failNext('getGuide', 'offline');
  device.services.network.isConnected.setValue(false);

  await renderApp({device, screen: 'Guide'});

  expect(screen.getByText('Cómo hacer bien el ayuno')).toBeOnTheScreen();
});

it('keeps the stored catalog when a captive portal answers', async () => {
  const device = await launchAndQuit();
  device.server.handle('listStudies', () => '<html>Wi-Fi</html>' as never);

  await renderApp({device, screen: 'Studies'});

  expect(screen.getByText('Glucosa en sangre')).toBeOnTheScreen();
});

it.each([
  ['truncated', (stored: string) => stored.slice(0, 200)],
  ['of another shape', (stored: string) => stored.replace('priceMXN', 'price')],
])('discards a stored catalog that is %s', async (_damage, corrupt) => {
  const device = await launchAndQuit();
  const {keyValueStorage} = device.services;
  await keyValueStorage.setItem(
    STORAGE_KEY,
    corrupt((await keyValueStorage.getItem(STORAGE_KEY))!),
  );
  const releaseResponse = device.server.holdNext('listStudies');

  await renderApp({device, screen: 'Studies'});
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await act(async () => releaseResponse());

  expect(await screen.findByText('$95.00')).toBeOnTheScreen();
});
