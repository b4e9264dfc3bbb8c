import {expect, test} from './support';
import {publishOrder, REPORT_TEXT, reviseOrder} from './support/orders';

const IN_PROCESS = {studies: [{studyId: 'glucosa', status: 'in_process'}]};
const VALIDATED = {studies: [{studyId: 'glucosa', status: 'validated'}]};

test('acceptance 7: a validated result arrives as a push that opens its PDF', async ({
  account,
  app,
  page,
}) => {
  const order = await publishOrder(account.patient, IN_PROCESS);
  await app.launchAs(account);
  await page.evaluate(() =>
    window.aclara.services.push.permission.setValue('granted'),
  );
  await expect(app.getButton('Notificaciones, 1 sin leer')).toBeVisible();

  await reviseOrder(order, VALIDATED);
  await page
    .getByTestId('system-notification')
    .filter({hasText: 'Tus resultados están listos'})
    .click();

  await expect(page.getByTestId('pdf-view')).toContainText(REPORT_TEXT);
});

test('an open order updates when its result is validated', async ({
  account,
  app,
}) => {
  const order = await publishOrder(account.patient, IN_PROCESS);
  await app.launchAs(account);
  await app.openScreen('OrderDetail', {orderId: order.id});
  await expect(app.getButton(/^En proceso/)).toBeDisabled();

  await reviseOrder(order, VALIDATED);

  await expect(app.getButton(/Abrir resultados/)).toBeEnabled();
});

test('the inbox catches up after the phone was offline', async ({
  account,
  app,
}) => {
  await app.launchAs(account);
  await app.openScreen('Notifications');
  await expect(app.getByText('Estás al día')).toBeVisible();
  await app.setOffline(true);
  await publishOrder(account.patient, VALIDATED);

  await app.setOffline(false);

  await expect(app.getByText('Tus resultados están listos')).toBeVisible();
});

test('signing out of all devices signs out an idle app', async ({
  account,
  app,
}) => {
  await app.launchAs(account);
  await app.openScreen('Notifications');
  await expect(app.getByText('Estás al día')).toBeVisible();

  await account.api.request('POST', '/auth/sign-out-all');

  await expect(app.getButton('Consultar resultados con folio')).toBeVisible();
});
