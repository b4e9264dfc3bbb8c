import {act, screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {SIGN_IN_CODE} from '../../../dev/api/auth';
import {buildCartItem} from '../../../dev/api/purchases';
import {
  addToCart,
  getCartQuantities,
  renderCart,
} from '../../../dev/testing/checkout';
import {
  fillField,
  getButton,
  pressButton,
  pressControl,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import {baseApi} from '../../api/baseApi';
import {itemAdded} from '../../store/cartSlice';
import {signedOut} from '../../store/sessionActions';

const getTotal = () => screen.getByTestId('cart-total');

describe('Cart', () => {
  it('receives a study from its screen', async () => {
    await renderApp({screen: 'StudyDetail', params: {studyId: 'glucosa'}});

    await pressButton('Agregar al carrito');
    await pressButton('Carrito, 1 estudio');

    expect(getTotal()).toHaveTextContent('$95.00');
  });

  it('adds a study for a second person', async () => {
    const {store} = await renderApp({
      isSignedIn: true,
      screen: 'Cart',
      arrange: ({server}) => server.account.dependents.push(MATEO),
    });
    await addToCart(store, 'glucosa');
    await advanceTime();

    await pressButton('También para otra persona');
    await pressControl('radio', MATEO.fullName);

    expect(store.getState().cart.items).toMatchObject([
      {studyId: 'glucosa', forPersonId: null},
      {studyId: 'glucosa', forPersonId: MATEO.id},
    ]);
  });

  it('stops at 10 units of a study', async () => {
    await renderCart();

    for (let pressCount = 0; pressCount < 9; pressCount++) {
      await pressButton('Uno más de Glucosa en sangre');
    }

    expect(getButton('Uno más de Glucosa en sangre')).toBeDisabled();
    expect(getTotal()).toHaveTextContent('$1,335.00');
  });

  it('shows the empty state once every study is removed', async () => {
    await renderCart();

    await pressButton('Quitar Glucosa en sangre');
    await pressButton('Quitar Perfil de lípidos');

    expect(screen.getByText('Tu carrito está vacío')).toBeVisible();
  });

  it('survives a restart in secure storage only', async () => {
    const {device, services, quit} = await renderCart();
    await quit();

    await renderApp({device, screen: 'Cart'});

    expect(getTotal()).toHaveTextContent('$480.00');
    expect(await services.keyValueStorage.getItem('persist:cart')).toBeNull();
  });

  it('is cleared at sign-out', async () => {
    const {store} = await renderCart();

    await act(async () => store.dispatch(signedOut('requested')));

    expect(getCartQuantities(store)).toEqual({});
  });

  it('takes a visitor through sign-in to the checkout', async () => {
    await renderCart({isSignedIn: false});

    await pressButton('Pagar');
    await fillField('Correo electrónico', 'ana@example.com');
    await pressButton('Enviar código');
    await fillField('Código de 6 dígitos', SIGN_IN_CODE);

    expect(
      await screen.findByRole('button', {name: 'Pagar $480.00'}),
    ).toBeEnabled();
  });

  it('disables payment while offline', async () => {
    const {device} = await renderCart();

    await setIsConnected(device, false);

    expect(screen.getByText('Conéctate a internet para pagar.')).toBeVisible();
    expect(getButton('Pagar')).toBeDisabled();
  });

  it('warns about a price that changed since the last launch', async () => {
    const {device, server, quit} = await renderCart();
    await quit();
    server.catalog.studies.find(({id}) => id === 'glucosa')!.priceMXN = '99.50';

    await renderApp({device, screen: 'Cart'});

    expect(screen.getByText(/pasó de \$95.00 a \$99.50/)).toBeVisible();
    expect(getTotal()).toHaveTextContent('$484.50');
  });

  it("gives a deleted dependent's lines to the account holder", async () => {
    const {store, server} = await renderCart({
      arrange: device => device.server.account.dependents.push(MATEO),
    });
    await act(async () =>
      store.dispatch(itemAdded(buildCartItem('glucosa', 2, MATEO.id))),
    );

    server.account.dependents.length = 0;
    await act(async () =>
      store.dispatch(baseApi.util.invalidateTags(['Dependents'])),
    );
    await advanceTime();

    expect(store.getState().cart.items[0]).toEqual(buildCartItem('glucosa', 3));
  });
});
