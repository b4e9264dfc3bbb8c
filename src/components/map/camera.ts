import {
  MARKER_SIZE,
  type MapCamera,
  type MapSize,
} from '../../services/branchMap';
import type {Coordinates} from '../../services/location';
import {getWorldSize, projectPoint, TILE_SIZE} from './projection';
import {findMaxZoom, MIN_ZOOM} from './tiles';

const MEXICO_NORTH_WEST = projectPoint({lat: 33, lng: -118});
const MEXICO_SOUTH_EAST = projectPoint({lat: 14.5, lng: -86.5});
const FIT_PADDING = {horizontal: 60, top: MARKER_SIZE + 4, bottom: 28};
/** Closer than this, a branch loses the names around it. */
const MAX_FIT_ZOOM = 12.5;

const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** Keeps the camera over Mexico, at a zoom that has tiles there. */
export function clampCamera(camera: MapCamera): MapCamera {
  const x = clamp(camera.x, MEXICO_NORTH_WEST.x, MEXICO_SOUTH_EAST.x);
  const y = clamp(camera.y, MEXICO_NORTH_WEST.y, MEXICO_SOUTH_EAST.y);
  return {x, y, zoom: clamp(camera.zoom, MIN_ZOOM, findMaxZoom({x, y}))};
}

/** Returns the closest camera that shows a pin at each of `positions`, which must not be empty. */
export function fitCamera(positions: Coordinates[], size: MapSize): MapCamera {
  const points = positions.map(projectPoint);
  const [left, right] = findExtent(points.map(point => point.x));
  const [top, bottom] = findExtent(points.map(point => point.y));
  const innerWidth = Math.max(1, size.width - 2 * FIT_PADDING.horizontal);
  const innerHeight = Math.max(
    1,
    size.height - FIT_PADDING.top - FIT_PADDING.bottom,
  );
  const worldSize = Math.min(
    innerWidth / (right - left),
    innerHeight / (bottom - top),
  );
  const camera = clampCamera({
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE)),
  });
  const verticalShift = (FIT_PADDING.top - FIT_PADDING.bottom) / 2;
  return {...camera, y: camera.y - verticalShift / getWorldSize(camera.zoom)};
}

function findExtent(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}

/** Groups the items whose markers would overlap at `zoom`. */
export function clusterItems<Item extends Coordinates>(
  items: readonly Item[],
  zoom: number,
): Item[][] {
  const minDistance = (MARKER_SIZE * 0.75) / getWorldSize(zoom);
  const clusters: Item[][] = [];
  for (const item of items) {
    const point = projectPoint(item);
    const cluster = clusters.find(([first]) => {
      const {x, y} = projectPoint(first);
      return Math.hypot(x - point.x, y - point.y) < minDistance;
    });
    if (cluster) {
      cluster.push(item);
    } else {
      clusters.push([item]);
    }
  }
  return clusters;
}
