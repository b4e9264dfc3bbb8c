import {fireEvent, screen} from '@testing-library/react-native';

import {renderCheckout} from '../../../dev/testing/checkout';
import {getButton, pressButton} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {BillingDetails} from '../../api/types.generated';

const DETAILS: BillingDetails = {
  rfc: 'RASA780301AB1',
  legalName: 'ANA RAMÍREZ SOTO',
  postalCode: '03100',
  taxRegime: '605',
  cfdiUse: 'D01',
};

async function setWantsInvoice(value: boolean) {
  fireEvent(screen.getByLabelText('Necesito factura'), 'valueChange', value);
  await advanceTime();
}

async function renderInvoiceForm(savedDetails?: BillingDetails) {
  const app = await renderCheckout({
    arrange: ({server}) =>
      (server.purchases.saved.billingDetails = savedDetails),
  });
  await setWantsInvoice(true);
  return app;
}

async function chooseRegime(code: string) {
  await pressButton(/^Régimen fiscal/);
  fireEvent.press(screen.getByRole('radio', {name: new RegExp(`^${code}`)}));
  await advanceTime(1000);
}

describe('the invoice form', () => {
  it('shows each error and sends nothing', async () => {
    const {server} = await renderInvoiceForm();

    await pressButton('Pagar $480.00');

    expect(screen.getByText(/Revisa tu RFC/)).toBeVisible();
    expect(screen.getByText('Escribe tu nombre o razón social.')).toBeVisible();
    expect(screen.getByText('Escribe los 5 dígitos.')).toBeVisible();
    expect(screen.getByText('Elige tu régimen fiscal.')).toBeVisible();
    expect(server.getRequests('createPurchase')).toEqual([]);
  });

  it('does not block a payment once it is switched off', async () => {
    const {server} = await renderInvoiceForm();
    await pressButton('Pagar $480.00');

    await setWantsInvoice(false);
    await pressButton('Pagar $480.00');

    const [{body}] = server.getRequests('createPurchase');
    expect(body.wantsInvoice).toBe(false);
    expect(body.billingDetails).toBeUndefined();
  });

  it('sends the data of the last invoice without retyping', async () => {
    const {server} = await renderInvoiceForm(DETAILS);

    await pressButton('Pagar $480.00');

    expect(server.getRequests('createPurchase')[0].body).toMatchObject({
      wantsInvoice: true,
      billingDetails: DETAILS,
    });
  });

  it('replaces a use that the new regime does not allow', async () => {
    await renderInvoiceForm(DETAILS);

    await chooseRegime('626');

    expect(getButton('Uso del CFDI: G03 · Gastos en general')).toBeVisible();
  });

  it("shows the server's refusal beside its field", async () => {
    const {server} = await renderInvoiceForm(DETAILS);
    server.failNext('createPurchase', 'invalid_request', {
      field: 'billingDetails.rfc',
    });

    await pressButton('Pagar $480.00');

    expect(screen.getByText(/Revisa tu RFC/)).toBeVisible();
    expect(screen.queryByText('No pudimos iniciar el pago')).toBeNull();
  });

  it('keeps what was typed when the saved data arrives late', async () => {
    let releaseSavedDetails!: () => void;
    await renderCheckout({
      arrange: ({server}) => {
        server.purchases.saved.billingDetails = DETAILS;
        releaseSavedDetails = server.holdNext('getSavedBillingDetails');
      },
    });
    await setWantsInvoice(true);
    fireEvent.changeText(screen.getByLabelText('RFC'), 'LME060822IH5');

    releaseSavedDetails();
    await advanceTime();

    expect(screen.getByLabelText('RFC')).toHaveDisplayValue('LME060822IH5');
    expect(screen.getByLabelText('Código postal fiscal')).toHaveDisplayValue(
      '03100',
    );
  });

  it('asks before discarding typed data', async () => {
    await renderInvoiceForm();
    fireEvent.changeText(screen.getByLabelText('RFC'), 'LME06');
    await advanceTime();

    await pressButton('Regresar');

    expect(screen.getByText('¿Salir sin guardar?')).toBeVisible();
  });

  it('resumes an invoiced purchase after a restart', async () => {
    const {server, device, quit} = await renderInvoiceForm(DETAILS);
    await pressButton('Pagar $480.00');
    await quit();
    await renderApp({device, screen: 'Checkout'});

    await pressButton('Continuar con el pago');

    expect(server.purchases.purchases).toMatchObject([{wantsInvoice: true}]);
  });
});
