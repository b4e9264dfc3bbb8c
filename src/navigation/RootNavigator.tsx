import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {useMemo} from 'react';

import {ConfirmProvider} from '../components';
import {useServices} from '../context/ServicesContext';
import {PressedNotificationOpener} from '../screens/notifications/PressedNotificationOpener';
import {useAppSelector} from '../store/hooks';
import {selectHasSeenWelcome} from '../store/preferencesSlice';
import type {RootState} from '../store/rootReducer';
import {
  selectHasProfile,
  selectIsSignedIn,
  selectSignOutCount,
} from '../store/sessionSlice';
import {useTheme} from '../theme';
import {navigationRef} from './navigationRef';
import {RootStack} from './RootStack';

function selectInitialRouteName(state: RootState) {
  if (selectIsSignedIn(state)) {
    return selectHasProfile(state) ? 'Home' : 'ProfileSetup';
  }
  return selectHasSeenWelcome(state) ? 'Home' : 'Welcome';
}

function useNavigationTheme() {
  const {scheme, colors} = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.background}};
  }, [scheme, colors]);
}

export function RootNavigator({initialState}: {initialState?: InitialState}) {
  const {splash} = useServices();
  const theme = useNavigationTheme();
  const signOutCount = useAppSelector(selectSignOutCount);
  const initialRouteName = useAppSelector(selectInitialRouteName);
  const sessionState = {routes: [{name: initialRouteName}]};

  return (
    // A new key unmounts every screen and dialog of the session that ended.
    <ConfirmProvider key={signOutCount}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={(signOutCount === 0 && initialState) || sessionState}
        onReady={() => splash.hide()}>
        <RootStack />
        <PressedNotificationOpener />
      </NavigationContainer>
    </ConfirmProvider>
  );
}
