import {skipToken} from '@reduxjs/toolkit/query';

import {useGetPurchaseQuery} from '../../api/purchases';
import type {Purchase} from '../../api/types.generated';
import {useIsOnline} from '../../store/hooks';

const POLLING_INTERVAL_MS = 3000;

/** Polls `purchase` while it is pending, since each request makes the server ask the provider. */
export function usePaymentPolling(purchase: Purchase | null | undefined) {
  const isOnline = useIsOnline();
  useGetPurchaseQuery(
    isOnline && purchase?.status === 'pending'
      ? {purchaseId: purchase.id}
      : skipToken,
    {
      pollingInterval: POLLING_INTERVAL_MS,
      skipPollingIfUnfocused: true,
      refetchOnMountOrArgChange: true,
    },
  );
}
