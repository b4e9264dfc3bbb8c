import {captureScreen, expect, test} from '../support';

test('invoices', async ({app, sampleAccount, page}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('Invoices');
  const newestInvoice = app.getButton(/^Factura /).first();
  await expect(newestInvoice).toBeVisible();
  await captureScreen(page, 'invoices');
  await app.setOffline(true);
  await captureScreen(page, 'invoices-offline');
  await app.setOffline(false);

  await newestInvoice.click();
  await expect(page.getByTestId('pdf-view')).toContainText('Folio fiscal');
  await captureScreen(page, 'invoice-pdf');
  await page.getByRole('tab', {name: 'XML'}).click();
  await captureScreen(page, 'invoice-xml');
});

test('an invoice whose files do not arrive', async ({
  app,
  sampleAccount,
  page,
}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('Invoices');
  await page.route('**/server/files/*', route =>
    route.fulfill({status: 500, json: {errorCode: 'internal_error'}}),
  );
  await app
    .getButton(/^Factura /)
    .first()
    .click();
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'invoice-error');
});

test('invoices without content', async ({app, account, page}) => {
  await app.launchAsVisitor();
  await app.openScreen('Invoices');
  await captureScreen(page, 'invoices-signed-out');

  await app.launchAs(account);
  await app.failRequests('/invoices');
  await app.openScreen('Invoices');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'invoices-error');
  await app.restoreRequests();
  await app.getButton('Reintentar').click();
  await expect(app.getByText('Aún no tienes facturas')).toBeVisible();
  await captureScreen(page, 'invoices-empty');

  await app.holdRequests('/invoices');
  await app.launch();
  await app.openScreen('Invoices');
  await captureScreen(page, 'invoices-loading');
});
