import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {BranchMapProps} from './branchMap';
import type {BrowserService} from './browser';
import type {
  AppStateService,
  BiometricService,
  LocaleService,
  NetworkService,
  SplashService,
} from './device';
import type {FileService} from './files';
import type {LocationService} from './location';
import type {PushService} from './push';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {DatePickerProps, PdfViewProps} from './views';

/** Everything that the app needs from the device. The entry point hands it in. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  appState: AppStateService;
  biometrics: BiometricService;
  browser: BrowserService;
  files: FileService;
  keyValueStorage: KeyValueStorage;
  locale: LocaleService;
  location: LocationService;
  network: NetworkService;
  push: PushService;
  secureStorage: SecureStorage;
  splash: SplashService;
  BranchMap: ComponentType<BranchMapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
