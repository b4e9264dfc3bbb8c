import type {Page} from '@playwright/test';

import {captureScreen, expect, test} from '../support';
import {doubleTap} from '../support/touch';

const MAMMOGRAM = {
  orderId: 'sample-mammogram',
  studyId: 'mastografia-bilateral',
};
const SERIES = {
  ecg: {orderId: 'sample-ecg', studyId: 'electrocardiograma'},
  xray: {orderId: 'sample-xray', studyId: 'radiografia-torax'},
  colposcopy: {orderId: 'sample-colposcopy', studyId: 'colposcopia'},
  mammogram: MAMMOGRAM,
};

test.use({hasTouch: true});

const waitForImage = (page: Page) =>
  expect(page.getByRole('img').locator('img').first()).toBeAttached();

test('each modality, zoomed and full screen', async ({
  app,
  page,
  sampleAccount,
}) => {
  await app.launchAs(sampleAccount);
  for (const [modality, params] of Object.entries(SERIES)) {
    await app.openScreen('ImageViewer', params);
    await waitForImage(page);
    await captureScreen(page, `images-${modality}`);
  }

  await app.setOffline(true);
  await captureScreen(page, 'images-offline');
  await app.setOffline(false);

  await app.getButton('Ver en pantalla completa').click();
  await captureScreen(page, 'images-full-screen');
  await doubleTap(page, {x: 170, y: 400});
  await expect(app.getByText('Zoom 3.0×')).toBeVisible();
  await captureScreen(page, 'images-zoomed');
});

test('viewer states', async ({app, page, sampleAccount}) => {
  const filesPattern = '**/server/files/*';
  await app.launchAs(sampleAccount);
  await page.route(filesPattern, route =>
    route.fulfill({status: 500, json: {errorCode: 'internal_error'}}),
  );
  await app.openScreen('ImageViewer', SERIES.ecg);
  await expect(app.getButton('Reintentar')).toBeVisible();
  await captureScreen(page, 'images-error');

  await app.holdRequests('/orders/held');
  await page.route(filesPattern, () => {});
  await app.getButton('Reintentar').click();
  await captureScreen(page, 'images-loading');

  await app.openScreen('ImageViewer', {...MAMMOGRAM, studyId: 'glucosa'});
  await expect(app.getByText('No hay imágenes disponibles')).toBeVisible();
  await captureScreen(page, 'images-empty');

  await app.openScreen('ImageViewer', {...MAMMOGRAM, orderId: 'held'});
  await captureScreen(page, 'images-order-loading');
});
