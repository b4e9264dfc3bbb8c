import type {Branch} from '../../api/types.generated';
import type {Coordinates} from '../../services/location';
import type {WithDistance} from './distance';

const NEARBY_KM = 30;
const NEARBY_BRANCH_COUNT = 3;

/** Returns the device and its closest branches when there are any nearby, or else all `branches`. */
export function chooseMapFocus(
  sortedBranches: WithDistance<Branch>[],
  position: Coordinates | undefined,
): Coordinates[] {
  const nearbyBranches = sortedBranches
    .filter(({distanceKm = Infinity}) => distanceKm <= NEARBY_KM)
    .slice(0, NEARBY_BRANCH_COUNT);
  return position && nearbyBranches.length > 0
    ? [position, ...nearbyBranches]
    : sortedBranches;
}
