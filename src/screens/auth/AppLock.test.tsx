import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import {biometricLockChanged} from '../../store/preferencesSlice';
import {LOCK_AFTER_MS} from './useLockState';

const queryLock = () => screen.queryByText('Aclara está bloqueada');
const queryContent = () => screen.queryByRole('tab', {name: 'Resultados'});

async function renderWithLockEnabled() {
  const app = await renderApp({isSignedIn: true});
  act(() => {
    app.store.dispatch(biometricLockChanged(true));
  });
  return app;
}

async function renderLockedLaunch() {
  const {device, quit} = await renderWithLockEnabled();
  await quit();
  return renderApp({device});
}

async function leaveApp({services}: TestDevice, milliseconds: number) {
  act(() => services.appState.visibility.setValue('background'));
  jest.setSystemTime(Date.now() + milliseconds);
  act(() => services.appState.visibility.setValue('foreground'));
  await advanceTime();
}

async function answerPrompt({services}: TestDevice, isAuthenticated: boolean) {
  services.biometrics.prompt.getValue()!.answer(isAuthenticated);
  await advanceTime();
}

it('never locks unless the patient turned it on', async () => {
  const app = await renderApp({isSignedIn: true});

  await leaveApp(app, LOCK_AFTER_MS);

  expect(queryContent()).toBeOnTheScreen();
});

it('hides the content at launch until the check succeeds', async () => {
  const app = await renderLockedLaunch();
  expect(queryContent()).toBeNull();

  await answerPrompt(app, true);

  expect(queryContent()).toBeOnTheScreen();
});

it('stays locked after a failed check, and prompts again on request', async () => {
  const app = await renderLockedLaunch();
  await answerPrompt(app, false);
  expect(queryLock()).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', {name: 'Desbloquear'}));
  await answerPrompt(app, true);

  expect(queryLock()).toBeNull();
});

it('is not opened by leaving and returning quickly', async () => {
  const app = await renderLockedLaunch();
  await answerPrompt(app, false);

  await leaveApp(app, 1);

  expect(queryLock()).toBeOnTheScreen();
});

it('hides the content while the app is in the background', async () => {
  const {services} = await renderWithLockEnabled();

  act(() => services.appState.visibility.setValue('background'));

  expect(queryContent()).toBeNull();
});

it('reopens without a check after a short absence', async () => {
  const app = await renderWithLockEnabled();

  await leaveApp(app, LOCK_AFTER_MS - 1);

  expect(queryContent()).toBeOnTheScreen();
});

it.each([
  ['a long absence', LOCK_AFTER_MS],
  ['the clock was set back', -1],
])('locks after %s', async (_description, milliseconds) => {
  const app = await renderWithLockEnabled();

  await leaveApp(app, milliseconds);

  expect(queryLock()).toBeOnTheScreen();
});

it('lets a patient who cannot unlock sign out', async () => {
  const app = await renderLockedLaunch();
  await answerPrompt(app, false);

  fireEvent.press(screen.getByRole('button', {name: /Cerrar sesión/}));
  await advanceTime();

  expect(
    screen.getByRole('button', {name: 'Seguir explorando'}),
  ).toBeOnTheScreen();
});
