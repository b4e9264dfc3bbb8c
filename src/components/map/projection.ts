import type {WorldPoint} from '../../services/branchMap';
import type {Coordinates} from '../../services/location';

/** The side of a tile in points. */
export const TILE_SIZE = 256;

/** Returns the side of the whole world in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function projectPoint({lat, lng}: Coordinates): WorldPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectPoint({x, y}: WorldPoint): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}
