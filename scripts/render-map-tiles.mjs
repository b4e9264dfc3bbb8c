// Renders the bundled map tiles. Usage: node scripts/render-map-tiles.mjs GEODATA_DIRECTORY
// docs/map.md lists the files that the directory must hold.
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {listTileRanges} from './map-tiles/coverage.mjs';
import {loadGeodata} from './map-tiles/geodata.mjs';
import {createTileDrawer, PALETTES} from './map-tiles/tileSvg.mjs';

const MAX_TOTAL_BYTES = 5_000_000;
const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../src/assets');
const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'bundled/map-tiles');

const [geodataDirectory] = process.argv.slice(2);
if (!geodataDirectory) {
  console.error('Usage: node scripts/render-map-tiles.mjs GEODATA_DIRECTORY');
  process.exit(2);
}
const geodata = await loadGeodata(geodataDirectory);

// sharp finds fonts through fontconfig, which reads this variable when sharp loads.
const fontConfigDirectory = await mkdtemp(path.join(tmpdir(), 'aclara-fonts-'));
await writeFile(
  path.join(fontConfigDirectory, 'fonts.conf'),
  `<fontconfig><dir>${ASSETS_DIRECTORY}/fonts</dir><cachedir>${fontConfigDirectory}</cachedir></fontconfig>`,
);
process.env.FONTCONFIG_PATH = fontConfigDirectory;
const {default: sharp} = await import('sharp');

async function writeTile(svg, filePath) {
  await mkdir(path.dirname(filePath), {recursive: true});
  const {size} = await sharp(Buffer.from(svg))
    .png({colors: 16, dither: 0, compressionLevel: 9})
    .toFile(filePath);
  return size;
}

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
const tileRanges = listTileRanges();
const tileSizes = new Map();
for (const {zoom, minX, maxX, minY, maxY} of tileRanges) {
  const drawTile = createTileDrawer(geodata, zoom);
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) {
      const applyPalette = drawTile(x, y);
      for (const [scheme, palette] of Object.entries(PALETTES)) {
        const filePath = `${OUTPUT_DIRECTORY}/${scheme}/${zoom}/${x}/${y}.png`;
        tileSizes.set(
          filePath,
          await writeTile(applyPalette(palette), filePath),
        );
      }
    }
  }
}
await writeFile(
  path.join(ASSETS_DIRECTORY, 'tileRanges.json'),
  `${JSON.stringify(tileRanges, null, 2)}\n`,
);
await rm(fontConfigDirectory, {recursive: true});

const totalBytes = [...tileSizes.values()].reduce((sum, size) => sum + size, 0);
console.log(`Rendered ${tileSizes.size} tiles, ${totalBytes} bytes in total.`);
if (totalBytes > MAX_TOTAL_BYTES) {
  console.error(`The tiles exceed the limit of ${MAX_TOTAL_BYTES} bytes.`);
  process.exit(1);
}
