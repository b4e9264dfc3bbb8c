import {randomUUID} from 'node:crypto';

import {expect, labClient, test} from './support';

const OPEN_BRANCH_CARD = /Abierto|Cerrado/;

test('acceptance 1: a visitor searches "glucosa" and sees prices and preparation', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getButton('Seguir explorando').click();
  await page.getByRole('searchbox', {name: 'Buscar estudios'}).fill('glucosa');

  const glucoseCard = app.getButton(/^Glucosa en sangre/);
  await expect(app.getButton(/^Mastografía bilateral/)).toBeHidden();
  await expect(
    app.getButton(/^Curva de tolerancia a la glucosa/),
  ).toBeVisible();
  await expect(glucoseCard).toContainText('$95.00');
  await expect(glucoseCard).toContainText('Ayuno 8 h');

  await glucoseCard.click();
  await expect(app.getByText('Ayuno de 8 horas')).toBeVisible();
  await expect(app.getByText('$95.00 MXN')).toBeVisible();
});

test('acceptance 10: with location denied, branches sort by name and Waze opens a route', async ({
  app,
  page,
}) => {
  await app.launchAsVisitor();
  await page.evaluate(() =>
    window.aclara.services.location.promptResult.setValue('blocked'),
  );
  await page.getByRole('tab', {name: 'Sucursales'}).click();
  await app.getButton('Usar mi ubicación').click();

  await expect(app.getButton('Abrir ajustes')).toBeVisible();
  const cards = app.getButton(OPEN_BRANCH_CARD);
  await expect(cards).toContainText(['Cancún Centro', 'Coapa', 'Coyoacán']);
  await expect(app.getByText(/^[\d.,]+ k?m$/)).toHaveCount(0);

  await app.getButton(/^Coyoacán/).click();
  await app.getButton('Ruta con Waze').click();
  await expect
    .poll(() =>
      page.evaluate(() => window.aclara.services.browser.page.getValue()?.url),
    )
    .toBe('https://waze.com/ul?ll=19.3467,-99.1617&navigate=yes');
});

test('acceptance 11: in airplane mode, Results shows the banner and cached studies still display', async ({
  account,
  app,
  page,
}) => {
  await app.launchAs(account);
  await expect(app.getButton(/^Glucosa en sangre/)).toBeVisible();

  await app.setOffline(true);
  await page.getByRole('tab', {name: 'Resultados'}).click();
  await expect(app.getByText('Sin conexión').first()).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Mis resultados'}),
  ).toBeVisible();

  await page.getByRole('tab', {name: 'Estudios'}).click();
  await expect(app.getByText(/Última actualización: hoy/)).toBeVisible();
  await expect(app.getButton(/^Glucosa en sangre/)).toBeVisible();
});

test('opens the stored catalog after a restart while the server does not answer', async ({
  app,
  page,
}) => {
  await app.launchAsVisitor();
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value =>
      value.includes('Glucosa en sangre'),
    ),
  );

  await app.holdRequests('/studies');
  await app.launch();
  await expect(app.getButton(/^Glucosa en sangre/)).toBeVisible();
});

test('revalidates the stored catalog with its ETag', async ({app, page}) => {
  const firstResponse = page.waitForResponse('**/server/branches');
  await app.launchAsVisitor();
  const {etag} = (await firstResponse).headers();
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('Cancún Centro')),
  );

  const nextRequest = page.waitForRequest('**/server/branches');
  await app.launch();
  expect((await nextRequest).headers()['if-none-match']).toBe(etag);
});

test('drags the map and opens a branch from its pin', async ({app, page}) => {
  await app.launchAsVisitor();
  await app.openTab('Branches');
  const pin = app.getButton('Marcador de Tijuana Río');
  await expect(pin).toBeVisible();
  const startX = (await pin.boundingBox())!.x;
  const map = (await page
    .getByRole('group', {name: 'Mapa de sucursales'})
    .boundingBox())!;

  await page.mouse.move(map.x + 20, map.y + map.height - 30);
  await page.mouse.down();
  await page.mouse.move(map.x + 90, map.y + map.height - 30, {steps: 10});
  await page.mouse.up();
  await expect
    .poll(async () => (await pin.boundingBox())!.x)
    .toBeGreaterThan(startX + 30);

  await pin.click();
  await expect(app.getButton(/^Tijuana Río/)).toBeInViewport();
});

test('shows a published script and javascript: link as inert text', async ({
  app,
  page,
}) => {
  const articleId = randomUUID();
  await labClient.request('PUT', `/lab/articles/${articleId}`, {
    title: 'Vacunas',
    topic: 'Prevención',
    source: 'Prueba',
    body: '<p>Texto visible</p><script>throw new Error("ran")</script><a href="javascript:alert(1)">Enlace</a>',
  });
  await app.launchAsVisitor();
  await app.openScreen('Article', {articleId});

  await expect(app.getByText('Enlace', {exact: true})).toBeVisible();
  await expect(page.getByRole('link', {name: 'Enlace'})).toHaveCount(0);
  await expect(app.getByText(/throw/)).toHaveCount(0);
  await labClient.request('DELETE', `/lab/articles/${articleId}`);
});
