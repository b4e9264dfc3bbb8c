import {act, screen} from '@testing-library/react-native';

import {
  addToCart,
  closeCardPage,
  getCartQuantities,
  renderCheckout,
} from '../../../dev/testing/checkout';
import {pressButton, setIsConnected} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import {REQUEST_TIMEOUT_MS} from '../../api/apiClient';
import {signedOut} from '../../store/sessionActions';

async function reconnect(device: TestDevice) {
  await setIsConnected(device, false);
  await setIsConnected(device, true);
}

async function signalChange({services}: TestDevice) {
  act(() => services.push.emit({kind: 'data_changed'}));
  await advanceTime(1000);
}

describe('a dropped connection', () => {
  it.each(['offline', 'timeout', 'lost_response'] as const)(
    'makes one purchase when the request ends as %s and is retried',
    async failure => {
      const {server, device} = await renderCheckout();
      server.failNext('createPurchase', failure);
      await pressButton('Pagar $480.00');
      await advanceTime(REQUEST_TIMEOUT_MS);
      await reconnect(device);

      await pressButton('Pagar $480.00');

      expect(server.purchases.purchases).toHaveLength(1);
      expect(device.services.browser.page.getValue()).not.toBeNull();
    },
  );

  it('starts over when the purchase of a lost response has timed out', async () => {
    const {server, device} = await renderCheckout();
    server.failNext('createPurchase', 'lost_response');
    await pressButton('Pagar $480.00');
    await advanceTime(REQUEST_TIMEOUT_MS);
    server.purchases.failPayment('timed_out');
    await reconnect(device);

    await pressButton('Pagar $480.00');

    expect(device.services.browser.page.getValue()?.url).toMatch(/purchase-2$/);
  });

  it('after the card page reaches the voucher on reconnecting', async () => {
    const {server, device} = await renderCheckout();
    await pressButton('Pagar $480.00');
    await setIsConnected(device, false);
    server.purchases.approvePayment();
    server.failNext('getPurchase', 'offline');
    await closeCardPage(device);
    expect(screen.getByText(/Revisaremos tu pago/)).toBeVisible();

    await setIsConnected(device, true);
    await advanceTime();

    expect(screen.getByText('Pago aprobado')).toBeVisible();
  });
});

describe('a restart on the card page', () => {
  async function quitOnCardPage() {
    const app = await renderCheckout();
    await pressButton('Pagar $480.00');
    await app.quit();
    return app;
  }

  it('resumes the pending purchase', async () => {
    const {device, server} = await quitOnCardPage();
    await renderApp({device, screen: 'Cart'});
    expect(screen.getByText('No terminaste el pago')).toBeVisible();

    await pressButton('Pagar');
    await pressButton('Continuar con el pago');

    expect(server.getRequests('createPurchase')).toHaveLength(2);
    expect(server.purchases.purchases).toHaveLength(1);
  });

  it('lets the patient resume it from their purchases', async () => {
    const {device} = await quitOnCardPage();
    await renderApp({device, screen: 'Purchases'});
    await pressButton(/Pago pendiente/);
    await advanceTime();

    await pressButton('Continuar con el pago');

    expect(screen.getByText('No terminaste el pago')).toBeVisible();
  });

  it('empties the cart and offers the voucher if the card was charged', async () => {
    const {device, server} = await quitOnCardPage();
    server.purchases.approvePayment();

    const {store} = await renderApp({device, screen: 'Cart'});
    await pressButton('Ver comprobante');

    expect(getCartQuantities(store)).toEqual({});
    expect(screen.getByText('K7M2P 9XQ4D')).toBeVisible();
  });
});

describe('a late payment', () => {
  async function renderTimedOutPayment() {
    const app = await renderCheckout();
    await pressButton('Pagar $480.00');
    app.server.purchases.failPayment('timed_out');
    await closeCardPage(app);
    return app;
  }

  it('takes only its own lines out of the cart, once', async () => {
    const {server, store, device} = await renderTimedOutPayment();
    await pressButton('Regresar');
    await addToCart(store, 'glucosa');
    await addToCart(store, 'mastografia-bilateral');

    server.purchases.approvePayment();
    await signalChange(device);
    await signalChange(device);

    expect(getCartQuantities(store)).toEqual({
      glucosa: 1,
      'mastografia-bilateral': 1,
    });
  });

  it('leaves the cart alone when its retry was paid too', async () => {
    const {server, store, device} = await renderTimedOutPayment();
    const [late] = server.purchases.purchases;
    await pressButton('Intentar de nuevo');
    server.purchases.approvePayment();
    await closeCardPage(device);
    await addToCart(store, 'glucosa');

    server.purchases.approvePayment(late);
    late.isRefundDue = true;
    await signalChange(device);

    expect(getCartQuantities(store)).toEqual({glucosa: 1});
  });
});

describe('signing out on the card page', () => {
  it('keeps nothing of the purchase', async () => {
    const {store, device} = await renderCheckout();
    await pressButton('Pagar $480.00');

    await act(async () => store.dispatch(signedOut('expired')));
    await closeCardPage(device);

    expect(store.getState().checkout).toMatchObject({
      attempt: null,
      purchase: null,
      pageResult: null,
    });
  });
});
