import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  getCurrentScreenName,
  pressButton,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {selectIsBiometricLockEnabled} from '../../store/preferencesSlice';

it.each([true, false])(
  'sets the biometric lock to %p, as the check was answered',
  async isAuthenticated => {
    const {services, store} = await renderApp({
      isSignedIn: true,
      screen: 'Privacy',
    });

    fireEvent(screen.getByRole('switch'), 'valueChange', true);
    act(() => services.biometrics.prompt.getValue()?.answer(isAuthenticated));
    await advanceTime();

    expect(selectIsBiometricLockEnabled(store.getState())).toBe(
      isAuthenticated,
    );
  },
);

it('explains a lock that the phone cannot offer', async () => {
  await renderApp({
    isSignedIn: true,
    screen: 'Privacy',
    arrange: ({services}) => (services.biometrics.isEnrolled = false),
  });

  expect(screen.getByText(/Primero registra tu huella/)).toBeOnTheScreen();
});

it('returns to Welcome after signing out of all devices', async () => {
  const {server} = await renderApp({isSignedIn: true, screen: 'Privacy'});

  await pressButton(/todos los dispositivos/);
  await pressButton('Cerrar todas');

  expect(server.getRequests('signOutAllDevices')).toHaveLength(1);
  expect(getCurrentScreenName()).toBe('Welcome');
});
