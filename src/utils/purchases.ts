import type {Purchase} from '../api/types.generated';

/** The server's status, refined by what the patient can still do with the purchase. */
export type PurchaseState = Purchase['status'] | 'expired' | 'refund_due';

/** `paid` means that a branch accepts the voucher at `now`. */
export function getPurchaseState(
  {status, isRefundDue, expiresAt}: Purchase,
  now: number,
): PurchaseState {
  if (isRefundDue) {
    return 'refund_due';
  }
  const isExpired = expiresAt !== undefined && Date.parse(expiresAt) < now;
  return status === 'paid' && isExpired ? 'expired' : status;
}

export function countUnits({items}: Purchase) {
  const counts = {total: 0, remaining: 0, bookable: 0};
  for (const item of items) {
    counts.total += item.quantity;
    counts.remaining += item.remainingUnitCount;
    counts.bookable += item.bookableUnitCount;
  }
  return counts;
}
