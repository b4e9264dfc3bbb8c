import {fireEvent, screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {
  getCurrentScreenName,
  pressButton,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';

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
