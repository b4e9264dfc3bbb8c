import {getErrorCode} from '../../api/apiError';
import {useGetOrderQuery} from '../../api/orders';
import {selectGuestStatus} from '../../store/guestSlice';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';

/** Long enough that going from an order to its result and images asks the server once. */
export const ORDER_MAX_AGE_SECONDS = 30;

/**
 * Loads an order as its owner or as its guest. `order` is undefined while it loads, and as soon as
 * the access to it has ended, even if a copy is still cached.
 */
export function useOrder(orderId: string) {
  const guestStatus = useAppSelector(state =>
    selectGuestStatus(state, orderId),
  );
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isGuest = guestStatus !== 'none';
  const hasAccess = isGuest ? guestStatus === 'active' : isSignedIn;
  const {currentData, error, isFetching, refetch} = useGetOrderQuery(
    {orderId},
    {skip: !hasAccess, refetchOnMountOrArgChange: ORDER_MAX_AGE_SECONDS},
  );
  const isMissing = getErrorCode(error) === 'not_found';
  return {
    order: hasAccess && !isMissing ? currentData : undefined,
    error,
    isFetching,
    refetch,
    isGuest,
    /** False for an expired guest session, and for a visitor without one. */
    hasAccess,
  };
}
