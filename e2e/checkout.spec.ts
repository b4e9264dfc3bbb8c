import {randomUUID} from 'node:crypto';

import fc from 'fast-check';

import type {Purchase, PurchasePage, Voucher} from '../src/api/types.generated';
import {getTotalCentavos, mergeItems, toPurchaseItems} from '../src/utils/cart';
import {toDecimalAmount} from '../src/utils/money';
import {formatFolio} from '../src/utils/text';
import {addDependent, expect, labClient, test, type Account} from './support';
import {
  createPaidPurchase,
  fillBillingDetails,
  fillCart,
  getCardPage,
  publishTestStudy,
  redeemUnits,
  submitCard,
} from './support/purchases';

async function listPurchases({api}: Account): Promise<Purchase[]> {
  return (await api.request<PurchasePage>('GET', '/purchases')).items;
}

test('acceptance 3: paying two studies with an approved card shows a voucher', async ({
  app,
  account,
  page,
}) => {
  await app.launchAs(account);
  await fillCart(app, 'glucosa', 'perfil-lipidos');
  await app.getButton('Pagar').click();
  await app.getButton('Pagar $480.00').click();
  await submitCard(page, 'approved');

  await expect(
    page.getByRole('heading', {name: 'Pago aprobado'}),
  ).toBeVisible();
  const purchases = await listPurchases(account);
  expect(purchases).toMatchObject([{status: 'paid', totalMXN: '480.00'}]);
  await expect(app.getByText(formatFolio(purchases[0].folio))).toBeVisible();
  await expect(page.getByRole('img', {name: /Código QR/})).toBeVisible();
  await app.getButton('Listo').click();
  await expect(app.getButton('Carrito')).toBeVisible();
});

test('acceptance 4: a declined card shows the error, keeps the cart and fails the purchase', async ({
  app,
  account,
  page,
}) => {
  await app.launchAs(account);
  await fillCart(app, 'glucosa', 'perfil-lipidos');
  await app.getButton('Pagar').click();
  await app.getButton('Pagar $480.00').click();
  await submitCard(page, 'declined');

  await expect(app.getByText('Tu banco rechazó la tarjeta')).toBeVisible();
  await expect(app.getButton('Intentar de nuevo')).toBeEnabled();
  expect(await listPurchases(account)).toMatchObject([{status: 'failed'}]);
  await app.getButton('Regresar').click();
  await expect(page.getByTestId('cart-total')).toHaveText('$480.00');
});

test('a restart on the card page resumes the same purchase', async ({
  app,
  account,
  page,
}) => {
  await app.launchAs(account);
  await fillCart(app, 'glucosa');
  await app.getButton('Pagar').click();
  await app.getButton('Pagar $95.00').dblclick();
  await expect(getCardPage(page).getByLabel('CVV')).toBeVisible();

  await app.launch();
  await app.getButton('Carrito, 1 estudio').click();
  await app.getButton('Pagar').click();
  await app.getButton('Continuar con el pago').click();
  await submitCard(page, 'approved');

  await expect(
    page.getByRole('heading', {name: 'Pago aprobado'}),
  ).toBeVisible();
  expect(await listPurchases(account)).toMatchObject([{status: 'paid'}]);
});

test('the lab receives the invoice data that the patient typed', async ({
  app,
  account,
  page,
}) => {
  await app.launchAs(account);
  await fillCart(app, 'glucosa');
  await app.getButton('Pagar').click();
  await page.getByRole('switch', {name: 'Necesito factura'}).click();
  await fillBillingDetails(app, page);
  await app.getButton('Pagar $95.00').click();
  await submitCard(page, 'approved');

  await expect(app.getByText(/Pediste factura/)).toBeVisible();
  const [{folio}] = await listPurchases(account);
  const voucher = await labClient.request<Voucher>(
    'GET',
    `/lab/vouchers/${folio}`,
  );
  expect(voucher.billingDetails).toEqual({
    rfc: 'TOVE850615AB1',
    legalName: 'ELENA TORRES VEGA',
    postalCode: '03100',
    taxRegime: '605',
    cfdiUse: 'D01',
  });
});

test('paying without a tax regime scrolls to its error', async ({
  app,
  account,
  page,
}) => {
  await app.launchAs(account);
  await fillCart(app, 'glucosa');
  await app.getButton('Pagar').click();
  await page.evaluate(() => window.aclara.fontScale.setValue(2));
  await page.getByRole('switch', {name: 'Necesito factura'}).click();
  await app.getField('Código postal fiscal').fill('03100');
  await app.getField('Nombre o razón social').fill('Elena Torres Vega');
  await app.getField('RFC').fill('TOVE850615AB1');
  await page.getByRole('switch').scrollIntoViewIfNeeded();

  await app.getButton('Pagar $95.00').click();

  await expect(app.getByText('Elige tu régimen fiscal.')).toBeInViewport();
});

test('a redemption at a branch updates the open list', async ({
  app,
  account,
}) => {
  const {folio} = await createPaidPurchase(account, [
    {studyId: 'glucosa', quantity: 10},
  ]);
  await app.launchAs(account);
  await app.openScreen('Purchases');
  await expect(app.getByText('Quedan 10 de 10')).toBeVisible();

  await redeemUnits(folio, 3);

  await expect(app.getByText('Quedan 7 de 10')).toBeVisible();
});

test("the app's total equals the server's for any cart", async ({account}) => {
  const {api, patient} = account;
  const dependent = await addDependent(account, 'Mateo Torres');
  const studyIds = Array.from({length: 6}, () => randomUUID());
  // Every way the lab can write a price: "95", "95.5" and "95.50".
  const prices = fc.array(
    fc.stringMatching(/^[1-9][0-9]{0,5}(\.[0-9]{1,2})?$/),
    {minLength: studyIds.length, maxLength: studyIds.length},
  );
  const lines = fc.array(
    fc.record({
      studyIndex: fc.nat(studyIds.length - 1),
      forPersonId: fc.constantFrom(null, dependent.id),
      quantity: fc.integer({min: 1, max: 10}),
    }),
    {minLength: 1, maxLength: 20},
  );

  const property = fc.asyncProperty(prices, lines, async (amounts, added) => {
    await Promise.all(
      studyIds.map((id, index) => publishTestStudy(id, amounts[index])),
    );
    const cart = mergeItems(
      added.map(({studyIndex, ...line}) => ({
        ...line,
        studyId: studyIds[studyIndex],
        name: '',
        unitPriceMXN: amounts[studyIndex],
      })),
    );
    const purchase = await api.request<Purchase>('POST', '/purchases', {
      items: toPurchaseItems(cart, patient.id),
      wantsInvoice: false,
    });
    expect(toDecimalAmount(getTotalCentavos(cart))).toBe(purchase.totalMXN);
  });

  try {
    // An account may open 60 card pages an hour.
    await fc.assert(property, {seed: 4, numRuns: 50, endOnFailure: true});
  } finally {
    await Promise.all(studyIds.map(id => publishTestStudy(id, '1', false)));
  }
});
