import {useGetPurchaseQuery} from '../../api/purchases';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {selectVouchersById} from '../../store/vouchersSlice';
import {usePaymentPolling} from './usePaymentPolling';

/** Loads a purchase. A stored voucher shows at once, and offline. */
export function usePurchase(purchaseId: string) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const storedVoucher = useAppSelector(selectVouchersById)[purchaseId];
  const {currentData, error, isFetching, refetch} = useGetPurchaseQuery(
    {purchaseId},
    {skip: !isSignedIn, refetchOnMountOrArgChange: true},
  );
  const data = storedVoucher ?? currentData;
  usePaymentPolling(data);
  return {data, error, isFetching, refetch};
}
