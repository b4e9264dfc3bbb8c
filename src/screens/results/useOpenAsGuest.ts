import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';

import {ordersApi, useCreateGuestSessionMutation} from '../../api/orders';
import {guestSessionEnded} from '../../store/guestSlice';
import {useAppDispatch} from '../../store/hooks';
import {isStudyReady} from './studyStatus';
import type {FolioForm, SendCredentials} from './useFolioForm';

/**
 * Returns a function that starts a guest session and opens its order above the calling screen.
 * The session ends when that screen regains focus or closes.
 */
export function useOpenAsGuest(form: FolioForm): SendCredentials {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [createGuestSession] = useCreateGuestSessionMutation();
  const endSession = useCallback(() => {
    dispatch(guestSessionEnded());
  }, [dispatch]);
  useFocusEffect(endSession);
  useEffect(() => endSession, [endSession]);

  return async quickResultsInput => {
    const {orderId} = await createGuestSession({quickResultsInput}).unwrap();
    const {data: order} = await dispatch(
      ordersApi.endpoints.getOrder.initiate(
        {orderId},
        {forceRefetch: true, subscribe: false},
      ),
    );
    if (!navigation.isFocused()) {
      endSession();
      return;
    }
    // The phone may be borrowed, so the next person must not find the code.
    form.reset();
    const hasResult = order?.studies.some(isStudyReady);
    navigation.navigate(hasResult ? 'ResultDetail' : 'OrderDetail', {orderId});
  };
}
