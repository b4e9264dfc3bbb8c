import {geoMercator} from 'd3-geo';

/** The side of a tile in points. Its image has twice as many pixels. */
export const TILE_SIZE = 256;

const MIN_ZOOM = 3;
const COUNTRY = {maxZoom: 6, west: -118.5, south: 14.3, east: -86.5, north: 33};
const CITIES = [
  // Mexico City, the only one with street-scale data
  {maxZoom: 13, west: -99.29, south: 19.27, east: -99.05, north: 19.52},
  // Monterrey
  {maxZoom: 11, west: -100.36, south: 25.66, east: -100.3, north: 25.7},
  // Guadalajara
  {maxZoom: 10, west: -103.4, south: 20.66, east: -103.34, north: 20.71},
  // Tijuana
  {maxZoom: 10, west: -117.04, south: 32.5, east: -116.99, north: 32.53},
  // Cancún
  {maxZoom: 10, west: -86.86, south: 21.14, east: -86.82, north: 21.18},
];
/** In points around each region: a little more than half the map's size on a phone. */
const MARGIN = {x: 220, y: 140};

/** Returns the Web Mercator projection to points from the world's north-west corner. */
export function createProjection(zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2]);
}

function computeTileRange({west, south, east, north}, zoom) {
  const project = createProjection(zoom);
  const [left, top] = project([west, north]);
  const [right, bottom] = project([east, south]);
  return {
    zoom,
    minX: Math.floor((left - MARGIN.x) / TILE_SIZE),
    maxX: Math.floor((right + MARGIN.x) / TILE_SIZE),
    minY: Math.floor((top - MARGIN.y) / TILE_SIZE),
    maxY: Math.floor((bottom + MARGIN.y) / TILE_SIZE),
  };
}

function listRegionRanges(region, minZoom) {
  return Array.from({length: region.maxZoom - minZoom + 1}, (_, index) =>
    computeTileRange(region, minZoom + index),
  );
}

/** Returns the inclusive rectangles of tiles to render, by ascending zoom. */
export function listTileRanges() {
  return [
    ...listRegionRanges(COUNTRY, MIN_ZOOM),
    ...CITIES.flatMap(city => listRegionRanges(city, COUNTRY.maxZoom + 1)),
  ].sort((a, b) => a.zoom - b.zoom);
}
