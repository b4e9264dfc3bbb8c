import {act, screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {ProblemError} from '../../../dev/api/problem';
import {fillDependentForm} from '../../../dev/testing/dependents';
import {
  getCurrentScreenName,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {createTestDevice} from '../../../dev/testing/testDevice';
import {itemAdded} from '../../store/cartSlice';

async function openPickerInCart({
  isSignedIn = true,
  device = createTestDevice(),
} = {}) {
  const {store} = await renderApp({
    isSignedIn,
    device,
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
  await openPickerInCart();

  expect(screen.getByRole('radio', {name: /^Ana/})).toBeChecked();
});

it('shows the first name of the chosen dependent', async () => {
  await openPickerInCart();

  await pressControl('radio', MATEO.fullName);

  expect(screen.getByLabelText('¿Para quién es? Mateo')).toBeOnTheScreen();
});

it('selects a dependent who is added from the sheet', async () => {
  await openPickerInCart();

  await pressButton('Agregar familiar');
  await fillDependentForm();
  await pressButton('Guardar');
  await advanceTime();

  expect(screen.getByLabelText('¿Para quién es? Sofía')).toBeOnTheScreen();
});

it('offers a retry when the dependents failed to load', async () => {
  const device = createTestDevice();
  device.server.handle('listDependents', () => {
    throw new ProblemError('internal_error');
  });
  await openPickerInCart({device});
  device.server.handle('listDependents', () => [MATEO]);

  await pressButton('Reintentar');

  expect(screen.getByRole('radio', {name: MATEO.fullName})).toBeOnTheScreen();
});

it('asks a visitor to sign in', async () => {
  await openPickerInCart({isSignedIn: false});

  await pressButton(/Inicia sesión para elegir/);

  expect(getCurrentScreenName()).toBe('SignIn');
});
