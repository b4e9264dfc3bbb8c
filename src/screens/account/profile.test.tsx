import {act, screen} from '@testing-library/react-native';

import {
  fillField,
  getButton,
  getCurrentScreenName,
  pressButton,
  pressControl,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../navigation/navigationRef';
import {PRIVACY_NOTICE_VERSION} from './privacyNotice';

describe('ProfileSetup', () => {
  function renderWithoutProfile(screenName?: 'ProfileSetup') {
    return renderApp({
      isSignedIn: true,
      screen: screenName,
      arrange: ({server}) => {
        server.sessions.patients[0].hasProfile = false;
      },
    });
  }

  async function fillProfile() {
    await fillField('Nombre completo', 'Elena Torres Vega');
    await fillField('Fecha de nacimiento', '01031968');
    await pressControl('radio', 'Femenino');
    await fillField('Teléfono', '55 1234 5678');
  }

  it('opens at launch while the profile is incomplete', async () => {
    await renderWithoutProfile();

    expect(getCurrentScreenName()).toBe('ProfileSetup');
  });

  it('names every missing field', async () => {
    await renderWithoutProfile();

    await pressButton('Continuar');

    expect(screen.getAllByRole('alert')).toHaveLength(5);
  });

  it('saves nothing until the consent box is ticked', async () => {
    const {server} = await renderWithoutProfile();
    await fillProfile();

    await pressButton('Continuar');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(screen.getByText(/Necesitamos tu autorización/)).toBeOnTheScreen();
    expect(server.getRequests('saveProfile')).toEqual([]);
  });

  it('saves the profile with the notice version and opens the tabs', async () => {
    const {server} = await renderWithoutProfile();
    await fillProfile();
    await pressControl('checkbox', /aviso de privacidad/);

    await pressButton('Continuar');

    expect(server.getRequests('saveProfile')[0].body).toEqual({
      fullName: 'Elena Torres Vega',
      birthDate: '1968-03-01',
      sex: 'F',
      phone: '55 1234 5678',
      privacyNoticeVersion: PRIVACY_NOTICE_VERSION,
    });
    expect(getCurrentScreenName()).toBe('Studies');
  });

  it('keeps the form while the privacy notice is read', async () => {
    await renderWithoutProfile();
    await fillProfile();

    await pressButton('Leer el aviso completo');
    await pressButton('Regresar');

    expect(screen.getByDisplayValue('Elena Torres Vega')).toBeOnTheScreen();
  });

  it('turns the system’s back action into an offer to sign out', async () => {
    await renderWithoutProfile('ProfileSetup');

    act(() => navigationRef.goBack());
    await advanceTime();
    expect(getCurrentScreenName()).toBe('ProfileSetup');
    await pressButton('Cerrar sesión');

    expect(getCurrentScreenName()).toBe('Welcome');
  });
});

describe('Profile', () => {
  async function renderProfile() {
    const app = await renderApp({isSignedIn: true, screen: 'More'});
    await pressButton(/Ver y editar mi perfil/);
    return app;
  }

  it('shows the saved name in More', async () => {
    await renderProfile();
    await fillField('Nombre completo', 'Ana Ramírez Luna');

    await pressButton('Guardar');

    expect(getCurrentScreenName()).toBe('More');
    expect(screen.getByText('Ana Ramírez Luna')).toBeOnTheScreen();
  });

  it('neither shifts the birth date nor repeats the consent', async () => {
    const {server} = await renderProfile();

    await pressButton('Guardar');

    expect(server.getRequests('saveProfile')[0].body).toEqual({
      fullName: 'Ana Ramírez Soto',
      birthDate: '1978-03-01',
      sex: 'F',
      phone: '55 1234 5678',
    });
  });

  it('shows a refused value’s error beside its field', async () => {
    const {server} = await renderProfile();
    server.failNext('saveProfile', 'invalid_request', {field: 'phone'});

    await pressButton('Guardar');

    expect(screen.getByRole('alert')).toHaveTextContent(/10 dígitos/);
  });

  it('refuses an RFC whose date does not exist', async () => {
    await renderProfile();
    await fillField('RFC (opcional)', 'RASA781301AB1');

    await pressButton('Guardar');

    expect(screen.getByRole('alert')).toHaveTextContent(/Revisa tu RFC/);
  });

  it('reports a failed save and keeps what was typed', async () => {
    const {server} = await renderProfile();
    server.failNext('saveProfile', 'internal_error');
    await fillField('Nombre completo', 'Ana Ramírez Luna');

    await pressButton('Guardar');

    expect(screen.getByText(/Algo salió mal/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ana Ramírez Luna')).toBeOnTheScreen();
  });

  it.each([
    ['Seguir editando', 'Profile'],
    ['Salir sin guardar', 'More'],
  ])(
    'asks before leaving edits, and %p leads to %s',
    async (answer, expected) => {
      await renderProfile();
      await fillField('Teléfono', '55');

      await pressButton('Regresar');
      await pressButton(answer);

      expect(getCurrentScreenName()).toBe(expected);
    },
  );

  it('disables saving while offline', async () => {
    const app = await renderProfile();

    await setIsConnected(app, false);

    expect(getButton('Guardar')).toBeDisabled();
  });
});
