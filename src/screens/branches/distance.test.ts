import {computeDistanceKm, formatDistance} from './distance';

it('measures one degree of latitude as 111.2 km', () => {
  expect(
    computeDistanceKm({lat: 19, lng: -99}, {lat: 20, lng: -99}),
  ).toBeCloseTo(111.2, 1);
});

it('shortens a degree of longitude by the cosine of the latitude', () => {
  expect(
    computeDistanceKm({lat: 60, lng: -99}, {lat: 60, lng: -100}),
  ).toBeCloseTo(55.6, 1);
});

it.each([
  [0, '50 m'],
  [0.46, '450 m'],
  [0.99, '1.0 km'],
  [1.64, '1.6 km'],
  [9.97, '10 km'],
  [2298.4, '2,298 km'],
])('formats %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
