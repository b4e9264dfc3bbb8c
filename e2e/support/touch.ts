import type {Page} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

type Path = [from: Point, to: Point];

const STEP_COUNT = 24;

async function sendDrag(page: Page, paths: Path[], holdSeconds: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEP_COUNT,
        y: from.y + ((to.y - from.y) * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: Date.now() / 1000 + holdSeconds,
  });
  await session.detach();
}

/** Moves one finger per path, all at once, through Chromium's real touch input. */
export function dragFingers(page: Page, ...paths: Path[]) {
  return sendDrag(page, paths, 0);
}

/** Dates the release a second after the last move, so the drag ends with no velocity. */
export function dragAndHold(page: Page, path: Path) {
  return sendDrag(page, [path], 1);
}

/** Spreads two fingers about `center`, from `startGap` to `endGap` points apart. */
export function pinch(
  page: Page,
  {x, y}: Point,
  startGap: number,
  endGap: number,
) {
  return dragFingers(
    page,
    [
      {x: x - startGap / 2, y},
      {x: x - endGap / 2, y},
    ],
    [
      {x: x + startGap / 2, y},
      {x: x + endGap / 2, y},
    ],
  );
}

/** Sends both taps at once, so that a slow machine cannot separate them. */
export async function doubleTap(page: Page, point: Point) {
  const session = await page.context().newCDPSession(page);
  const types = ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const;
  await Promise.all(
    types.map(type =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [point] : [],
      }),
    ),
  );
  await session.detach();
}
