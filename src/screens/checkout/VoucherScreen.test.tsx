import {screen} from '@testing-library/react-native';

import {buildPurchaseItem} from '../../../dev/api/purchases';
import {renderVoucher} from '../../../dev/testing/checkout';
import {
  getCurrentScreenName,
  pressButton,
} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import type {Purchase} from '../../api/types.generated';
import {navigationRef} from '../../navigation/navigationRef';

const QR_CODE_LABEL = 'Código QR de tu compra';

describe('Voucher', () => {
  it('books an appointment with its purchase', async () => {
    await renderVoucher();

    await pressButton('Agendar cita');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'BookAppointment',
      params: {purchaseId: 'purchase-1'},
    });
  });

  it.each([
    ['glucosa', 'Ayuno 8 h'],
    ['mastografia-bilateral', 'Requiere cita'],
  ])('tells the buyer of %s %p', async (studyId, expected) => {
    await renderVoucher({items: [buildPurchaseItem({studyId})]});

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('leads to the invoices when its purchase asked for one', async () => {
    await renderVoucher({wantsInvoice: true});

    await pressButton('Ver mis facturas');

    expect(getCurrentScreenName()).toBe('Invoices');
  });

  it('says that a declined card was not charged', async () => {
    await renderVoucher({
      status: 'failed',
      failureReason: 'card_declined',
      paidAt: undefined,
    });

    expect(screen.getByText(/No se hizo ningún cargo/)).toBeVisible();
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
    const {device, server, quit} = await renderVoucher();
    await quit();
    server.purchases.purchases[0].status = 'refunded';

    const {store} = await renderApp({device});

    expect(store.getState().vouchers.purchasesById).toEqual({});
  });
});
