import type {MapCamera, MapSize} from '../../services/branchMap';
import {
  getWorldSize,
  projectPoint,
  TILE_SIZE,
  unprojectPoint,
} from './projection';

/** MapKit's description of the visible area, in degrees. */
export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function convertToRegion(camera: MapCamera, size: MapSize): Region {
  const worldSize = getWorldSize(camera.zoom);
  const halfHeight = size.height / 2 / worldSize;
  const {lat, lng} = unprojectPoint(camera);
  const north = unprojectPoint({x: camera.x, y: camera.y - halfHeight}).lat;
  const south = unprojectPoint({x: camera.x, y: camera.y + halfHeight}).lat;
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: north - south,
    longitudeDelta: (size.width / worldSize) * 360,
  };
}

export function convertToCamera(region: Region, size: MapSize): MapCamera {
  const worldSize = (size.width * 360) / region.longitudeDelta;
  return {
    ...projectPoint({lat: region.latitude, lng: region.longitude}),
    zoom: Math.log2(worldSize / TILE_SIZE),
  };
}
