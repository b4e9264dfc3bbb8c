import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';

import {useAppSelector} from '../../store/hooks';
import {selectHasProfile, selectIsSignedIn} from '../../store/sessionSlice';

/**
 * Returns a function that runs `action` at once for a signed-in patient. A visitor signs in first
 * and returns to this screen, and `action` runs then; backing out drops it. It sees the values of
 * the render that passed it, so it should navigate or change state rather than read the patient.
 */
export function useRequireSignIn(): (action?: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasProfile = useAppSelector(selectHasProfile);
  const pendingAction = useRef<() => void>(undefined);

  useEffect(() => {
    if (isFocused) {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (hasProfile) {
        action?.();
      }
    }
  }, [hasProfile, isFocused]);

  return useCallback(
    action => {
      if (hasProfile) {
        action?.();
        return;
      }
      pendingAction.current = action;
      navigation.navigate(isSignedIn ? 'ProfileSetup' : 'SignIn');
    },
    [hasProfile, isSignedIn, navigation],
  );
}
