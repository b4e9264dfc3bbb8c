import {screen} from '@testing-library/react-native';

import {LUCIA, MATEO} from '../../../dev/api/account';
import {fillDependentForm} from '../../../dev/testing/dependents';
import {
  fillField,
  getCurrentScreenName,
  pressButton,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {REQUEST_TIMEOUT_MS} from '../../api/apiClient';
import type {Dependent} from '../../api/types.generated';
import {FIRST_PROBE_DELAY_MS} from '../../store/connectivitySaga';

function renderDependents(dependents: Dependent[]) {
  return renderApp({
    isSignedIn: true,
    screen: 'Dependents',
    arrange: ({server}) => server.account.dependents.push(...dependents),
  });
}

async function deleteMateo() {
  await pressButton(/^Mateo/);
  await pressButton('Eliminar familiar');
  await pressButton('Eliminar');
}

it('invites a visitor to sign in', async () => {
  await renderApp({screen: 'Dependents'});

  await pressButton('Iniciar sesión');

  expect(getCurrentScreenName()).toBe('SignIn');
});

it('lists each dependent with the relation and age', async () => {
  await renderDependents([MATEO, LUCIA]);

  expect(screen.getByText('Hijo · 8 años')).toBeOnTheScreen();
  expect(screen.getByText('Mamá · 74 años')).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  await renderApp({
    isSignedIn: true,
    screen: 'Dependents',
    arrange: ({server}) => server.failNext('listDependents', 'internal_error'),
  });

  await pressButton('Reintentar');

  expect(screen.getByText('Aún no agregas familiares')).toBeOnTheScreen();
});

it('shows a new dependent in the list', async () => {
  await renderDependents([]);
  await pressButton('Agregar familiar');
  await fillDependentForm();

  await pressButton('Guardar');

  expect(await screen.findByText('Hija · Menos de 1 año')).toBeOnTheScreen();
});

it('creates no duplicate when a save is repeated after a lost response', async () => {
  const {server} = await renderDependents([]);
  server.failNext('createDependent', 'lost_response');
  await pressButton('Agregar familiar');
  await fillDependentForm();
  await pressButton('Guardar');
  await advanceTime(REQUEST_TIMEOUT_MS + FIRST_PROBE_DELAY_MS);

  await pressButton('Guardar');

  expect(screen.getByText('Sofía ya está en tu cuenta.')).toBeOnTheScreen();
  expect(server.account.dependents).toHaveLength(1);
});

it('accepts a twin, who shares the birth date', async () => {
  const {server} = await renderDependents([
    {...MATEO, birthDate: '2026-11-05'},
  ]);
  await pressButton('Agregar familiar');
  await fillDependentForm();

  await pressButton('Guardar');

  expect(server.account.dependents).toHaveLength(2);
});

it('shows an edit in the list', async () => {
  await renderDependents([MATEO]);
  await pressButton(/^Mateo/);
  await fillField('Nombre completo', 'Mateo Ramírez Luna');

  await pressButton('Guardar');

  expect(await screen.findByText('Mateo Ramírez Luna')).toBeOnTheScreen();
});

it('asks before discarding a new dependent', async () => {
  await renderDependents([]);
  await pressButton('Agregar familiar');
  await fillField('Fecha de nacimiento', '05');

  await pressButton('Regresar');

  expect(screen.getByText('¿Salir sin guardar?')).toBeOnTheScreen();
});

it('explains the limit instead of offering a sixth dependent', async () => {
  await renderDependents(['1', '2', '3', '4', '5'].map(id => ({...MATEO, id})));

  expect(screen.getByText(/Ya tienes 5 familiares/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Agregar familiar'})).toBeNull();
});

it('deletes a dependent after confirmation', async () => {
  const {server} = await renderDependents([MATEO, LUCIA]);

  await deleteMateo();

  expect(server.account.dependents).toEqual([LUCIA]);
  expect(getCurrentScreenName()).toBe('Dependents');
});

it('leads to the appointments that prevent a deletion', async () => {
  const {server} = await renderDependents([MATEO]);
  server.failNext('deleteDependent', 'dependent_has_appointments');

  await deleteMateo();
  await pressButton('Ver citas');

  expect(getCurrentScreenName()).toBe('Appointments');
});

it('explains that a dependent no longer exists', async () => {
  await renderApp({
    isSignedIn: true,
    screen: 'DependentForm',
    params: {dependentId: MATEO.id},
  });

  expect(screen.getByText(/ya no está en tu cuenta/)).toBeOnTheScreen();
});
