import type {Page} from '@playwright/test';
import sharp from 'sharp';

import type {ImageItem, Patient} from '../src/api/types.generated';
import {expect, test, type Account, type PreviewApp} from './support';
import {ACCESS_CODE, publishOrder, uploadFile} from './support/orders';
import {doubleTap, dragAndHold, dragFingers, pinch} from './support/touch';

const STUDY_ID = 'mastografia-bilateral';
const REPORT_TEXT = 'Hallazgos benignos. BI-RADS 2.';
const GRAY_LEVEL = 96;

test.use({hasTouch: true});

async function uploadImage(
  label: string,
  width: number,
  height: number,
): Promise<ImageItem> {
  const background = {r: GRAY_LEVEL, g: GRAY_LEVEL, b: GRAY_LEVEL};
  const content = await sharp({
    create: {width, height, channels: 3, background},
  })
    .jpeg()
    .toBuffer();
  const key = await uploadFile('image/jpeg', new Uint8Array(content));
  return {
    key,
    modality: 'mammogram',
    width,
    height,
    label,
    reportText: REPORT_TEXT,
  };
}

async function publishMammogram(patient?: Patient) {
  const imageSeries = [
    await uploadImage('CC derecha', 4000, 5000),
    await uploadImage('CC izquierda', 800, 1000),
  ];
  return publishOrder(patient, {
    studies: [{studyId: STUDY_ID, status: 'validated', imageSeries}],
  });
}

const getImage = (page: Page) =>
  page.getByRole('img', {name: 'Mastografía · CC derecha'});

/** Opens the viewer from the result, and returns the centre of its first image. */
async function openViewer(app: PreviewApp, page: Page, account: Account) {
  const order = await publishMammogram(account.patient);
  await app.launchAs(account);
  await app.openScreen('ResultDetail', {orderId: order.id});
  await app.getButton(/Ver imágenes/).click();
  const {x, y, width, height} = (await getImage(page).boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

function getTransform(page: Page) {
  return getImage(page)
    .getByTestId('image-frame')
    .evaluate(frame => {
      const {a, e, f} = new DOMMatrix(getComputedStyle(frame).transform);
      return {scale: a, x: e, y: f};
    });
}

const getScale = async (page: Page) => (await getTransform(page)).scale;

test('acceptance 9: pinching a mammogram zooms it, with the report below', async ({
  app,
  page,
  account,
}) => {
  const center = await openViewer(app, page, account);
  expect(await getScale(page)).toBe(1);

  await pinch(page, center, 80, 320);

  // The fingers end four times as far apart, less the distance that recognizing a pinch takes.
  await expect(app.getByText(/^Zoom [2-4]\.\d×$/)).toBeVisible();
  expect(await getScale(page)).toBeGreaterThan(2);
  expect(await getScale(page)).toBeLessThanOrEqual(4);
  await expect(app.getByText(REPORT_TEXT)).toBeInViewport();
  const image = (await getImage(page).boundingBox())!;
  const report = (await app.getByText(REPORT_TEXT).boundingBox())!;
  expect(report.y).toBeGreaterThan(image.y + image.height);
});

test('a pinch keeps the point between the fingers still', async ({
  app,
  page,
  account,
}) => {
  const center = await openViewer(app, page, account);

  await pinch(page, {x: center.x, y: center.y - 100}, 100, 300);

  await expect(app.getByText(/^Zoom/)).toBeVisible();
  const {scale, y} = await getTransform(page);
  expect(y).toBeCloseTo(100 * (scale - 1), -1);
});

test('a drag pans a zoomed image up to its edge instead of changing the image', async ({
  app,
  page,
  account,
}) => {
  const center = await openViewer(app, page, account);
  await doubleTap(page, center);
  await expect.poll(() => getScale(page)).toBe(3);

  for (let dragCount = 0; dragCount < 2; dragCount++) {
    await dragFingers(page, [
      {...center, x: 370},
      {...center, x: 20},
    ]);
  }

  const frame = (await getImage(page)
    .getByTestId('image-frame')
    .boundingBox())!;
  expect(frame.x + frame.width).toBeCloseTo(page.viewportSize()!.width, 0);
  await expect(app.getByText(/^Imagen 1 de 2/)).toBeVisible();
});

test('a swipe shows the next image once the zoom is reset', async ({
  app,
  page,
  account,
}) => {
  const center = await openViewer(app, page, account);
  await pinch(page, center, 80, 320);
  await app.getButton('Restablecer imagen').click();
  await expect.poll(() => getScale(page)).toBe(1);

  await dragFingers(page, [
    {...center, x: 350},
    {...center, x: 40},
  ]);

  await expect(app.getByText('Imagen 2 de 2 · CC izquierda')).toBeVisible();
});

test('a drag past the middle shows the next image without a flick', async ({
  app,
  page,
  account,
}) => {
  const center = await openViewer(app, page, account);

  await dragAndHold(page, [
    {...center, x: 350},
    {...center, x: 40},
  ]);

  await expect(app.getByText('Imagen 2 de 2 · CC izquierda')).toBeVisible();
});

test('brightness and contrast change the pixels of the image', async ({
  app,
  page,
  account,
}) => {
  const center = await openViewer(app, page, account);
  async function readCenterLevel() {
    const screenshot = await page.screenshot({
      clip: {...center, width: 1, height: 1},
    });
    return (await sharp(screenshot).raw().toBuffer())[0];
  }
  async function dragToMaximum(name: string) {
    const {x, y, width, height} = (await page
      .getByRole('slider', {name})
      .boundingBox())!;
    await dragFingers(page, [
      {x: x + width / 2, y: y + height / 2},
      {x: x + width + 8, y: y + height / 2},
    ]);
  }
  await expect.poll(readCenterLevel).toBe(GRAY_LEVEL);

  await dragToMaximum('Contraste');
  await expect
    .poll(readCenterLevel)
    .toBeCloseTo(2 * (GRAY_LEVEL - 127.5) + 127.5, -1);

  await app.getButton('Restablecer imagen').click();
  await dragToMaximum('Brillo');
  await expect.poll(readCenterLevel).toBeCloseTo(2 * GRAY_LEVEL, -1);
});

test('a guest opens the images with the folio', async ({app, page}) => {
  const order = await publishMammogram();
  await app.launch();
  await app.getButton('Consultar resultados con folio').click();
  await app.getField('Folio').fill(order.folio);
  await app.getField('Código de acceso').fill(ACCESS_CODE);
  await app.getButton('Ver resultados').click();

  await app.getButton(/Ver imágenes/).click();

  await expect(getImage(page)).toBeVisible();
});
