import {createSlice} from '@reduxjs/toolkit';
import {getReceivedPurchases} from '../api/purchases';
import type {Purchase} from '../api/types.generated';
import type {Persistence} from './persistence';

/** The purchases with units left, stored so that their codes show without a signal. */
export interface VouchersState {
  purchasesById: Record<string, Purchase>;
}

const initialState: VouchersState = {purchasesById: {}};

export const vouchersPersistence: Persistence<VouchersState> = {
  storage: 'secure',
  version: 1,
  resetsOnSignOut: true,
};

export const vouchersSlice = createSlice({
  name: 'vouchers',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addDefaultCase((state, action) => {
      for (const purchase of getReceivedPurchases(action)) {
        if (purchase.status === 'paid' && !purchase.isRefundDue) {
          state.purchasesById[purchase.id] = purchase;
        } else if (purchase.paidAt) {
          // Without `paidAt` this could be a stale response from before the payment.
          delete state.purchasesById[purchase.id];
        }
      }
    }),
  selectors: {selectVouchersById: state => state.purchasesById},
});

export const {selectVouchersById} = vouchersSlice.selectors;
