import {CommonActions, type NavigationProp} from '@react-navigation/native';

import type {StackRoutes} from '../../navigation/types';

type Navigation = Pick<NavigationProp<StackRoutes>, 'dispatch'>;

export const SIGN_IN_SCREENS = [
  'Welcome',
  'SignIn',
  'SignInCode',
  'ProfileSetup',
];

/** Removes the sign-in screens from the stack, keeps the others with their state, and pushes `screens`. */
function replaceSignInScreens(
  navigation: Navigation,
  screens: (keyof StackRoutes)[],
) {
  navigation.dispatch(state => {
    const keptRoutes = state.routes.filter(
      ({name}) => !SIGN_IN_SCREENS.includes(name),
    );
    const routes = [
      ...(keptRoutes[0]?.name === 'Home' ? [] : [{name: 'Home'}]),
      ...keptRoutes,
      ...screens.map(name => ({name})),
    ];
    return CommonActions.reset({...state, index: routes.length - 1, routes});
  });
}

/** Returns to the screen that asked for sign-in, or opens the tabs. */
export function finishSignIn(navigation: Navigation) {
  replaceSignInScreens(navigation, []);
}

export function continueToProfileSetup(navigation: Navigation) {
  replaceSignInScreens(navigation, ['ProfileSetup']);
}
