import {api} from './endpoints.generated';
import {cursorPaging, type Cursor} from './paging';
import type {InvoicePage} from './types.generated';

export const {useInvoicePagesInfiniteQuery, useListInvoicesQuery} = api
  .enhanceEndpoints({endpoints: {listInvoices: {providesTags: ['Invoices']}}})
  .injectEndpoints({
    endpoints: build => ({
      invoicePages: build.infiniteQuery<InvoicePage, void, Cursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({pageParam}) => ({
          url: '/invoices',
          params: {cursor: pageParam},
        }),
        providesTags: ['Invoices'],
      }),
    }),
  });
