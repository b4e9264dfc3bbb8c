import {act, fireEvent, screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {
  getCurrentScreenName,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {createTestDevice} from '../../../dev/testing/testDevice';
import {selectIsBiometricLockEnabled} from '../../store/preferencesSlice';

describe('More', () => {
  it.each([
    ['Compras', 'Purchases'],
    ['Facturas', 'Invoices'],
    ['Guía de salud', 'Guide'],
    [/Familiares/, 'Dependents'],
    [/Idioma/, 'Language'],
    [/Privacidad y seguridad/, 'Privacy'],
    [/Certificaciones/, 'Certifications'],
    [/Eliminar cuenta/, 'DeleteAccount'],
  ])('opens from %p the screen %s', async (name, expected) => {
    await renderApp({isSignedIn: true, screen: 'More'});

    await pressButton(name);

    expect(getCurrentScreenName()).toBe(expected);
  });

  it('counts the dependents', async () => {
    await renderApp({
      isSignedIn: true,
      screen: 'More',
      arrange: ({server}) => server.account.dependents.push(MATEO),
    });

    expect(screen.getByText('1 de 5')).toBeOnTheScreen();
  });

  it('offers a visitor sign-in instead of sign-out', async () => {
    await renderApp({screen: 'More'});

    expect(screen.getByText('Iniciar sesión')).toBeOnTheScreen();
    expect(screen.queryByText('Cerrar sesión')).toBeNull();
  });

  it('returns to Welcome after a confirmed sign-out', async () => {
    await renderApp({isSignedIn: true, screen: 'More'});

    await pressButton('Cerrar sesión');
    fireEvent.press(screen.getByLabelText('Cerrar sesión'));
    await advanceTime();

    expect(getCurrentScreenName()).toBe('Welcome');
  });
});

describe('Language', () => {
  it.each([
    [['en-US'], 'Language'],
    [['fr-FR', 'en-GB'], 'Language'],
    [['fr-FR'], 'Idioma'],
  ])('follows a device set to %p', async (languageTags, expected) => {
    await renderApp({
      screen: 'Language',
      device: createTestDevice(languageTags),
    });

    expect(screen.getByRole('heading', {name: expected})).toBeOnTheScreen();
  });

  it('applies a choice at once', async () => {
    await renderApp({screen: 'Language'});

    await pressControl('radio', 'English');

    expect(screen.getByRole('heading', {name: 'Language'})).toBeOnTheScreen();
  });

  it('saves each change for the account’s emails', async () => {
    const {server} = await renderApp({isSignedIn: true, screen: 'Language'});

    await pressControl('radio', 'English');
    await advanceTime();
    await pressControl('radio', /Same as my phone/);
    await advanceTime();

    expect(server.getRequests('saveLocale').map(({body}) => body)).toEqual([
      {locale: 'en'},
      {locale: 'es'},
    ]);
  });
});

describe('Privacy', () => {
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
});

describe('DeleteAccount', () => {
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

  it('stays signed in and says so when the deletion fails', async () => {
    const {server} = await renderDeletion();
    server.failNext('deleteAccount', 'internal_error');

    await pressButton('Eliminar mi cuenta');
    await pressButton('Sí, eliminar');

    expect(screen.getByText(/Algo salió mal/)).toBeOnTheScreen();
    expect(getCurrentScreenName()).toBe('DeleteAccount');
  });
});
