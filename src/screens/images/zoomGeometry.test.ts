import fc from 'fast-check';
import {clampPan, getZoomLimits, NO_ZOOM, zoomAboutPoint} from './zoomGeometry';

const limits = getZoomLimits(
  {width: 4000, height: 5000},
  {width: 400, height: 400},
);

describe('zoom geometry', () => {
  it('fits the image and allows one pixel per point', () => {
    expect(limits).toMatchObject({
      frame: {width: 320, height: 400},
      maxScale: 12.5,
    });
  });

  it('keeps the focal point still', () => {
    const actual = zoomAboutPoint(NO_ZOOM, 3, {x: 250, y: 100}, limits);

    expect(actual).toEqual({scale: 3, x: -100, y: 200});
  });

  it('stops a pan at the edge of the image', () => {
    const actual = clampPan({scale: 2, x: 999, y: -999}, limits);

    expect(actual).toEqual({scale: 2, x: 120, y: -200});
  });

  it('stays within the limits after any sequence of pinches', () => {
    const coordinate = fc.integer({min: 0, max: 400});
    const pinch = fc.record({
      factor: fc.double({min: 0.05, max: 20, noNaN: true}),
      x: coordinate,
      y: coordinate,
    });
    fc.assert(
      fc.property(fc.array(pinch), pinches => {
        const {scale, y} = pinches.reduce(
          (zoom, {factor, ...focalPoint}) =>
            zoomAboutPoint(zoom, factor, focalPoint, limits),
          NO_ZOOM,
        );

        expect(scale).toBeGreaterThanOrEqual(1);
        expect(scale).toBeLessThanOrEqual(limits.maxScale);
        expect(Math.abs(y)).toBeLessThanOrEqual((400 * scale - 400) / 2);
      }),
      {seed: 1},
    );
  });
});
