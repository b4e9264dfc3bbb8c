import {randomUUID} from 'node:crypto';

import {
  addDependent,
  captureAfterPress,
  captureScreen,
  expect,
  labClient,
  test,
  type PreviewApp,
} from '../support';
import {
  createPaidPurchase,
  createPendingPurchase,
  createPurchase,
  fillCart,
  getCardPage,
  publishTestStudy,
  redeemUnits,
  submitCard,
} from '../support/purchases';

/** Waits for the toast too, which would cover the next pictures. */
async function openCart(app: PreviewApp, ...studyIds: string[]) {
  await fillCart(app, ...studyIds);
  await expect(app.getByText('Agregado al carrito')).not.toBeInViewport();
}

test('cart and checkout', async ({app, account, page}) => {
  await addDependent(account, 'Mateo Torres');
  await app.launchAs(account);
  await app.openScreen('Cart');
  await captureScreen(page, 'cart-empty');

  await openCart(app, 'perfil-lipidos', 'glucosa', 'glucosa');
  await app
    .getButton(/Para mí/)
    .last()
    .click();
  await page.getByRole('radio', {name: 'Mateo Torres'}).click();
  await captureScreen(page, 'cart');
  await app.setOffline(true);
  await captureScreen(page, 'cart-offline');
  await app.setOffline(false);

  await app.getButton('Pagar').click();
  await captureScreen(page, 'checkout');
  await app.setOffline(true);
  await captureScreen(page, 'checkout-offline');
  await app.setOffline(false);

  await page.getByRole('switch', {name: 'Necesito factura'}).click();
  await captureAfterPress(
    page,
    'checkout-invoice-errors',
    app.getButton('Pagar $575.00'),
  );
  await app.getField('RFC').fill('TOVE850615AB1');
  await app.getField('Nombre o razón social').fill('Elena Torres Vega');
  await app.getField('Código postal fiscal').fill('03100');
  await app.getButton(/^Régimen fiscal/).click();
  await captureScreen(page, 'checkout-invoice-regimes');
  await page.getByRole('radio', {name: /^605/}).click();
  await app.getByText(/Escribirás tu tarjeta/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkout-invoice');

  await app.getButton('Pagar $575.00').click();
  await expect(getCardPage(page).getByLabel('CVV')).toBeVisible();
  await captureScreen(page, 'checkout-card-page');
  await submitCard(page, 'declined');
  await expect(app.getByText('Tu banco rechazó la tarjeta')).toBeInViewport();
  await captureScreen(page, 'checkout-declined');

  await app.getButton('Intentar de nuevo').click();
  await page
    .getByRole('dialog', {name: 'Browser'})
    .getByRole('button', {name: 'Close'})
    .click();
  await expect(app.getByText('No terminaste el pago')).toBeVisible();
  await captureScreen(page, 'checkout-unfinished');

  await app.getButton('Continuar con el pago').click();
  await submitCard(page, 'approved');
  await expect(app.getButton('Listo')).toBeVisible();
  await captureScreen(page, 'voucher-approved');

  await app.openScreen('Purchases');
  await app.getButton(/Pagada/).click();
  await expect(app.getButton('Ver mis facturas')).toBeVisible();
  await captureScreen(page, 'voucher-invoiced');
});

test('a payment that is not confirmed', async ({app, account, page}) => {
  await app.launchAs(account);
  await openCart(app, 'glucosa');
  await app.getButton('Pagar').click();
  await app.failRequests('/purchases');
  await app.getButton('Pagar $95.00').click();
  await expect(app.getByText('No pudimos iniciar el pago')).toBeVisible();
  await captureScreen(page, 'checkout-error');

  await app.restoreRequests();
  await app.getButton('Pagar $95.00').click();
  await submitCard(page, 'neverConfirmed');
  await expect(app.getButton('Seguir explorando')).toBeVisible();
  await captureScreen(page, 'checkout-processing');

  // The server's clock is real, so its answer at minute 15 is simulated.
  await page.route('**/purchases/*', async route => {
    const purchase = await (await route.fetch()).json();
    const timeout = {status: 'failed', failureReason: 'timed_out'};
    await route.fulfill({json: {...purchase, ...timeout}});
  });
  await expect(app.getByText('Se agotó el tiempo para pagar')).toBeVisible();
  await captureScreen(page, 'checkout-timed-out');
  await app.restoreRequests();
});

test('the card page in English, with errors', async ({app, account, page}) => {
  await app.launchAs(account);
  await fillCart(app, 'chequeo-general');
  await app.getButton('Pagar').click();
  await page.evaluate(async () => {
    await window.aclara.i18n.changeLanguage('en');
  });
  await app.getButton('Pay $1,290.00').click();
  await getCardPage(page).getByRole('button', {name: /^Pay/}).click();
  await expect(getCardPage(page).getByRole('alert')).toHaveCount(3);
  await captureScreen(page, 'checkout-card-page-errors');
});

test('a price change', async ({app, account, page}) => {
  const studyId = randomUUID();
  await publishTestStudy(studyId, '90.00');
  try {
    await app.launchAs(account);
    await openCart(app, 'perfil-lipidos', studyId);
    await app.getButton('Pagar').click();
    await publishTestStudy(studyId, '95.00');
    await app.getButton('Pagar $475.00').click();
    await expect(app.getButton('Aceptar y pagar $480.00')).toBeVisible();
    await captureScreen(page, 'checkout-price-change');
    await app.getButton('Regresar').click();
    await captureScreen(page, 'cart-price-change');
  } finally {
    await publishTestStudy(studyId, '95.00', false);
  }
});

test('purchases and vouchers', async ({app, account, page}) => {
  const refunded = await createPaidPurchase(account, [
    {studyId: 'colposcopia'},
  ]);
  await labClient.request('POST', `/lab/vouchers/${refunded.folio}/refund`);
  const used = await createPaidPurchase(account, [
    {studyId: 'chequeo-general'},
  ]);
  await redeemUnits(used.folio, 1);
  await createPurchase(account, [{studyId: 'perfil-tiroideo'}], 'declined');
  await createPendingPurchase(account, [{studyId: 'radiografia-torax'}]);
  const paid = await createPaidPurchase(account, [
    {studyId: 'hemoglobina-glucosilada'},
    {studyId: 'glucosa', quantity: 9},
  ]);
  await redeemUnits(paid.folio, 3);

  await app.launchAs(account);
  await app.openScreen('Purchases');
  await expect(app.getByText('Quedan 7 de 10')).toBeVisible();
  await captureScreen(page, 'purchases');
  for (const [name, {id}] of Object.entries({paid, used, refunded})) {
    await app.openScreen('Voucher', {purchaseId: id});
    await expect(app.getButton('Comprar de nuevo')).toBeEnabled();
    await captureScreen(page, `voucher-${name}`);
  }

  await app.setOffline(true);
  await app.openScreen('Voucher', {purchaseId: paid.id});
  await captureScreen(page, 'voucher-offline');
  await app.openScreen('Purchases');
  await captureScreen(page, 'purchases-offline');
});

test('purchases without content', async ({app, account, page}) => {
  await app.launchAsVisitor();
  await app.openScreen('Purchases');
  await captureScreen(page, 'purchases-signed-out');
  await app.openScreen('Checkout');
  await captureScreen(page, 'checkout-signed-out');

  await app.failRequests('/purchases');
  await app.launchAs(account);
  await app.openScreen('Purchases');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'purchases-error');
  await app.restoreRequests();
  await app.getButton('Reintentar').click();
  await expect(app.getByText('Aún no tienes compras')).toBeVisible();
  await captureScreen(page, 'purchases-empty');

  const purchaseId = randomUUID();
  await app.holdRequests(`/purchases/${purchaseId}`);
  await app.openScreen('Voucher', {purchaseId});
  await captureScreen(page, 'voucher-loading');

  const failingId = randomUUID();
  await app.failRequests(`/purchases/${failingId}`);
  await app.openScreen('Voucher', {purchaseId: failingId});
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'voucher-error');
});

