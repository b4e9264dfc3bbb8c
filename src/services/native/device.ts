import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';
import type {
  AppStateService,
  AppVisibility,
  LocaleService,
  NetworkService,
  SplashService,
} from '../device';

export function createNetworkService(): NetworkService {
  // NetInfo's own check polls a Google address. The app's requests show whether the API answers.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // Null means that the state is not known yet.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const appStateService: AppStateService = {
  subscribe(listener) {
    let visibility: AppVisibility =
      AppState.currentState === 'background' ? 'background' : 'foreground';
    const subscription = AppState.addEventListener('change', status => {
      const nextVisibility = status === 'active' ? 'foreground' : 'background';
      // iOS is `inactive` under a system dialog, where the patient has not left.
      if (status !== 'inactive' && nextVisibility !== visibility) {
        visibility = nextVisibility;
        listener(visibility);
      }
    });
    return () => subscription.remove();
  },
};

export const localeService: LocaleService = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};

export const splashService: SplashService = {
  hide: () => BootSplash.hide({fade: true}),
};
