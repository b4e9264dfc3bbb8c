import axios, {type AxiosAdapter} from 'axios';
import type {Services} from '../../src/services';
import {FakeBranchMap} from './BranchMap';
import {FakeBrowserService} from './browser';
import {
  FakeAppStateService,
  FakeBiometricService,
  FakeLocaleService,
  FakeNetworkService,
  FakeSplashService,
} from './device';
import {FakeFileService} from './files';
import {FakeLocationService} from './location';
import {FakePushService} from './push';
import {FakeStorage, type BackingStorage} from './storage';
import {FakeDatePicker, FakePdfView} from './views';

export interface FakeServicesOptions {
  apiUrl: string;
  /** Answers requests in place of the server at `apiUrl`. */
  httpAdapter?: AxiosAdapter;
  backingStorage?: BackingStorage;
  languageTags?: string[];
}

export function createFakeServices({
  apiUrl,
  httpAdapter,
  backingStorage,
  languageTags = ['es-MX'],
}: FakeServicesOptions) {
  const network = new FakeNetworkService();
  const adapter = network.wrapAdapter(httpAdapter ?? axios.getAdapter('xhr'));
  return {
    apiUrl,
    httpAdapter: adapter,
    appState: new FakeAppStateService(),
    biometrics: new FakeBiometricService(),
    browser: new FakeBrowserService(),
    files: new FakeFileService(adapter),
    keyValueStorage: new FakeStorage('aclara.keyValueStorage', backingStorage),
    locale: new FakeLocaleService(languageTags),
    location: new FakeLocationService(),
    network,
    push: new FakePushService({apiUrl, hasRealServer: !httpAdapter, network}),
    secureStorage: new FakeStorage('aclara.secureStorage', backingStorage),
    splash: new FakeSplashService(),
    BranchMap: FakeBranchMap,
    DatePicker: FakeDatePicker,
    PdfView: FakePdfView,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
