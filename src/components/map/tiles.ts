import tileRanges from '../../assets/tileRanges.json';
import type {MapCamera, MapSize, WorldPoint} from '../../services/branchMap';
import {getWorldSize} from './projection';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

export const MIN_ZOOM = tileRanges[0].zoom;
const MAX_ZOOM = tileRanges[tileRanges.length - 1].zoom;
/** Tiles shrink by at most this many zoom levels, which keeps their labels legible. */
const MAX_UNDERZOOM = 0.25;
/** A coarser layer this many levels up covers what a gesture reveals before it ends. */
const BACKDROP_ZOOM_OFFSET = 2;

export const getTilePath = ({zoom, x, y}: Tile) => `${zoom}/${x}/${y}.png`;

const hasTile = ({zoom, x, y}: Tile) =>
  tileRanges.some(
    range =>
      range.zoom === zoom &&
      x >= range.minX &&
      x <= range.maxX &&
      y >= range.minY &&
      y <= range.maxY,
  );

/** Returns `tile` or its nearest bundled ancestor. */
function findBundledTile(tile: Tile): Tile | undefined {
  if (tile.zoom < MIN_ZOOM) {
    return undefined;
  }
  return hasTile(tile)
    ? tile
    : findBundledTile({
        zoom: tile.zoom - 1,
        x: Math.floor(tile.x / 2),
        y: Math.floor(tile.y / 2),
      });
}

/** Returns the highest zoom that has a tile at `point`. */
export function findMaxZoom({x, y}: WorldPoint): number {
  const tileCount = 2 ** MAX_ZOOM;
  const tile = findBundledTile({
    zoom: MAX_ZOOM,
    x: Math.floor(x * tileCount),
    y: Math.floor(y * tileCount),
  });
  return tile?.zoom ?? MIN_ZOOM;
}

function listTilesAround(center: WorldPoint, radius: WorldPoint, zoom: number) {
  const toIndex = (value: number) => Math.floor(value * 2 ** zoom);
  const tiles: Tile[] = [];
  for (
    let x = toIndex(center.x - radius.x);
    x <= toIndex(center.x + radius.x);
    x++
  ) {
    for (
      let y = toIndex(center.y - radius.y);
      y <= toIndex(center.y + radius.y);
      y++
    ) {
      tiles.push({zoom, x, y});
    }
  }
  return tiles;
}

/** Returns the bundled tiles that cover the view and its surroundings, in drawing order. */
export function listVisibleTiles(camera: MapCamera, size: MapSize): Tile[] {
  const zoom = Math.floor(camera.zoom + MAX_UNDERZOOM);
  const getRadius = (viewCount: number) => ({
    x: (size.width * viewCount) / getWorldSize(camera.zoom),
    y: (size.height * viewCount) / getWorldSize(camera.zoom),
  });
  const backdropZoom = Math.max(MIN_ZOOM, zoom - BACKDROP_ZOOM_OFFSET);
  const tiles = [
    ...listTilesAround(camera, getRadius(1.5), backdropZoom),
    ...listTilesAround(camera, getRadius(0.5), zoom),
  ].flatMap(tile => findBundledTile(tile) ?? []);
  const tilesByPath = new Map(tiles.map(tile => [getTilePath(tile), tile]));
  return [...tilesByPath.values()].sort((a, b) => a.zoom - b.zoom);
}
