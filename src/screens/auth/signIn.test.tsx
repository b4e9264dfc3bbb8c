import {act, screen} from '@testing-library/react-native';

import {SIGN_IN_CODE} from '../../../dev/api/auth';
import {
  fillField,
  getButton,
  pressButton,
  pressControl,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {REQUEST_TIMEOUT_MS} from '../../api/apiClient';
import {api} from '../../api/endpoints.generated';
import {navigationRef} from '../../navigation/navigationRef';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {RESEND_DELAY_SECONDS} from './ResendCodeButton';

const getEmailField = () => screen.getByLabelText('Correo electrónico');
const getCodeField = () => screen.getByLabelText('Código de 6 dígitos');
const getScreenNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);

async function submitEmail(email: string) {
  await fillField('Correo electrónico', email);
  await pressButton('Enviar código');
}

async function enterCode(code: string) {
  await fillField('Código de 6 dígitos', code);
  await advanceTime();
}

describe('Welcome', () => {
  it.each([
    ['button', 'Iniciar sesión', 'SignIn'],
    ['button', 'Consultar resultados con folio', 'QuickResults'],
    ['link', /Certificaciones/, 'Certifications'],
  ] as const)(
    'opens from the %s %p the screen %s',
    async (role, name, expected) => {
      await renderApp();

      await pressControl(role, name);

      expect(getScreenNames()).toEqual(['Welcome', expected]);
    },
  );

  it('is not shown again to a visitor who chose to browse', async () => {
    const {device, quit} = await renderApp();
    await pressButton('Seguir explorando');
    await quit();

    await renderApp({device});

    expect(getScreenNames()).toEqual(['Home']);
  });

  it('returns with an explanation when the session expires', async () => {
    const {server, store} = await renderApp({
      isSignedIn: true,
      screen: 'Guide',
    });
    server.sessions.revokeSessions();

    await act(() =>
      store.dispatch(
        api.endpoints.getPatient.initiate(undefined, {forceRefetch: true}),
      ),
    );
    await advanceTime();

    expect(getScreenNames()).toEqual(['Welcome']);
    expect(
      screen.getByText('Tu sesión terminó. Inicia sesión de nuevo.'),
    ).toBeOnTheScreen();
  });
});

describe('the email step', () => {
  it('requests a code for the normalized address, in the language of the app', async () => {
    const {server} = await renderApp({screen: 'SignIn'});

    await submitEmail(' Ana@Example.com ');

    expect(
      server.getRequests('requestSignInCode').map(request => request.body),
    ).toEqual([{email: 'ana@example.com', locale: 'es'}]);
  });

  it('explains an incomplete address without a request', async () => {
    const {server} = await renderApp({screen: 'SignIn'});

    await submitEmail('ana@example');

    expect(screen.getByText(/Escribe un correo como/)).toBeOnTheScreen();
    expect(server.getRequests('requestSignInCode')).toHaveLength(0);
  });

  it('shows beside the field that the server refused the address', async () => {
    const {server} = await renderApp({screen: 'SignIn'});
    server.failNext('requestSignInCode', 'invalid_request', {field: 'email'});

    await submitEmail('añá@example.com');

    expect(getEmailField().props.accessibilityHint).toMatch(
      /Escribe un correo como/,
    );
  });

  it('says how long to wait after too many requests', async () => {
    const {server} = await renderApp({screen: 'SignIn'});
    server.failNext('requestSignInCode', 'rate_limited', {
      retryAfterSeconds: 600,
    });

    await submitEmail('ana@example.com');

    expect(screen.getByText(/10 minutos/)).toBeOnTheScreen();
  });

  it('offers a retry after 10 seconds without an answer', async () => {
    const {server} = await renderApp({screen: 'SignIn'});
    server.failNext('requestSignInCode', 'timeout');
    await submitEmail('ana@example.com');

    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(/tardando más de lo normal/)).toBeOnTheScreen();
    await pressButton('Reintentar');

    expect(getCodeField()).toBeOnTheScreen();
  });

  it('is disabled under the offline banner', async () => {
    const app = await renderApp({screen: 'SignIn'});

    await setIsConnected(app, false);

    expect(screen.getByText('Sin conexión')).toBeOnTheScreen();
    expect(getButton('Enviar código')).toBeDisabled();
  });

  it('is enabled again when the network returns', async () => {
    const app = await renderApp({screen: 'SignIn'});
    await setIsConnected(app, false);

    await setIsConnected(app, true);

    expect(getButton('Enviar código')).toBeEnabled();
  });

  it('is disabled when the server is unreachable, and keeps the address', async () => {
    const {server} = await renderApp({screen: 'SignIn'});
    server.failNext('requestSignInCode', 'offline');

    await submitEmail('ana@example.com');

    expect(getButton('Reintentar')).toBeDisabled();
    expect(getEmailField()).toHaveDisplayValue('ana@example.com');
  });
});

describe('the code step', () => {
  const renderCodeStep = (email = 'ana@example.com') =>
    renderApp({screen: 'SignInCode', params: {email}});

  it('leads from Welcome to the tabs, leaving no sign-in screen behind', async () => {
    await renderApp();
    await pressButton('Iniciar sesión');
    await submitEmail('ana@example.com');

    await enterCode(SIGN_IN_CODE);

    expect(getScreenNames()).toEqual(['Home']);
  });

  it('returns to the screen that asked for sign-in', async () => {
    await renderApp({screen: 'Guide'});
    const callerKey = navigationRef.getCurrentRoute()?.key;
    act(() => navigationRef.navigate('SignIn'));
    await submitEmail('ana@example.com');

    await enterCode(SIGN_IN_CODE);

    expect(navigationRef.getCurrentRoute()?.key).toBe(callerKey);
  });

  it('opens profile setup for a new account', async () => {
    await renderCodeStep('nueva@example.com');

    await enterCode(SIGN_IN_CODE);

    expect(getScreenNames()).toEqual(['Home', 'ProfileSetup']);
  });

  it('signs in with a pasted code that has a space', async () => {
    const {store} = await renderCodeStep();

    await enterCode('012 345');

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('keeps the tokens out of the store', async () => {
    const {store} = await renderCodeStep();

    await enterCode(SIGN_IN_CODE);

    expect(JSON.stringify(store.getState())).not.toMatch(/access-|refresh-/);
  });

  it('explains a wrong code and empties the field', async () => {
    await renderCodeStep();

    await enterCode('999999');

    expect(screen.getByText(/El código no es correcto/)).toBeOnTheScreen();
    expect(getCodeField()).toHaveDisplayValue('');
  });

  it('spends no attempt on an incomplete code', async () => {
    const {server} = await renderCodeStep();
    await enterCode('012');

    await pressButton('Entrar');

    expect(screen.getByText('Escribe los 6 dígitos.')).toBeOnTheScreen();
    expect(server.getRequests('verifySignInCode')).toHaveLength(0);
  });

  it('keeps the code for a retry after a timeout', async () => {
    const {server, store} = await renderCodeStep();
    server.failNext('verifySignInCode', 'timeout');
    await enterCode(SIGN_IN_CODE);
    await advanceTime(REQUEST_TIMEOUT_MS);

    await pressButton('Reintentar');

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  it('resends a code after a wait, and then waits again', async () => {
    const {server} = await renderCodeStep();
    expect(getButton(/Reenviar código en/)).toBeDisabled();

    await advanceTime(RESEND_DELAY_SECONDS * 1000);
    await pressButton('Reenviar código');

    expect(server.getRequests('requestSignInCode')).toHaveLength(1);
    expect(getButton('Reenviar código en 30 s')).toBeDisabled();
  });
});
