import type {Page} from '@playwright/test';

import type {AppointmentPage} from '../src/api/types.generated';
import {addDependent, expect, test, type PreviewApp} from './support';
import {
  bookAppointment,
  findFreeSlot,
  getDay,
  getSlot,
} from './support/appointments';
import {ACCESS_CODE, publishOrder, REPORT_TEXT} from './support/orders';
import {fillBillingDetails, submitCard} from './support/purchases';

// Each journey crosses several areas by tapping only, so a dead end fails it.

const WEAK_SIGNAL_LATENCY_MS = 800;

async function chooseOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', {name, exact: true}).click();
}

async function confirmSlot(app: PreviewApp, page: Page, time: string) {
  await getSlot(page, time).click();
  await app.getButton('Continuar').click();
  await app.getButton('Confirmar cita').click();
  await expect(app.getButton('Cancelar cita')).toBeVisible();
}

async function addChild(app: PreviewApp, page: Page, fullName: string) {
  await app.getButton('Agregar familiar').click();
  await app.getField('Nombre completo').fill(fullName);
  await app.getField('Fecha de nacimiento').pressSequentially('12042016');
  await chooseOption(page, 'Femenino');
  await app.getButton(/^Parentesco/).click();
  await chooseOption(page, 'Hija');
  await app.getButton('Guardar').click();
}

test('a mother buys one study for three new relatives and books each of them', async ({
  app,
  page,
  account,
}) => {
  await app.launchAs(account);
  await app.getButton(/^Biometría hemática/).click();
  await app.getButton('Agregar al carrito').click();
  await app.getButton(/^Carrito/).click();
  await app.getButton(/Para mí/).click();
  await addChild(app, page, 'Sofía Torres');
  for (const fullName of ['Regina Torres', 'Camila Torres']) {
    await app.getButton('También para otra persona').click();
    await addChild(app, page, fullName);
  }
  await expect(app.getButton(/Camila$/)).toBeVisible();
  await app.getButton('Pagar').click();
  await app.getButton(/^Pagar \$/).click();
  await submitCard(page, 'approved');

  await app.getButton('Agendar cita').click();
  await app.getButton(/Sofía ·/).click();
  await app.getButton(/^Coyoacán/).click();
  await getDay(page, 2).click();
  await confirmSlot(app, page, '9:00');
  await app.getButton(/Regina ·/).click();
  await confirmSlot(app, page, '9:15');
  await app.getButton(/Camila ·/).click();
  await confirmSlot(app, page, '9:30');

  const {items} = await account.api.request<AppointmentPage>(
    'GET',
    '/appointments',
  );
  expect(items).toMatchObject(
    ['Sofía', 'Regina', 'Camila'].map(name => ({
      personName: `${name} Torres`,
      branchId: 'coyoacan',
      isPaid: true,
    })),
  );
});

test('a relative with a future appointment is deleted once it is cancelled', async ({
  app,
  page,
  account,
}) => {
  const {id} = await addDependent(account, 'Sofía Torres');
  const slotStart = await findFreeSlot(account, 'del-valle', 3, '10:45');
  await bookAppointment(account, {forPersonId: id, slotStart});
  async function requestDeletion() {
    await page.getByRole('tab', {name: 'Más'}).click();
    await app.getButton(/^Familiares/).click();
    await app.getButton(/^Sofía/).click();
    await app.getButton('Eliminar familiar').click();
    await app.getButton('Eliminar').click();
  }
  await app.launchAs(account);

  await requestDeletion();
  await app.getButton('Ver citas').click();
  await app.getButton(/Sofía/).click();
  await app.getButton('Cancelar cita').click();
  await app.getButton('Sí, cancelar').click();
  await expect(app.getButton('Agendar de nuevo')).toBeVisible();
  await app.getButton('Regresar').click();
  await requestDeletion();

  await expect(app.getByText('Aún no agregas familiares')).toBeVisible();
});

test('a walk-in shares a result with only a receipt', async ({app, page}) => {
  const {folio} = await publishOrder();
  await app.launch();

  await app.getButton('Consultar resultados con folio').click();
  await app.getField('Folio').fill(folio);
  await app.getField('Código de acceso').fill(ACCESS_CODE);
  await app.getButton('Ver resultados').click();
  await expect(page.getByTestId('pdf-view')).toContainText(REPORT_TEXT);
  await app.getButton('Compartir').click();

  await expect(page.getByRole('dialog')).toContainText('.pdf');
});

test.describe('in Tijuana, with large text and a weak signal', () => {
  test.use({
    timezoneId: 'America/Tijuana',
    viewport: {width: 320, height: 720},
  });

  test('a patient repeats an order with an invoice and books the same branch', async ({
    app,
    page,
    account,
  }) => {
    await publishOrder(account.patient, {
      branchId: 'tijuana',
      studies: [
        {studyId: 'glucosa', status: 'delivered'},
        {studyId: 'hemoglobina-glucosilada', status: 'delivered'},
      ],
    });
    await app.launchAs(account);
    await page.evaluate(() => window.aclara.fontScale.setValue(2));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: WEAK_SIGNAL_LATENCY_MS,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });

    await page.getByRole('tab', {name: 'Resultados'}).click();
    await app.getButton(/^Glucosa/).click();
    await app.getButton('Comprar de nuevo').click();
    await app.getButton('Pagar').click();
    const invoiceSwitch = page.getByRole('switch', {name: 'Necesito factura'});
    await expect(invoiceSwitch).toBeInViewport();
    await invoiceSwitch.click();
    await fillBillingDetails(app, page);
    await app.getButton(/^Pagar \$/).click();
    await submitCard(page, 'approved');
    await app.getButton('Agendar cita').click();
    await app.getButton(/^Tijuana Río · tu última visita/).click();
    await getDay(page, 2).click();
    await confirmSlot(app, page, '8:00');
    await app.setOffline(true);

    await expect(app.getByText('Folio de compra')).toBeVisible();
    await expect(app.getByText(/Si tienes diabetes/)).toBeVisible();
  });
});
