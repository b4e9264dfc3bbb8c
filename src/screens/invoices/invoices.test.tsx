import {fireEvent, screen} from '@testing-library/react-native';

import {
  getButton,
  pressButton,
  pressControl,
  setIsConnected,
} from '../../../dev/testing/interactions';
import {advanceTime, renderApp} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import type {Invoice} from '../../api/types.generated';

const INVOICE: Invoice = {
  id: 'invoice-1',
  orderId: 'order-1',
  folio: 'A-1001',
  uuidFiscal: '6f1c2b9e-4a57-4c0d-9e21-3b8f5a7d1c40',
  totalMXN: '1290.50',
  issuedAt: '2027-01-08T18:00:00Z',
  pdfKey: 'invoice-pdf',
  xmlKey: 'invoice-xml',
};

function publishInvoice({server}: TestDevice, invoice = INVOICE) {
  server.purchases.invoices.push(invoice);
  server.files.addFile(invoice.pdfKey, 'application/pdf');
  server.files.addFile(invoice.xmlKey, 'application/xml');
}

async function openInvoice(format: 'PDF' | 'XML', invoice = INVOICE) {
  const app = await renderApp({
    isSignedIn: true,
    screen: 'Invoices',
    arrange: device => publishInvoice(device, invoice),
  });
  await pressButton(/^Factura /);
  fireEvent.press(screen.getByRole('tab', {name: format}));
  await advanceTime();
  return app;
}

describe('Invoices', () => {
  it('lists the folio, date and amount', async () => {
    await renderApp({
      isSignedIn: true,
      screen: 'Invoices',
      arrange: publishInvoice,
    });

    expect(getButton(/A-1001/)).toHaveTextContent(/8 ene 2027.*\$1,290\.50/);
  });

  it('loads on a retry after an error', async () => {
    await renderApp({
      isSignedIn: true,
      screen: 'Invoices',
      arrange: ({server}) => server.failNext('listInvoices', 'internal_error'),
    });

    await pressButton('Reintentar');

    expect(screen.getByText('Aún no tienes facturas')).toBeVisible();
  });

  it('invites a visitor to sign in', async () => {
    await renderApp({screen: 'Invoices'});

    expect(getButton('Iniciar sesión')).toBeVisible();
  });

  it('is linked from its order', async () => {
    await renderApp({
      isSignedIn: true,
      screen: 'OrderDetail',
      params: {orderId: 'order-1'},
      arrange: device => {
        device.server.orders.publishOrder();
        publishInvoice(device);
      },
    });
    await advanceTime();

    await pressButton(/Factura A-1001/);

    expect(screen.getByRole('tab', {name: 'PDF'})).toBeSelected();
  });
});

describe.each([
  ['PDF', 'Factura-A-1001.pdf'],
  ['XML', 'Factura-A-1001.xml'],
] as const)("an invoice's %s", (format, name) => {
  it('is offered to the share sheet', async () => {
    const {services} = await openInvoice(format);

    await pressButton('Compartir');

    expect(services.files.shareOffer.getValue()).toMatchObject({file: {name}});
  });

  it('is saved to the device', async () => {
    const {services} = await openInvoice(format);

    await pressButton('Descargar');

    expect(services.files.savedFiles.getValue()).toMatchObject([{name}]);
  });
});

describe('InvoiceDetail', () => {
  it('deletes both files when it closes', async () => {
    const {services} = await openInvoice('PDF');
    expect(services.files.temporaryFiles.size).toBe(2);

    await pressButton('Regresar');
    await advanceTime();

    expect(services.files.temporaryFiles.size).toBe(0);
  });

  it('downloads the XML by itself when the connection returns', async () => {
    const app = await renderApp({
      isSignedIn: true,
      screen: 'InvoiceDetail',
      params: {invoice: INVOICE},
      arrange(device) {
        publishInvoice(device);
        device.server.failNext('getFileLink', 'offline');
        device.server.failNext('getFileLink', 'offline');
      },
    });
    await pressControl('tab', 'XML');
    await setIsConnected(app, false);
    expect(getButton('Compartir')).toBeDisabled();

    await setIsConnected(app, true);
    await advanceTime();

    expect(getButton('Compartir')).toBeEnabled();
  });

  it('keeps a slash in the folio out of the file name', async () => {
    const {services} = await openInvoice('PDF', {...INVOICE, folio: 'A/27/1'});

    await pressButton('Descargar');

    expect(services.files.savedFiles.getValue()[0].name).not.toContain('/');
  });
});
