import type {LocationService} from '../location';

export function createLocationService(): LocationService {
  return {};
}
