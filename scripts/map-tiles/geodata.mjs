import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';

import {geoArea, geoBounds, geoCentroid} from 'd3-geo';
import {feature} from 'topojson-client';

const MEXICO_ID = '484';
const SPANISH_NAMES = {'Mexico City': 'Ciudad de México'};

const readJson = async filePath => JSON.parse(await readFile(filePath, 'utf8'));

/** d3 reads a counterclockwise ring as everything outside it, so each is made clockwise. */
function createPolygon(rings) {
  const polygon = {type: 'Polygon', coordinates: rings};
  if (geoArea(polygon) > 2 * Math.PI) {
    polygon.coordinates = rings.map(ring => ring.toReversed());
  }
  return {polygon, bounds: geoBounds(polygon)};
}

function listPolygons(features) {
  return features.flatMap(({geometry, properties}) =>
    (geometry.type === 'Polygon'
      ? [geometry.coordinates]
      : geometry.coordinates
    ).map(rings => ({...createPolygon(rings), name: properties.name})),
  );
}

export async function loadGeodata(directory) {
  const readFeatures = async name =>
    (await readJson(path.join(directory, `${name}.geojson`))).features;
  const world = await readJson(
    createRequire(import.meta.url).resolve('world-atlas/countries-10m.json'),
  );
  const countries = feature(world, world.objects.countries).features;
  const isInAmericas = ({bounds: [[west], [east]]}) =>
    west < east && west < -30;
  const boroughs = listPolygons(await readFeatures('cdmx_boroughs'));

  return {
    mexico: listPolygons(countries.filter(({id}) => id === MEXICO_ID)),
    otherCountries: listPolygons(
      countries.filter(({id}) => id !== MEXICO_ID),
    ).filter(isInAmericas),
    states: listPolygons(await readFeatures('mexico_states')),
    municipalities: listPolygons(
      await readFeatures('nuevo_leon_municipalities'),
    ),
    postalCodes: listPolygons(await readFeatures('cdmx_postal_codes')),
    boroughs: boroughs.map(borough => ({
      ...borough,
      center: geoCentroid(borough.polygon),
    })),
    places: (await readFeatures('mexico_places'))
      .map(({geometry, properties: {name, population}}) => ({
        name: SPANISH_NAMES[name] ?? name,
        population,
        center: geometry.coordinates,
      }))
      .sort((a, b) => b.population - a.population),
  };
}
