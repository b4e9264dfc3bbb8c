import type {LocationPermission, PositionResult} from '../services/location';
import type {StoreContext} from '../store/context';
import {baseApi} from './baseApi';

export type DeviceLocation =
  | PositionResult
  | {status: Exclude<LocationPermission, 'granted'>};

/** A query shares one position between screens, and repeats when the patient returns from the settings. */
export const {useGetDeviceLocationQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    getDeviceLocation: build.query<DeviceLocation, void>({
      async queryFn(_argument, {extra}) {
        const {location} = (extra as StoreContext).services;
        const permission = await location.checkPermission();
        return {
          data:
            permission === 'granted'
              ? await location.getPosition()
              : {status: permission},
        };
      },
    }),
  }),
});
