import {useCallback} from 'react';

import {useAppDispatch} from '../../store/hooks';
import {permissionNeeded} from '../../store/notificationsSlice';

/** Returns a function to call after a booking or a purchase. Only its first call prompts. */
export function useRequestPushPermission() {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    dispatch(permissionNeeded());
  }, [dispatch]);
}
