import {expect, test} from './support';
import {publishOrder} from './support/orders';

test('a doctor opens a link until the patient revokes it', async ({
  app,
  page,
  account,
  context,
}) => {
  const order = await publishOrder(account.patient);
  await app.launchAs(account);
  await app.openScreen('ResultDetail', {orderId: order.id});
  await app.getButton('Compartir con tu médico').click();
  await app.getButton('Crear y compartir enlace').click();
  const shareSheet = page.getByRole('dialog', {name: 'Share sheet'});
  const [url] = (await shareSheet.innerText()).match(/http\S+/)!;
  await page.evaluate(() =>
    window.aclara.services.files.shareOffer.setValue(null),
  );

  const doctorPage = await context.newPage();
  await doctorPage.goto(url);
  await expect(doctorPage.locator('body')).not.toContainText(order.personName);
  await doctorPage.getByRole('button', {name: 'Ver resultados'}).click();
  await expect(
    doctorPage.getByRole('heading', {name: order.personName}),
  ).toBeVisible();
  const pdfPath = await doctorPage
    .getByRole('link', {name: 'Abrir informe PDF'})
    .getAttribute('href');
  const requestPdf = () => context.request.get(new URL(pdfPath!, url).href);
  expect((await requestPdf()).headers()['content-type']).toBe(
    'application/pdf',
  );

  await page.bringToFront();
  await app.openScreen('AccessLog');
  await app.getButton(/Alguien con tu enlace/).click();
  await expect(app.getByText(/^Abierto 1 vez/)).toBeVisible();
  await app.getButton(/^Desactivar el enlace/).click();
  await app.getButton('Desactivar').click();
  await expect(app.getByText('Desactivado', {exact: true})).toBeVisible();

  expect((await requestPdf()).status()).toBe(404);
  await doctorPage.goto(url);
  await expect(
    doctorPage.getByRole('heading', {name: 'Este enlace no está disponible'}),
  ).toBeVisible();
});
