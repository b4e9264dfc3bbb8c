import {createNavigationContainerRef} from '@react-navigation/native';

import type {StackRoutes, TabRoutes} from './types';

/** Navigates from outside a screen, such as from a saga. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Closes every pushed screen and shows the tab `name`. */
export function openTab(name: keyof TabRoutes) {
  navigationRef.navigate('Home', {screen: name}, {pop: true});
}
