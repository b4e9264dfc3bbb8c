import type {Page} from '@playwright/test';

import {
  addDependent,
  captureAfterPress,
  captureScreen,
  expect,
  test,
  type PreviewApp,
} from '../support';
import {
  ACCESS_CODE,
  createFolio,
  publishOrder,
  reviseOrder,
  uploadFile,
} from '../support/orders';

async function waitForReport(page: Page) {
  await expect(page.getByTestId('pdf-view')).toContainText('Folio');
}

async function submitFolio(
  app: PreviewApp,
  folio: string,
  accessCode: string,
  buttonName = 'Ver resultados',
) {
  await app.getField('Folio').fill(folio);
  await app.getField('Código de acceso').fill(accessCode);
  await app.getButton(buttonName).click();
}

test('the sample history', async ({app, page, sampleAccount}) => {
  await app.launchAs(sampleAccount);
  await app.openTab('Results');
  const partlyReadyOrder = app.getButton(/1 de 2 listos/);
  await expect(partlyReadyOrder).toBeVisible();
  await captureScreen(page, 'orders-list');

  await partlyReadyOrder.click();
  await expect(app.getButton(/^Abrir resultados/)).toBeVisible();
  await captureScreen(page, 'orders-detail');

  await app.getButton(/^Abrir resultados/).click();
  await waitForReport(page);
  await captureScreen(page, 'orders-result');

  await app.openTab('Results');
  await app.setOffline(true);
  await captureScreen(page, 'orders-list-offline');
});

for (const name of ['corrected', 'critical', 'mammogram']) {
  test(`a ${name} result`, async ({app, page, sampleAccount}) => {
    await app.launchAs(sampleAccount);
    await app.openScreen('ResultDetail', {orderId: `sample-${name}`});
    await waitForReport(page);
    await captureScreen(page, `orders-result-${name}`);
  });
}

test('interrupted studies', async ({app, page, account}) => {
  const order = await publishOrder(account.patient, {
    personName: 'María Guadalupe de los Ángeles Hernández Villaseñor',
    studies: [
      {studyId: 'perfil-tiroideo', status: 'validated'},
      {studyId: 'examen-general-orina', status: 'sample_taken'},
      {studyId: 'glucosa', status: 'registered'},
    ],
  });
  await reviseOrder(order, {
    studies: [
      {studyId: 'perfil-tiroideo', status: 'withdrawn'},
      {
        studyId: 'examen-general-orina',
        status: 'sample_rejected',
        statusNote: 'La muestra fue insuficiente.',
      },
      {studyId: 'glucosa', status: 'cancelled'},
    ],
  });
  await app.launchAs(account);
  await app.openScreen('OrderDetail', {orderId: order.id});
  await expect(app.getByText('Retiramos este resultado')).toBeVisible();
  await captureScreen(page, 'orders-detail-interrupted');

  await app.openScreen('ResultDetail', {
    orderId: order.id,
    studyId: 'examen-general-orina',
  });
  await expect(page.getByRole('radio', {checked: true})).toBeVisible();
  await captureScreen(page, 'orders-result-rejected');
});

test('loading, error and empty states', async ({app, page, account}) => {
  await app.holdRequests('/orders');
  await app.holdRequests('/orders/held');
  await app.failRequests('/orders/failed');
  await app.launchAs(account);
  await app.openTab('Results');
  await captureScreen(page, 'orders-list-loading');

  await app.openScreen('OrderDetail', {orderId: 'held'});
  await captureScreen(page, 'orders-detail-loading');

  await app.openScreen('ResultDetail', {orderId: 'held'});
  await captureScreen(page, 'orders-result-loading');

  await app.openScreen('ResultDetail', {orderId: 'failed'});
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'orders-result-error');

  await app.openScreen('OrderDetail', {orderId: 'unknown'});
  await expect(app.getByText('No encontramos esta orden')).toBeVisible();
  await captureScreen(page, 'orders-detail-missing');

  await app.restoreRequests();
  await app.launch();
  await app.openTab('Results');
  await expect(app.getByText('Aún no tienes estudios')).toBeVisible();
  await captureScreen(page, 'orders-list-empty');
});

