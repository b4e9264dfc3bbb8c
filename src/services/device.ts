export type Unsubscribe = () => void;

export interface NetworkService {
  /** Calls `listener` with the current state, and again on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type AppVisibility = 'foreground' | 'background';

export interface AppStateService {
  /** Calls `listener` when the patient leaves the app or returns to it. */
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
}

export interface LocaleService {
  /** Returns BCP 47 tags such as `es-MX`, the preferred one first. */
  getLanguageTags(): string[];
}

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface BiometricService {
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the check fails or is cancelled. The device passcode is accepted too. */
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}

export interface SplashService {
  hide(): void;
}
