import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import type {CreatedDoctorLink, Order} from '../../src/api/types.generated';
import {
  captureAfterPress,
  captureScreen,
  expect,
  test,
  type Account,
} from '../support';
import {publishOrder, uploadFile} from '../support/orders';

const PAGE_VARIANTS = {
  phone: {width: 390, height: 844, colorScheme: 'light'},
  'narrow-dark': {width: 320, height: 720, colorScheme: 'dark'},
  desktop: {width: 1200, height: 800, colorScheme: 'light'},
} as const;

async function captureWebPage(page: Page, name: string) {
  for (const [variant, {colorScheme, ...viewport}] of Object.entries(
    PAGE_VARIANTS,
  )) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: `${__dirname}/../../build/screenshots/${name}.${variant}.png`,
      fullPage: true,
    });
    expect
      .soft(
        (await new AxeBuilder({page}).analyze()).violations,
        `${name}.${variant}`,
      )
      .toEqual([]);
  }
}

/** Copies a sample study, so that a link to it leaves the sample account unchanged. */
async function copySampleStudy({api}: Account, orderId: string) {
  const [{studyId, values, imageSeries}] = (
    await api.request<Order>('GET', `/orders/${orderId}`)
  ).studies;
  for (const image of imageSeries) {
    const {url} = await api.request<{url: string}>(
      'GET',
      `/files/${image.key}`,
    );
    image.key = await uploadFile(
      'image/jpeg',
      new Uint8Array(await (await fetch(url)).arrayBuffer()),
    );
  }
  return {studyId, status: 'validated' as const, values, imageSeries};
}

test('the doctor’s page', async ({page, account, sampleAccount}) => {
  const order = await publishOrder(account.patient, {
    studies: [
      await copySampleStudy(sampleAccount, 'sample-today'),
      await copySampleStudy(sampleAccount, 'sample-mammogram'),
    ],
  });
  const link = await account.api.request<CreatedDoctorLink>(
    'POST',
    `/orders/${order.id}/doctor-links`,
    {validDays: 7},
  );
  await page.goto(link.url);
  await captureWebPage(page, 'doctor-cover');

  await page.getByRole('button', {name: 'Ver resultados'}).click();
  await page.getByRole('img').last().scrollIntoViewIfNeeded();
  await page.waitForLoadState('networkidle');
  await captureWebPage(page, 'doctor-results');

  await account.api.request('DELETE', `/doctor-links/${link.id}`);
  await page.goto(link.url);
  await captureWebPage(page, 'doctor-unavailable');
});

test('links and access log with history', async ({
  app,
  page,
  sampleAccount,
}) => {
  await app.launchAs(sampleAccount);
  await app.openScreen('DoctorLinks', {orderId: 'sample-mammogram'});
  await expect(app.getByText('Desactivado')).toBeVisible();
  await captureScreen(
    page,
    'sharing-links',
    app.getByText(/^(Activo|Active)$/),
  );
  await captureAfterPress(
    page,
    'sharing-links-revoke',
    app.getButton(/^Desactivar el enlace/),
  );
  await app.getButton('Cancelar').click();

  await app.openScreen('AccessLog');
  await expect(app.getButton(/Alguien con tu enlace/)).toBeVisible();
  await captureScreen(page, 'sharing-access-log');
  await app.setOffline(true);
  await captureScreen(page, 'sharing-access-log-offline');
});

test('a new account', async ({app, page, account}) => {
  await app.launchAs(account);
  await app.openScreen('AccessLog');
  await expect(app.getByText('Nadie ha abierto tus resultados')).toBeVisible();
  await captureScreen(page, 'sharing-access-log-empty');

  const order = await publishOrder(account.patient, {
    studies: [
      {studyId: 'quimica-sanguinea', status: 'validated'},
      {studyId: 'hemoglobina-glucosilada', status: 'in_process'},
    ],
  });
  await app.openScreen('DoctorLinks', {orderId: order.id});
  await expect(app.getByText('Vigencia')).toBeVisible();
  await captureScreen(page, 'sharing-links-new');

  await app.getButton('Crear y compartir enlace').click();
  await expect(page.getByRole('dialog', {name: 'Share sheet'})).toBeVisible();
  await page.evaluate(() =>
    window.aclara.services.files.shareOffer.setValue(null),
  );
  await captureScreen(
    page,
    'sharing-links-created',
    app.getButton(/^(Compartir|Share)$/),
  );

  await app.setOffline(true);
  await app.getByText('Sin conexión').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sharing-links-offline');
});

test('links that cannot be listed or created', async ({app, page, account}) => {
  const readyOrder = await publishOrder(account.patient);
  const pendingOrder = await publishOrder(account.patient, {
    studies: [{studyId: 'glucosa', status: 'in_process'}],
  });
  await app.holdRequests('/orders/held');
  await app.failRequests(`/orders/${readyOrder.id}/doctor-links`);
  await app.launchAs(account);
  await app.openScreen('DoctorLinks', {orderId: 'held'});
  await captureScreen(page, 'sharing-links-loading');

  await app.openScreen('DoctorLinks', {orderId: readyOrder.id});
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(
    page,
    'sharing-links-error',
    app.getButton(/^(Reintentar|Try again)$/),
  );

  await app.openScreen('DoctorLinks', {orderId: pendingOrder.id});
  await expect(app.getByText(/cuando haya un resultado listo/)).toBeVisible();
  await captureScreen(page, 'sharing-links-not-ready');
});
