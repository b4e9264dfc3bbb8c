import {existsSync} from 'node:fs';
import path from 'node:path';

import tileRanges from '../../assets/tileRanges.json';
import {getTilePath} from './tiles';

const TILES_DIRECTORY = path.join(__dirname, '../../assets/bundled/map-tiles');

it.each(['light', 'dark'])('bundles every declared %s tile', scheme => {
  const missingPaths = [];
  for (const {zoom, minX, maxX, minY, maxY} of tileRanges) {
    for (let x = minX; x <= maxX; x++) {
      for (let y = minY; y <= maxY; y++) {
        const tilePath = getTilePath({zoom, x, y});
        if (!existsSync(path.join(TILES_DIRECTORY, scheme, tilePath))) {
          missingPaths.push(tilePath);
        }
      }
    }
  }
  expect(missingPaths).toEqual([]);
});
