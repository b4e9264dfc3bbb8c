import {screen} from '@testing-library/react-native';

import {LUCIA, MATEO} from '../../../dev/api/account';
import {
  fillField,
  getCurrentScreenName,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {Dependent} from '../../api/types.generated';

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
  await fillField('Nombre completo', 'Sofía Ramírez');
  await fillField('Fecha de nacimiento', '5/11/2026');
  await pressControl('radio', 'Femenino');
  await pressButton(/^Parentesco/);
  await pressControl('radio', 'Hija');

  await pressButton('Guardar');

  expect(await screen.findByText('Hija · Menos de 1 año')).toBeOnTheScreen();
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
