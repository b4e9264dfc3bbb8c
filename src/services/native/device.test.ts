import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState, type AppStateStatus} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {
  appStateService,
  createNetworkService,
  localeService,
  splashService,
} from './device';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'en-US'}, {languageTag: 'es-MX'}],
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the network state %p as connected: %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.calls[0][0]({isConnected} as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('polls no third party for reachability', () => {
  createNetworkService();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each<[AppStateStatus[], string[]]>([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'inactive', 'active'],
    ['background', 'foreground'],
  ],
])('turns the app states %p into %p', (statuses, expected) => {
  const visibilities: string[] = [];
  appStateService.subscribe(visibility => visibilities.push(visibility));
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.calls[0];

  statuses.forEach(status => emitStatus(status));

  expect(visibilities).toEqual(expected);
});

it('lists the languages in order of preference', () => {
  expect(localeService.getLanguageTags()).toEqual(['en-US', 'es-MX']);
});

it('fades the splash screen out', () => {
  splashService.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