test('a list that does not load', async ({app, page, account}) => {
  await app.failRequests('/orders');
  await app.launchAs(account);
  await app.openTab('Results');
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'orders-list-error');

  await app.setOffline(true);
  await captureScreen(page, 'orders-list-offline-empty');
});

test('a dependent without studies', async ({app, page, account}) => {
  await addDependent(account, 'Diego Torres Vega');
  await publishOrder(account.patient);
  await app.launchAs(account);
  await app.openTab('Results');
  await page.getByRole('radio', {name: 'Diego'}).click();
  await expect(app.getByText('Aún no hay estudios de Diego')).toBeVisible();
  await captureScreen(page, 'orders-list-person-empty');
});

test('a guest', async ({app, page}) => {
  await page.clock.install();
  await app.launchAsVisitor();
  await app.openTab('Results');
  await captureScreen(page, 'orders-list-signed-out');

  await app.getButton(/con folio/).click();
  await captureScreen(page, 'orders-quick-results');
  await captureAfterPress(
    page,
    'orders-quick-results-invalid',
    app.getButton('Ver resultados'),
  );

  await submitFolio(app, 'H4T8R 2WN6C', ACCESS_CODE);
  await waitForReport(page);
  await captureScreen(page, 'orders-result-guest');

  await page.clock.fastForward('31:00');
  await expect(app.getByText('Tu acceso terminó')).toBeVisible();
  await captureScreen(page, 'orders-result-guest-expired');
});

test('the locked form', async ({app, page}) => {
  const folio = createFolio();
  await app.launchAsVisitor();
  await app.openScreen('QuickResults');
  for (let attempt = 1; attempt <= 5; attempt++) {
    await submitFolio(app, folio, `48291${attempt}`);
    await expect(
      app.getByText(/no coinciden|Demasiados intentos/),
    ).toBeVisible();
  }
  await captureScreen(page, 'orders-quick-results-locked');
});

test('saving the order of a guest', async ({app, page, account}) => {
  await addDependent(account, 'Diego Torres Vega');
  const {folio} = await publishOrder(undefined, {
    birthDate: '1950-02-03',
    studies: [{studyId: 'glucosa', status: 'in_process'}],
  });
  await app.launchAs(account);
  await app.openScreen('QuickResults');
  await submitFolio(app, folio, ACCESS_CODE);
  const saveAction = app.getButton(/^Guardar en mi cuenta/);
  await expect(saveAction).toBeVisible();
  await captureScreen(page, 'orders-detail-guest');

  await saveAction.click();
  await expect(page.getByRole('radio', {name: /^Diego/})).toBeVisible();
  await captureScreen(page, 'orders-save');

  await app.getButton('Guardar').click();
  await expect(app.getByText(/no coincide/)).toBeVisible();
  await captureScreen(page, 'orders-save-mismatch');
});

test('linking an order', async ({app, page, account}) => {
  await addDependent(account, 'Diego Torres Vega');
  const {folio} = await publishOrder(undefined, {birthDate: '1950-02-03'});
  await app.launchAs(account);
  await app.openScreen('LinkOrder');
  await expect(page.getByRole('radio', {name: 'Diego'})).toBeVisible();
  await captureScreen(page, 'orders-link');

  await submitFolio(app, folio, ACCESS_CODE, 'Agregar a mi cuenta');
  await expect(app.getByText(/fecha de nacimiento/)).toBeVisible();
  await captureScreen(page, 'orders-link-mismatch');
});

test('unreadable report', async ({app, account, page}) => {
  const truncatedPdf = Buffer.from('%PDF-1.4\n');
  const resultFileKey = await uploadFile('application/pdf', truncatedPdf);
  const order = await publishOrder(account.patient, {
    studies: [{studyId: 'glucosa', status: 'validated', resultFileKey}],
  });
  await app.launchAs(account);
  await app.openScreen('ResultDetail', {orderId: order.id});
  await expect(app.getByText('No pudimos mostrar el PDF')).toBeVisible();
  await captureScreen(page, 'orders-result-unreadable');
});
