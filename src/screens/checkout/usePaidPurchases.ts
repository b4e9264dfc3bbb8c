import {useMemo} from 'react';

import type {Purchase} from '../../api/types.generated';
import {useAppSelector} from '../../store/hooks';
import {selectVouchersById} from '../../store/vouchersSlice';
import {getPurchaseState} from '../../utils/purchases';

/** Returns the purchases that a branch accepts today, newest first. It works offline. */
export function usePaidPurchases(): Purchase[] {
  const vouchersById = useAppSelector(selectVouchersById);
  return useMemo(
    () =>
      Object.values(vouchersById)
        .filter(purchase => getPurchaseState(purchase, Date.now()) === 'paid')
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [vouchersById],
  );
}
