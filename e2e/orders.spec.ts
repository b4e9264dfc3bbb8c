import type {Page} from '@playwright/test';

import type {Order} from '../src/api/types.generated';
import {
  createEmailAddress,
  expect,
  labClient,
  test,
  waitForSignInCode,
  type PreviewApp,
} from './support';
import {
  ACCESS_CODE,
  buildPdf,
  publishOrder,
  REPORT_TEXT,
  reviseOrder,
  uploadReport,
} from './support/orders';

async function fillFolioForm(
  app: PreviewApp,
  folio: string,
  accessCode: string,
) {
  await app.getField('Folio').fill(folio);
  await app.getField('Código de acceso').fill(accessCode);
}

async function consultAsGuest(app: PreviewApp, folio: string) {
  await app.launch();
  await app.getButton(/con folio/).click();
  await fillFolioForm(app, folio, ACCESS_CODE);
  await app.getButton('Ver resultados').click();
}

const getReport = (page: Page) => page.getByTestId('pdf-view');

test('a published order opens, downloads and shares its PDF', async ({
  app,
  page,
  account,
}) => {
  await publishOrder(account.patient);
  await app.launchAs(account);
  await app.openTab('Results');

  await app.getButton(/^Química sanguínea.*Listo/).click();
  await app.getButton(/^Abrir resultados/).click();
  await expect(getReport(page)).toContainText(REPORT_TEXT);

  await app.getButton('Descargar').click();
  await expect(app.getByText(/^Guardado en/)).toBeVisible();
  const savedText = await page.evaluate(() =>
    new TextDecoder().decode(
      window.aclara.services.files.savedFiles.getValue()[0].bytes,
    ),
  );
  expect(savedText).toBe(buildPdf(REPORT_TEXT).toString());

  await app.getButton('Compartir').click();
  await expect(page.getByRole('dialog', {name: 'Share sheet'})).toContainText(
    /Elena-.*Quimica-sanguinea.*\.pdf/,
  );
});

test('an open result follows a correction and a withdrawal', async ({
  app,
  page,
  account,
}) => {
  const order = await publishOrder(account.patient);
  const [study] = order.studies;
  await app.launchAs(account);
  await app.openScreen('ResultDetail', {orderId: order.id});
  await expect(getReport(page)).toContainText(REPORT_TEXT);

  const corrected = await reviseOrder(order, {
    studies: [
      {...study, resultFileKey: await uploadReport('Informe corregido')},
    ],
  });
  await expect(getReport(page)).toContainText('Informe corregido');
  await expect(app.getByText(/^Corregido el/)).toBeVisible();

  await reviseOrder(corrected, {
    studies: [{studyId: study.studyId, status: 'withdrawn'}],
  });
  await expect(app.getByText('Retiramos este resultado')).toBeVisible();
  await expect(getReport(page)).toHaveCount(0);
});

test('a guest opens a result with the folio as it was typed', async ({
  app,
  page,
}) => {
  const {folio} = await publishOrder();

  await consultAsGuest(
    app,
    `${folio.slice(0, 5)}-${folio.slice(5)}`.toLowerCase(),
  );

  await expect(getReport(page)).toContainText(REPORT_TEXT);
  await expect(app.getButton('Compartir con tu médico')).toHaveCount(0);
});

test('a guest sees the timeline while no study is ready', async ({app}) => {
  const {folio} = await publishOrder(undefined, {
    studies: [{studyId: 'glucosa', status: 'in_process'}],
  });

  await consultAsGuest(app, folio);

  await expect(app.getByText('Muestra tomada')).toBeVisible();
  await expect(app.getButton(/^En proceso/)).toBeDisabled();
});

test('a guest creates an account and saves the order without typing the code again', async ({
  app,
  page,
}) => {
  const {folio} = await publishOrder();
  const email = createEmailAddress();
  await consultAsGuest(app, folio);

  await app.getButton('Guardar en mi cuenta').click();
  await app.getField('Correo electrónico').fill(email);
  await app.getButton('Enviar código').click();
  await app
    .getField('Código de 6 dígitos')
    .fill(await waitForSignInCode(email));
  await app.getField('Nombre completo').fill('Elena Torres Vega');
  await app.getField('Fecha de nacimiento').pressSequentially('15061985');
  await page.getByRole('radio', {name: 'Femenino'}).click();
  await app.getField('Teléfono').fill('5512345678');
  await page.getByRole('checkbox', {name: /aviso de privacidad/}).click();
  await app.getButton('Continuar').click();
  await app.getButton('Guardar').click();

  await app.getButton(/^Química sanguínea.*Listo/).click();
  await expect(app.getButton(/^Compartir con tu médico/)).toBeVisible();
});

test('a patient adds an order to the account with its folio', async ({
  app,
  account,
}) => {
  const {folio} = await publishOrder(account.patient, {patientId: undefined});
  await app.launchAs(account);
  await app.openTab('Results');

  await app.getButton('Agregar un estudio con folio').click();
  await fillFolioForm(app, folio, ACCESS_CODE);
  await app.getButton('Agregar a mi cuenta').click();
  await expect(app.getButton(/^Abrir resultados/)).toBeEnabled();

  await app.getButton('Regresar').click();
  await expect(app.getButton(/^Química sanguínea.*Listo/)).toBeVisible();
});

test('the development route validates a study and leaves the ready one unchanged', async ({
  account,
}) => {
  const glucose = {
    analyteCode: '2345-7',
    name: 'Glucosa',
    valueText: '108',
    referenceRange: '70-99',
  };
  const {id} = await publishOrder(account.patient, {
    studies: [
      {studyId: 'glucosa', status: 'validated', values: [glucose]},
      {studyId: 'perfil-lipidos', status: 'in_process'},
    ],
  });
  const previous = await account.api.request<Order>('GET', `/orders/${id}`);

  await labClient.request('POST', `/dev/orders/${id}/advance`);

  const {studies} = await account.api.request<Order>('GET', `/orders/${id}`);
  expect(studies[0]).toEqual(previous.studies[0]);
  expect(studies[1].status).toBe('validated');
});

test('acceptance 8: five wrong codes lock the form for 15 minutes', async ({
  app,
  page,
}) => {
  const {folio} = await publishOrder();
  const countdown = app.getByText(/intentarlo en (15:00|1[34]:\d\d)/);
  await app.launch();
  await app.getButton(/con folio/).click();

  for (let attempt = 1; attempt <= 5; attempt++) {
    await fillFolioForm(app, folio, `00000${attempt}`);
    await app.getButton('Ver resultados').click();
    await expect(
      attempt < 5 ? app.getByText(/no coinciden/) : countdown,
    ).toBeVisible();
  }
  await expect(app.getButton('Ver resultados')).toBeDisabled();

  await test.step('the lock survives a restart', async () => {
    await app.launch();
    await app.openScreen('QuickResults');
    await expect(countdown).toBeVisible();
    await expect(app.getButton('Ver resultados')).toBeDisabled();
  });

  await test.step('the server refuses the correct code after a reinstall', async () => {
    await page.evaluate(() => localStorage.clear());
    await consultAsGuest(app, folio);
    await expect(countdown).toBeVisible();
  });
});
