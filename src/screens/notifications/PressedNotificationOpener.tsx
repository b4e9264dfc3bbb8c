import {useEffect, useSyncExternalStore} from 'react';

import {navigationRef} from '../../navigation/navigationRef';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  pendingSubjectOpened,
  selectPendingSubject,
} from '../../store/notificationsSlice';
import {selectHasProfile, selectIsSignedIn} from '../../store/sessionSlice';
import {SIGN_IN_SCREENS} from '../auth/finishSignIn';
import {useOpenNotification} from './useOpenNotification';

const subscribeToNavigation = (listener: () => void) =>
  navigationRef.addListener('state', listener);

const getRouteName = () =>
  navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;

/** Opens the screen of a pressed system notification, once navigation is ready and sign-in is over. */
export function PressedNotificationOpener() {
  const dispatch = useAppDispatch();
  const openNotification = useOpenNotification();
  const subject = useAppSelector(selectPendingSubject);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasProfile = useAppSelector(selectHasProfile);
  const routeName = useSyncExternalStore(subscribeToNavigation, getRouteName);
  const isReady = routeName !== undefined;
  const isSigningIn = isReady && SIGN_IN_SCREENS.includes(routeName);

  useEffect(() => {
    if (subject && isReady && !isSignedIn) {
      navigationRef.navigate('SignIn', undefined, {pop: true});
    }
  }, [isReady, isSignedIn, subject]);

  useEffect(() => {
    if (subject && isReady && hasProfile && !isSigningIn) {
      dispatch(pendingSubjectOpened());
      openNotification(subject);
    }
  }, [dispatch, hasProfile, isReady, isSigningIn, openNotification, subject]);

  return null;
}
