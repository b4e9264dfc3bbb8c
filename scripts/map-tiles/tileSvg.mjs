import {geoPath} from 'd3-geo';

import {createProjection, TILE_SIZE} from './coverage.mjs';
import {placeLabels} from './labels.mjs';

export const PALETTES = {
  light: {
    water: '#BFE3EA',
    land: '#EAF2EC',
    foreignLand: '#E6EAEE',
    urban: '#DEE4EB',
    street: '#FFFFFF',
    boundary: '#A9C3C9',
    city: '#33494F',
    town: '#566970',
    borough: '#006B7C',
  },
  dark: {
    water: '#0B2A31',
    land: '#1A2422',
    foreignLand: '#181B20',
    urban: '#242B34',
    street: '#3A444F',
    boundary: '#41626A',
    city: '#D5DFE2',
    town: '#A3B1B7',
    borough: '#7FC4CF',
  },
};

const OVERSCAN = 8;
const EQUATOR_KM = 40_075;
/** The data has no urban outlines, so a town is a schematic area of this density in people per km². */
const URBAN_DENSITY = 9_000;
const MAX_URBAN_RADIUS_KM = 11;

const escapeXml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function listUrbanDiscs(places, zoom) {
  const project = createProjection(zoom);
  return places
    .map(({center, population}) => {
      const [x, y] = project(center);
      const radiusKm = Math.min(
        MAX_URBAN_RADIUS_KM,
        Math.sqrt(population / URBAN_DENSITY / Math.PI),
      );
      const parallelKm = EQUATOR_KM * Math.cos((center[1] * Math.PI) / 180);
      return {x, y, radius: (radiusKm / parallelKm) * TILE_SIZE * 2 ** zoom};
    })
    .filter(({radius}) => radius >= 3);
}

/** Waves the disc's edge, since a perfect circle reads as a radius of service. */
function drawUrbanArea({x, y, radius}) {
  const points = Array.from({length: 48}, (_, index) => {
    const angle = (index / 48) * 2 * Math.PI;
    const wave =
      0.16 * Math.sin(2 * angle + x) +
      0.12 * Math.sin(5 * angle + y) +
      0.06 * Math.sin(11 * angle + x + y);
    const distance = radius * (1 + wave);
    return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
  });
  return `<polygon points="${points.join(' ')}"/>`;
}

function drawLabel({text, kind, fontSize, x, y}, palette) {
  const attributes = `x="${x}" y="${y}" font-size="${fontSize}" font-weight="${
    kind === 'town' ? 500 : 600
  }" letter-spacing="${kind === 'borough' ? 0.8 : 0}"`;
  return `<text ${attributes} fill="none" stroke="${
    palette.urban
  }" stroke-width="2.5">${escapeXml(text)}</text>
    <text ${attributes} fill="${palette[kind]}">${escapeXml(text)}</text>`;
}

/** Returns `drawTile(x, y)`, which clips the geometry once and returns `palette => svg`. */
export function createTileDrawer(geodata, zoom) {
  const allLabels = placeLabels(geodata, zoom);
  const allDiscs = listUrbanDiscs(geodata.places, zoom);

  return function drawTile(tileX, tileY) {
    const [left, top] = [tileX * TILE_SIZE, tileY * TILE_SIZE];
    const extent = [
      [left - OVERSCAN, top - OVERSCAN],
      [left + TILE_SIZE + OVERSCAN, top + TILE_SIZE + OVERSCAN],
    ];
    const projection = createProjection(zoom).clipExtent(extent);
    const [[west, north], [east, south]] = extent.map(projection.invert);
    const traceLayer = (layer, minZoom = 0) =>
      (zoom >= minZoom ? geodata[layer] : [])
        .filter(
          ({bounds: [[minLng, minLat], [maxLng, maxLat]]}) =>
            minLng < east && maxLng > west && minLat < north && maxLat > south,
        )
        .map(({polygon}) => geoPath(projection)(polygon) ?? '')
        .join('');
    const isNearTile = ({x, y}, distance) =>
      Math.abs(x - left - TILE_SIZE / 2) < TILE_SIZE / 2 + distance &&
      Math.abs(y - top - TILE_SIZE / 2) < TILE_SIZE / 2 + distance;
    const toLocal = point => ({...point, x: point.x - left, y: point.y - top});

    const mexico = traceLayer('mexico');
    const otherCountries = traceLayer('otherCountries');
    const states = zoom <= 9 ? traceLayer('states', 4) : '';
    const municipalities = traceLayer('municipalities', 9);
    const boroughs = traceLayer('boroughs', 9);
    const postalCodes = traceLayer('postalCodes', 10);
    const discs = allDiscs
      .filter(disc => isNearTile(disc, disc.radius * 1.5))
      .map(drawUrbanArea);
    const labels = allLabels
      .filter(label => isNearTile(label, label.width))
      .map(toLocal);

    return palette => `
      <svg xmlns="http://www.w3.org/2000/svg" width="${
        TILE_SIZE * 2
      }" height="${
      TILE_SIZE * 2
    }" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}" stroke-linejoin="round">
        <rect width="100%" height="100%" fill="${palette.water}"/>
        <g transform="translate(${-left} ${-top})" fill="none">
          <clipPath id="mexico"><path d="${mexico}"/></clipPath>
          <path d="${otherCountries}" fill="${palette.foreignLand}" stroke="${
      palette.boundary
    }" stroke-width="0.5"/>
          <path d="${mexico}" fill="${palette.land}" stroke="${
      palette.boundary
    }"/>
          <g clip-path="url(#mexico)">
            <g fill="${palette.urban}">${discs.join('')}</g>
            <path d="${states}" stroke="${
      palette.boundary
    }" stroke-width="0.5"/>
          </g>
          <path d="${postalCodes}" fill="${palette.urban}" stroke="${
      palette.street
    }" stroke-width="${(zoom - 9) * 0.45}"/>
          <path d="${municipalities}${boroughs}" stroke="${
      palette.boundary
    }" stroke-width="${zoom >= 11 ? 1 : 0.6}"/>
        </g>
        <g font-family="Figtree" text-anchor="middle">${labels
          .map(label => drawLabel(label, palette))
          .join('')}</g>
      </svg>`;
  };
}
