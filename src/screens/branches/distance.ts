import type {Coordinates} from '../../services/location';
import {sortByText} from '../../utils/search';

const EARTH_RADIUS_KM = 6371.0088;

export type WithDistance<Item> = Item & {distanceKm?: number};

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Returns the haversine distance. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Sorts by distance from `position`, or by name and without distances when there is none. */
export function sortBranches<Item extends Coordinates & {name: string}>(
  branches: readonly Item[],
  position: Coordinates | undefined,
): WithDistance<Item>[] {
  const branchesByName = sortByText(branches, branch => branch.name);
  if (!position) {
    return branchesByName;
  }
  return branchesByName
    .map(branch => ({
      ...branch,
      distanceKm: computeDistanceKm(position, branch),
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Returns "450 m", "1.6 km" or "2,298 km". Mexican Spanish and English share this format. */
export function formatDistance(distanceKm: number): string {
  const meters = Math.max(50, Math.round(distanceKm * 20) * 50);
  if (meters < 1000) {
    return `${meters} m`;
  }
  return distanceKm < 9.95
    ? `${distanceKm.toFixed(1)} km`
    : `${Math.round(distanceKm).toLocaleString('en-US')} km`;
}
