import Geolocation from '@react-native-community/geolocation';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {createLocationService} from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

it.each([
  [{fine: 'blocked', coarse: 'granted'}, 'granted'],
  [{fine: 'denied', coarse: 'denied'}, 'requestable'],
  [{fine: 'blocked', coarse: 'blocked'}, 'blocked'],
  [{whenInUse: 'unavailable'}, 'blocked'],
])('reads the statuses %j as %s', async (statuses, expected) => {
  jest.mocked(requestMultiple).mockResolvedValue(statuses as never);
  jest.mocked(checkMultiple).mockResolvedValue(statuses as never);
  const location = createLocationService();

  expect(await location.checkPermission()).toBe(expected);
  expect(await location.requestPermission()).toBe(expected);
});

it("returns the device's position", async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(onSuccess =>
      onSuccess({coords: {latitude: 19.4, longitude: -99.1}} as never),
    );

  expect(await createLocationService().getPosition()).toEqual({
    status: 'located',
    position: {lat: 19.4, lng: -99.1},
  });
});

it.each([
  [3, 'timeout'],
  [2, 'unavailable'],
])('reports the error code %d as %s', async (code, status) => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) =>
      onError?.({code, TIMEOUT: 3} as never),
    );

  expect(await createLocationService().getPosition()).toEqual({status});
});