test('unpaid vouchers', async ({app, account, page}) => {
  const lines = [{studyId: 'glucosa'}];
  const pending = await createPendingPurchase(account, lines);
  const failed = await createPurchase(account, lines, 'declined');
  await app.launchAs(account);

  await app.openScreen('Voucher', {purchaseId: pending.id});
  await expect(app.getByText('Aún no recibimos')).toBeVisible();
  await captureScreen(page, 'voucher-pending');

  await app.openScreen('Voucher', {purchaseId: failed.id});
  await expect(app.getByText('Glucosa en sangre')).toBeVisible();
  await captureScreen(page, 'voucher-failed');
});

test('vouchers that a branch no longer accepts', async ({
  app,
  account,
  page,
}) => {
  const purchase = await createPaidPurchase(account, [{studyId: 'glucosa'}]);
  // The server's clock is real, so these states are simulated.
  const states = {
    expired: {expiresAt: purchase.createdAt},
    'refund-due': {isRefundDue: true},
  };
  await app.launchAs(account);
  for (const [name, overrides] of Object.entries(states)) {
    const id = randomUUID();
    await page.route(`**/purchases/${id}`, route =>
      route.fulfill({json: {...purchase, ...overrides, id}}),
    );
    await app.openScreen('Voucher', {purchaseId: id});
    await expect(app.getByText('Folio de compra')).toBeVisible();
    await captureScreen(page, `voucher-${name}`);
  }
});
