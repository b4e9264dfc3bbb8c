import {screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {
  buildCartItem,
  buildPurchase,
  buildPurchaseItem,
} from '../../../dev/api/purchases';
import {getButton} from '../../../dev/testing/checkout';
import {pressButton} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {Purchase} from '../../api/types.generated';
import {navigationRef} from '../../navigation/navigationRef';

const QR_CODE_LABEL = 'Código QR de tu compra';

function renderPurchases(...purchases: Purchase[]) {
  return renderApp({
    isSignedIn: true,
    screen: 'Purchases',
    arrange: ({server}) => {
      server.account.dependents.push(MATEO);
      server.purchases.purchases.push(...purchases);
    },
  });
}

async function renderVoucher(overrides?: Partial<Purchase>) {
  const app = await renderPurchases(buildPurchase(overrides));
  await pressButton(/K7M2P/);
  await advanceTime();
  return app;
}

describe('Purchases', () => {
  it('shows the remaining units and the expiry', async () => {
    const items = [buildPurchaseItem({quantity: 10, remainingUnitCount: 7})];

    await renderPurchases(buildPurchase({items}));

    expect(screen.getByText('Quedan 7 de 10')).toBeVisible();
    expect(screen.getByText('Válido hasta el 11 abr 2027')).toBeVisible();
  });

  it('has an empty state', async () => {
    await renderPurchases();

    expect(screen.getByText('Aún no tienes compras')).toBeVisible();
  });

  it('invites a visitor to sign in', async () => {
    const {server} = await renderApp({screen: 'Purchases'});

    expect(getButton('Iniciar sesión')).toBeVisible();
    expect(server.getRequests('listPurchases')).toEqual([]);
  });

  it('shows a voucher after a launch without a connection', async () => {
    const {device, server, services, quit} = await renderApp({
      isSignedIn: true,
      arrange: app => app.server.purchases.purchases.push(buildPurchase()),
    });
    await quit();
    services.network.isConnected.setValue(false);
    server.failNext('listPurchases', 'offline');
    server.failNext('listPurchases', 'offline');
    server.failNext('getPurchase', 'offline');

    await renderApp({device, screen: 'Purchases'});
    await pressButton(/K7M2P/);

    expect(screen.getByLabelText(QR_CODE_LABEL)).toBeVisible();
    expect(getButton('Agendar cita')).toBeDisabled();
  });
});

describe('Voucher', () => {
  it('books an appointment with its purchase', async () => {
    await renderVoucher();

    await pressButton('Agendar cita');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BookAppointment',
      params: {purchaseId: 'purchase-1'},
    });
  });

  it('offers no booking when every unit is reserved', async () => {
    await renderVoucher({items: [buildPurchaseItem({bookableUnitCount: 0})]});

    expect(screen.getByLabelText(QR_CODE_LABEL)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Agendar cita'})).toBeNull();
  });

  it.each<[string, Partial<Purchase>]>([
    ['Utilizada', {status: 'used'}],
    ['Reembolsada', {status: 'refunded'}],
    ['Por reembolsar', {isRefundDue: true}],
    ['Vencida', {expiresAt: '2027-01-10T00:00:00Z'}],
    ['No pagada', {status: 'failed', paidAt: undefined}],
    ['Pago pendiente', {status: 'pending', paidAt: undefined}],
  ])('shows %p in place of the code', async (expected, overrides) => {
    await renderVoucher(overrides);

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
  });

  it('is no longer stored once it is refunded', async () => {
    const {device, server, quit} = await renderPurchases(buildPurchase());
    await quit();
    server.purchases.purchases[0].status = 'refunded';

    const {store} = await renderApp({device});

    expect(store.getState().vouchers.purchasesById).toEqual({});
  });

  it("buys again at today's price, without studies that are no longer sold", async () => {
    const {store} = await renderVoucher({
      status: 'used',
      items: [
        buildPurchaseItem({
          forPersonId: MATEO.id,
          quantity: 2,
          unitPriceMXN: '80.00',
        }),
        buildPurchaseItem({studyId: 'discontinued'}),
      ],
    });

    await pressButton('Comprar de nuevo');

    expect(store.getState().cart.items).toEqual([
      buildCartItem('glucosa', 2, MATEO.id),
    ]);
    expect(
      screen.getByText('Algunos estudios ya no están a la venta'),
    ).toBeOnTheScreen();
  });
});
