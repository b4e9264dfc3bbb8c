import fc from 'fast-check';

import {clampCamera, clusterItems, fitCamera} from './camera';
import {getWorldSize, projectPoint, unprojectPoint} from './projection';
import {convertToCamera, convertToRegion} from './region';
import {listVisibleTiles} from './tiles';

const SIZE = {width: 358, height: 220};
const DEL_VALLE = {lat: 19.3838, lng: -99.1652};
const POLANCO = {lat: 19.4335, lng: -99.1935};
const CHIHUAHUA = {lat: 28.6353, lng: -106.0889};

const positionInMexico = fc.record({
  lat: fc.double({min: 15, max: 32.6, noNaN: true}),
  lng: fc.double({min: -117, max: -86.8, noNaN: true}),
});

it('fits any branches in Mexico inside the view', () => {
  fc.assert(
    fc.property(fc.array(positionInMexico, {minLength: 1}), positions => {
      const camera = fitCamera(positions, SIZE);
      const worldSize = getWorldSize(camera.zoom);
      return positions
        .map(projectPoint)
        .every(
          ({x, y}) =>
            Math.abs(x - camera.x) * worldSize < SIZE.width / 2 &&
            Math.abs(y - camera.y) * worldSize < SIZE.height / 2,
        );
    }),
    {seed: 1},
  );
});

it('limits the zoom to the tiles that exist at the center', () => {
  expect(clampCamera({...projectPoint(DEL_VALLE), zoom: 18}).zoom).toBe(13);
  expect(clampCamera({...projectPoint(CHIHUAHUA), zoom: 18}).zoom).toBe(6);
});

it('keeps the camera over Mexico', () => {
  const {lat, lng} = unprojectPoint(
    clampCamera({...projectPoint({lat: 40.4, lng: -3.7}), zoom: 5}),
  );
  expect([Math.round(lat), Math.floor(lng)]).toEqual([33, -87]);
});

it('groups pins only while they overlap', () => {
  expect(clusterItems([DEL_VALLE, POLANCO], 6)).toHaveLength(1);
  expect(clusterItems([DEL_VALLE, POLANCO], 12)).toHaveLength(2);
});

it('falls back to a coarser tile where the zoom has none', () => {
  expect(
    listVisibleTiles({...projectPoint(CHIHUAHUA), zoom: 12}, SIZE),
  ).toContainEqual({zoom: 6, x: 13, y: 26});
});

it('converts a camera to a MapKit region and back', () => {
  const expected = {...projectPoint(DEL_VALLE), zoom: 11.5};
  expect(convertToCamera(convertToRegion(expected, SIZE), SIZE)).toEqual({
    x: expect.closeTo(expected.x, 9),
    y: expect.closeTo(expected.y, 9),
    zoom: expect.closeTo(expected.zoom, 9),
  });
});
