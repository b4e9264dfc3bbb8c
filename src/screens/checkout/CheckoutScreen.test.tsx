import {fireEvent, screen} from '@testing-library/react-native';

import {
  addToCart,
  closeCardPage,
  getCartQuantities,
  renderCheckout,
} from '../../../dev/testing/checkout';
import {getButton, pressButton} from '../../../dev/testing/interactions';
import {advanceTime} from '../../../dev/testing/renderApp';
import {navigationRef} from '../../navigation/navigationRef';

const FULL_CART = {glucosa: 1, 'perfil-lipidos': 1};

async function renderCardPage() {
  const app = await renderCheckout();
  await pressButton('Pagar $480.00');
  return app;
}

describe('an approved card', () => {
  async function payCart() {
    const app = await renderCardPage();
    app.server.purchases.approvePayment();
    await closeCardPage(app);
    return app;
  }

  it('replaces the cart and the checkout with the voucher', async () => {
    await payCart();

    expect(screen.getByText('Pago aprobado')).toBeVisible();
    expect(screen.getByText('K7M2P 9XQ4D')).toBeVisible();
    expect(navigationRef.getRootState().routes.map(({name}) => name)).toEqual([
      'Home',
      'Voucher',
    ]);
  });

  it('empties the cart', async () => {
    const {store} = await payCart();

    expect(getCartQuantities(store)).toEqual({});
  });

  it('asks for the notification permission', async () => {
    const {services} = await payCart();
    await advanceTime();

    expect(services.push.permissionRequestCount).toBe(1);
  });

  it('counts even when the patient closes the browser', async () => {
    const app = await renderCardPage();
    app.server.purchases.approvePayment();

    await closeCardPage(app, 'dismissed');

    expect(screen.getByText('Pago aprobado')).toBeVisible();
  });
});

describe('a failed payment', () => {
  it.each([
    ['card_declined', 'Tu banco rechazó la tarjeta'],
    ['insufficient_funds', 'La tarjeta no tiene fondos suficientes'],
    ['expired_card', 'La tarjeta está vencida'],
    ['timed_out', 'Se agotó el tiempo para pagar'],
  ] as const)('explains %s and keeps the cart', async (reason, expected) => {
    const app = await renderCardPage();
    app.server.purchases.failPayment(reason);

    await closeCardPage(app);

    expect(screen.getByText(expected)).toBeVisible();
    expect(getCartQuantities(app.store)).toEqual(FULL_CART);
  });

  it('is retried as a new purchase', async () => {
    const app = await renderCardPage();
    app.server.purchases.failPayment('card_declined');
    await closeCardPage(app);

    await pressButton('Intentar de nuevo');

    expect(app.services.browser.page.getValue()?.url).toMatch(/purchase-2$/);
  });
});

describe('a pending payment', () => {
  it('is not treated as paid because the card page redirected', async () => {
    const app = await renderCardPage();

    await closeCardPage(app);

    expect(screen.getByText('Estamos confirmando tu pago')).toBeVisible();
    expect(getCartQuantities(app.store)).toEqual(FULL_CART);
  });

  it('opens the voucher when a later check finds it paid', async () => {
    const app = await renderCardPage();
    await closeCardPage(app);

    app.server.purchases.approvePayment();
    await advanceTime(5000);

    expect(screen.getByText('Pago aprobado')).toBeVisible();
  });

  it('is resumed after the browser is closed', async () => {
    const app = await renderCardPage();
    await closeCardPage(app, 'dismissed');
    expect(screen.getByText('No terminaste el pago')).toBeVisible();

    await pressButton('Continuar con el pago');

    expect(app.services.browser.page.getValue()?.url).toMatch(/purchase-1$/);
  });

  it('makes the patient confirm paying for a different cart', async () => {
    const app = await renderCardPage();
    await closeCardPage(app, 'dismissed');
    await addToCart(app.store, 'glucosa');

    await pressButton('Pagar $575.00');
    expect(app.server.purchases.purchases).toHaveLength(1);
    await pressButton('Hacer otro pago');

    expect(app.server.purchases.purchases).toHaveLength(2);
  });
});

describe('starting a payment', () => {
  it('sends one request for a double tap', async () => {
    const {server} = await renderCheckout();
    const button = getButton('Pagar $480.00');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(server.getRequests('createPurchase')).toHaveLength(1);
  });

  it('opens no card page until a changed price is accepted', async () => {
    const {server, services} = await renderCheckout();
    server.catalog.studies.find(({id}) => id === 'glucosa')!.priceMXN = '99.50';
    server.failNext('createPurchase', 'price_changed', {
      priceChanges: [
        {
          studyId: 'glucosa',
          previousPriceMXN: '95.00',
          currentPriceMXN: '99.50',
        },
      ],
    });

    await pressButton('Pagar $480.00');
    expect(services.browser.page.getValue()).toBeNull();
    await pressButton('Aceptar y pagar $484.50');

    expect(server.purchases.purchases).toMatchObject([{totalMXN: '484.50'}]);
  });

  it('removes a study that is no longer sold, and says so', async () => {
    const {server, store} = await renderCheckout();
    server.failNext('createPurchase', 'price_changed', {
      priceChanges: [{studyId: 'glucosa', previousPriceMXN: '95.00'}],
    });

    await pressButton('Pagar $480.00');

    expect(
      screen.getByText(/Glucosa en sangre ya no está disponible/),
    ).toBeVisible();
    expect(getCartQuantities(store)).toEqual({'perfil-lipidos': 1});
  });

  it('explains an outage of the provider', async () => {
    const {server} = await renderCheckout();
    server.failNext('createPurchase', 'payment_unavailable');

    await pressButton('Pagar $480.00');

    expect(
      screen.getByText(/No podemos recibir pagos por ahora/),
    ).toBeVisible();
  });

  it('offers to continue when the browser cannot open', async () => {
    const {services} = await renderCheckout();
    jest
      .spyOn(services.browser, 'openPaymentPage')
      .mockRejectedValueOnce(new Error('no browser'));

    await pressButton('Pagar $480.00');

    expect(screen.getByText('No pudimos iniciar el pago')).toBeVisible();
    expect(getButton('Continuar con el pago')).toBeEnabled();
  });
});
