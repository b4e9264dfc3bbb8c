import {createProjection} from './coverage.mjs';

const MIN_POPULATION_BY_ZOOM = {
  // At zoom 3 the pins would cover every label.
  3: Infinity,
  4: 500_000,
  5: 250_000,
  6: 100_000,
  7: 40_000,
  8: 15_000,
  9: 5_000,
  10: 2_500,
};
const MAJOR_CITY_POPULATION = 500_000;
const MIN_BOROUGH_ZOOM = 11;
const MAX_NAME_LENGTH = 24;
/** The average advance of a Figtree glyph, as a fraction of the font size. */
const GLYPH_WIDTH = 0.56;
const LABEL_GAP = 16;

const isOverlapping = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + LABEL_GAP &&
  Math.abs(a.y - b.y) < (a.fontSize + b.fontSize) / 2 + LABEL_GAP;

const getFirstWord = name =>
  name
    .normalize('NFD')
    .replace(/\p{Mark}|^La /gu, '')
    .split(' ')[0];

function listCandidates({places, boroughs}, zoom) {
  const showsBoroughs = zoom >= MIN_BOROUGH_ZOOM;
  const isBorough = ({name}) =>
    boroughs.some(borough => getFirstWord(borough.name) === getFirstWord(name));
  const townLabels = places
    .filter(place => place.population >= (MIN_POPULATION_BY_ZOOM[zoom] ?? 0))
    .filter(place => place.name.length <= MAX_NAME_LENGTH)
    .filter(place => !showsBoroughs || !isBorough(place))
    .map(({name, center, population}) => ({
      text: name,
      center,
      kind: population >= MAJOR_CITY_POPULATION ? 'city' : 'town',
    }));
  const boroughLabels = boroughs.map(({name, center}) => ({
    text: name.toUpperCase(),
    center,
    kind: 'borough',
  }));
  return showsBoroughs ? [...boroughLabels, ...townLabels] : townLabels;
}

/** Places labels for a whole zoom level at once, so that none is cut at the edge of a tile. */
export function placeLabels(geodata, zoom) {
  const project = createProjection(zoom);
  const labels = [];
  for (const {text, center, kind} of listCandidates(geodata, zoom)) {
    const [x, y] = project(center);
    const fontSize = {city: zoom < 6 ? 10 : 12, town: 10, borough: 9}[kind];
    const width =
      text.length * fontSize * GLYPH_WIDTH * (kind === 'borough' ? 1.35 : 1);
    // The text hangs below its point, where a branch's pin does not cover it.
    const label = {text, kind, fontSize, width, x, y: y + fontSize + 2};
    if (!labels.some(placed => isOverlapping(placed, label))) {
      labels.push(label);
    }
  }
  return labels;
}
