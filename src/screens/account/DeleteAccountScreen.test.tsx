import {screen} from '@testing-library/react-native';
import {ActivityIndicator} from 'react-native';

import {
  getCurrentScreenName,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';

const renderDeletion = () =>
  renderApp({
    isSignedIn: true,
    screen: 'DeleteAccount',
    arrange: ({server}) =>
      Object.assign(server.account.deletionSummary, {
        unusedUnitCount: 3,
        futureAppointmentCount: 1,
      }),
  });

it('lists only what would be lost', async () => {
  await renderDeletion();

  expect(screen.getByText('3 estudios pagados sin usar')).toBeOnTheScreen();
  expect(screen.getByText('1 cita próxima')).toBeOnTheScreen();
  expect(screen.queryByText(/El acceso a/)).toBeNull();
});

it('offers no deletion while the losses are unknown', async () => {
  await renderApp({
    isSignedIn: true,
    screen: 'DeleteAccount',
    arrange: ({server}) =>
      server.failNext('getDeletionSummary', 'internal_error'),
  });

  expect(screen.queryByText('Eliminar mi cuenta')).toBeNull();
});

it.each([
  ['Cancelar', 0, 'DeleteAccount'],
  ['Sí, eliminar', 1, 'Welcome'],
])(
  'answering %p sends %i requests and ends on %s',
  async (answer, requestCount, screenName) => {
    const {server} = await renderDeletion();

    await pressButton('Eliminar mi cuenta');
    await pressButton(answer);

    expect(server.getRequests('deleteAccount')).toHaveLength(requestCount);
    expect(getCurrentScreenName()).toBe(screenName);
  },
);

it('shows no progress until the deletion is confirmed', async () => {
  await renderDeletion();

  await pressButton('Eliminar mi cuenta');

  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
});

it('stays signed in and says so when the deletion fails', async () => {
  const {server} = await renderDeletion();
  server.failNext('deleteAccount', 'internal_error');

  await pressButton('Eliminar mi cuenta');
  await pressButton('Sí, eliminar');

  expect(screen.getByText(/Algo salió mal/)).toBeOnTheScreen();
  expect(getCurrentScreenName()).toBe('DeleteAccount');
});
