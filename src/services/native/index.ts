import axios from 'axios';
import type {Services} from '..';
import {biometricService} from './biometrics';
import {BranchMap} from './BranchMap';
import {browserService} from './browser';
import {DatePicker} from './DatePicker';
import {
  appStateService,
  createNetworkService,
  localeService,
  splashService,
} from './device';
import {fileService} from './files';
import {createLocationService} from './location';
import {PdfView} from './PdfView';
import {createPushService} from './push';
import {createKeyValueStorage, createSecureStorage} from './storage';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    appState: appStateService,
    biometrics: biometricService,
    browser: browserService,
    files: fileService,
    keyValueStorage: createKeyValueStorage(),
    locale: localeService,
    location: createLocationService(),
    network: createNetworkService(),
    push: createPushService(apiUrl),
    secureStorage: createSecureStorage(),
    splash: splashService,
    BranchMap,
    DatePicker,
    PdfView,
  };
}
