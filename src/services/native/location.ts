import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type {LocationPermission, LocationService} from '../location';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 120_000,
};

function combineStatuses(
  statuses: Record<string, PermissionStatus>,
): LocationPermission {
  const values = Object.values(statuses);
  if (values.includes('granted')) {
    return 'granted';
  }
  return values.includes('denied') ? 'requestable' : 'blocked';
}

export function createLocationService(): LocationService {
  // Android's prompt lets the patient grant the approximate location only, which is enough.
  const permissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
        ];
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    checkPermission: async () =>
      combineStatuses(await checkMultiple(permissions)),
    requestPermission: async () =>
      combineStatuses(await requestMultiple(permissions)),
    getPosition: () =>
      new Promise(resolve =>
        Geolocation.getCurrentPosition(
          ({coords}) =>
            resolve({
              status: 'located',
              position: {lat: coords.latitude, lng: coords.longitude},
            }),
          error =>
            resolve({
              status: error.code === error.TIMEOUT ? 'timeout' : 'unavailable',
            }),
          POSITION_OPTIONS,
        ),
      ),
  };
}
