import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiError} from '../api/apiError';
import {getReceivedPurchases} from '../api/purchases';
import type {Purchase, PurchaseInput} from '../api/types.generated';
import type {PaymentPageResult} from '../services/browser';
import type {CartLine} from '../utils/cart';
import type {Persistence} from './persistence';

/** Far more attempts than the 24 hours in which a payment can still be confirmed will see. */
const MAX_UNCONFIRMED_COUNT = 20;

/** One request to create a purchase. Repeating it resumes that purchase. */
export interface CheckoutAttempt {
  idempotencyKey: string;
  input: PurchaseInput;
}

export interface CheckoutState {
  attempt: CheckoutAttempt | null;
  /** The attempt's purchase, until the patient has seen its outcome. */
  purchase: Purchase | null;
  /** How the purchase's card page last closed; null if the app ended while it was open. */
  pageResult: PaymentPageResult | null;
  /** Pending and failed purchases, whose lines stay in the cart unless a payment arrives. */
  unconfirmedPurchaseIds: string[];
  isBusy: boolean;
  error: ApiError | null;
}

const initialState: CheckoutState = {
  attempt: null,
  purchase: null,
  pageResult: null,
  unconfirmedPurchaseIds: [],
  isBusy: false,
  error: null,
};

export const checkoutPersistence: Persistence<CheckoutState> = {
  storage: 'secure',
  version: 1,
  fields: ['attempt', 'purchase', 'pageResult', 'unconfirmedPurchaseIds'],
  resetsOnSignOut: true,
};

/** Responses can arrive out of order, and a purchase only moves from pending to failed to paid. */
function getProgress({status, paidAt}: Purchase): number {
  if (paidAt) {
    return 2;
  }
  return status === 'failed' ? 1 : 0;
}

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    paymentRequested(state, _action: PayloadAction<PurchaseInput>) {
      state.isBusy = true;
      state.error = null;
    },
    attemptStarted(state, {payload}: PayloadAction<CheckoutAttempt>) {
      state.attempt = payload;
      state.purchase = null;
      state.pageResult = null;
    },
    purchaseCreated(state, {payload}: PayloadAction<Purchase>) {
      state.purchase = payload;
      state.pageResult = null;
      if (!payload.paidAt) {
        state.unconfirmedPurchaseIds = [
          ...state.unconfirmedPurchaseIds.filter(id => id !== payload.id),
          payload.id,
        ].slice(-MAX_UNCONFIRMED_COUNT);
      }
    },
    paymentPageClosed(state, {payload}: PayloadAction<PaymentPageResult>) {
      state.pageResult = payload;
    },
    checkoutEnded(state, {payload}: PayloadAction<ApiError | null>) {
      state.isBusy = false;
      state.error = payload;
    },
    /** Dispatched once per purchase. `lines` leave the cart. */
    paymentConfirmed(
      state,
      {payload}: PayloadAction<{purchaseId: string; lines: CartLine[]}>,
    ) {
      state.unconfirmedPurchaseIds = state.unconfirmedPurchaseIds.filter(
        id => id !== payload.purchaseId,
      );
    },
    outcomeDismissed(state) {
      state.error = null;
      if (state.purchase && state.purchase.status !== 'pending') {
        state.attempt = null;
        state.purchase = null;
        state.pageResult = null;
      }
    },
  },
  extraReducers: builder =>
    builder.addDefaultCase((state, action) => {
      const {purchase} = state;
      const received = getReceivedPurchases(action).find(
        ({id}) => id === purchase?.id,
      );
      if (
        purchase &&
        received &&
        getProgress(received) >= getProgress(purchase)
      ) {
        state.purchase = received;
      }
    }),
  selectors: {selectCheckout: state => state},
});

export const {
  paymentRequested,
  attemptStarted,
  purchaseCreated,
  paymentPageClosed,
  checkoutEnded,
  paymentConfirmed,
  outcomeDismissed,
} = checkoutSlice.actions;

export const {selectCheckout} = checkoutSlice.selectors;

/** Reports whether paying `input` continues the stored attempt instead of making a new purchase. */
export function canResumeAttempt(
  {attempt, purchase}: CheckoutState,
  input: PurchaseInput,
): boolean {
  // The server ignores the language too when it compares a repeat.
  const serialize = ({items, billingDetails}: PurchaseInput) =>
    JSON.stringify([items, billingDetails]);
  return (
    attempt !== null &&
    (purchase === null || purchase.status === 'pending') &&
    serialize(attempt.input) === serialize(input)
  );
}
