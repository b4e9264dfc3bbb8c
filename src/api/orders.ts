import {api} from './endpoints.generated';
import {cursorPaging, type Cursor} from './paging';
import type {OrderPage} from './types.generated';

export const ordersApi = api
  .enhanceEndpoints({
    endpoints: {
      getOrder: {providesTags: ['Orders']},
      linkOrder: {invalidatesTags: order => (order ? ['Orders'] : [])},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      orderPages: build.infiniteQuery<OrderPage, {personId?: string}, Cursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({queryArg, pageParam}) => ({
          url: '/orders',
          params: {...queryArg, cursor: pageParam},
        }),
        providesTags: ['Orders'],
      }),
    }),
  });

export const {
  useCreateGuestSessionMutation,
  useGetOrderQuery,
  useLinkOrderMutation,
  useOrderPagesInfiniteQuery,
  usePrefetch,
} = ordersApi;
