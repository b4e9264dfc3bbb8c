import {AxiosError, type AxiosAdapter} from 'axios';
import type {
  AppStateService,
  AppVisibility,
  BiometricPrompt,
  BiometricService,
  LocaleService,
  NetworkService,
  SplashService,
} from '../../src/services/device';
import {createObservable} from './observable';

export class FakeNetworkService implements NetworkService {
  readonly isConnected = createObservable(true);

  subscribe(listener: (isConnected: boolean) => void) {
    listener(this.isConnected.getValue());
    return this.isConnected.subscribe(listener);
  }

  /** Returns an adapter that fails like a phone in airplane mode while disconnected. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (!this.isConnected.getValue()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return adapter(config);
    };
  }
}

export class FakeAppStateService implements AppStateService {
  readonly visibility = createObservable<AppVisibility>('foreground');
  readonly subscribe = this.visibility.subscribe;
}

export class FakeLocaleService implements LocaleService {
  constructor(public languageTags: string[]) {}

  getLanguageTags() {
    return this.languageTags;
  }
}

export interface OpenBiometricPrompt extends BiometricPrompt {
  answer(isAuthenticated: boolean): void;
}

export class FakeBiometricService implements BiometricService {
  isEnrolled = true;
  /** The prompt that waits for an answer. */
  readonly prompt = createObservable<OpenBiometricPrompt | null>(null);

  async isAvailable() {
    return this.isEnrolled;
  }

  authenticate(prompt: BiometricPrompt) {
    return new Promise<boolean>(resolve => {
      this.prompt.setValue({
        ...prompt,
        answer: isAuthenticated => {
          this.prompt.setValue(null);
          resolve(isAuthenticated);
        },
      });
    });
  }
}

export class FakeSplashService implements SplashService {
  isVisible = true;

  hide() {
    this.isVisible = false;
  }
}
