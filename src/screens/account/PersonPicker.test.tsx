import {act, screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {
  fillField,
  getCurrentScreenName,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {itemAdded} from '../../store/cartSlice';

async function openPickerInCart(isSignedIn: boolean) {
  const {store} = await renderApp({
    isSignedIn,
    screen: 'Cart',
    arrange: ({server}) => server.account.dependents.push(MATEO),
  });
  act(() => {
    store.dispatch(
      itemAdded({
        studyId: 'glucosa',
        forPersonId: null,
        quantity: 1,
        name: 'Glucosa en sangre',
        unitPriceMXN: '95.00',
      }),
    );
  });
  await advanceTime();
  await advanceTime();
  await pressButton('¿Para quién es? Para mí');
}

it('selects the account holder by default', async () => {
  await openPickerInCart(true);

  expect(screen.getByRole('radio', {name: /^Ana/})).toBeChecked();
});

it('shows the first name of the chosen dependent', async () => {
  await openPickerInCart(true);

  await pressControl('radio', MATEO.fullName);

  expect(screen.getByLabelText('¿Para quién es? Mateo')).toBeOnTheScreen();
});

it('selects a dependent who is added from the sheet', async () => {
  await openPickerInCart(true);

  await pressButton('Agregar familiar');
  await fillField('Nombre completo', 'Sofía Ramírez');
  await fillField('Fecha de nacimiento', '5/11/2026');
  await pressControl('radio', 'Femenino');
  await pressButton(/^Parentesco/);
  await pressControl('radio', 'Hija');
  await pressButton('Guardar');
  await advanceTime();

  expect(screen.getByLabelText('¿Para quién es? Sofía')).toBeOnTheScreen();
});

it('asks a visitor to sign in', async () => {
  await openPickerInCart(false);

  await pressButton(/Inicia sesión para elegir/);

  expect(getCurrentScreenName()).toBe('SignIn');
});
