import type {Action} from '@reduxjs/toolkit';
import {api} from './endpoints.generated';
import {cursorPaging, flattenPages, type Cursor} from './paging';
import type {Purchase, PurchasePage} from './types.generated';

/** The first page also fills the offline vouchers, so it is as large as the API allows. */
const PAGE_SIZE = 100;

export const purchasesApi = api
  .enhanceEndpoints({
    endpoints: {
      createPurchase: {
        // A refusal may mean that a dependent in the cart was deleted on another device.
        invalidatesTags: (_purchase, error) =>
          error ? ['Dependents'] : ['Purchases', 'BillingDetails'],
      },
      getPurchase: {providesTags: ['Purchases']},
      getSavedBillingDetails: {providesTags: ['BillingDetails']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      purchasePages: build.infiniteQuery<PurchasePage, void, Cursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({pageParam}) => ({
          url: '/purchases',
          params: {cursor: pageParam, limit: PAGE_SIZE},
        }),
        providesTags: ['Purchases'],
      }),
    }),
  });

export const {
  useGetPurchaseQuery,
  useGetSavedBillingDetailsQuery,
  usePurchasePagesInfiniteQuery,
} = purchasesApi;

/** Returns the purchases that `action` brings from the server, whichever request asked. */
export function getReceivedPurchases(action: Action): Purchase[] {
  const {createPurchase, getPurchase, purchasePages} = purchasesApi.endpoints;
  if (
    createPurchase.matchFulfilled(action) ||
    getPurchase.matchFulfilled(action)
  ) {
    return [action.payload];
  }
  return purchasePages.matchFulfilled(action)
    ? flattenPages(action.payload)
    : [];
}
