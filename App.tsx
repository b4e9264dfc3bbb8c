import type {InitialState} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ErrorBoundary, ToastHost} from './src/components';
import {AppProviders} from './src/context/AppProviders';
import {LanguageSync} from './src/i18n/LanguageSync';
import {RootNavigator} from './src/navigation/RootNavigator';
import {AppLock} from './src/screens/auth/AppLock';
import type {Services} from './src/services';
import {ThemeProvider} from './src/theme';

interface AppProps extends PropsWithChildren {
  services: Services;
  /** The screens to open at launch, instead of those that the session selects. */
  initialState?: InitialState;
}

export default function App({services, initialState, children}: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary onError={() => services.splash.hide()}>
              <AppProviders services={services}>
                <LanguageSync />
                <AppLock>
                  <RootNavigator initialState={initialState} />
                </AppLock>
                <ToastHost />
                {children}
              </AppProviders>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
