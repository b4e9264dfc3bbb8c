import {expect, test} from './support';
import {publishOrder} from './support/orders';
import {INVOICE_TEXT, publishInvoice} from './support/purchases';

test('acceptance 12: the share sheet offers the PDF of an invoice', async ({
  app,
  account,
  page,
}) => {
  const {folio} = await publishInvoice({patientId: account.patient.id});
  await app.launchAs(account);
  await app.openTab('More');
  await app.getButton('Facturas').click();
  await app.getButton(new RegExp(`Factura ${folio}`)).click();
  await expect(page.getByTestId('pdf-view')).toContainText(INVOICE_TEXT);

  await app.getButton('Compartir').click();

  await expect(page.getByRole('dialog', {name: 'Share sheet'})).toContainText(
    `Factura-${folio}.pdf`,
  );
});

test('an order links to its invoice, whose XML can be shared', async ({
  app,
  account,
  page,
}) => {
  const {id: orderId} = await publishOrder(account.patient);
  const {folio} = await publishInvoice({orderId});
  await app.launchAs(account);
  await app.openScreen('OrderDetail', {orderId});
  await app.getButton(new RegExp(`Factura ${folio}`)).click();
  await page.getByRole('tab', {name: 'XML'}).click();

  await app.getButton('Compartir').click();

  await expect(page.getByRole('dialog', {name: 'Share sheet'})).toContainText(
    `Factura-${folio}.xml`,
  );
});
