import {api} from './endpoints.generated';
import {cursorPaging, type Cursor} from './paging';
import type {AccessLogPage} from './types.generated';

export const {
  useAccessLogPagesInfiniteQuery,
  useCreateDoctorLinkMutation,
  useListDoctorLinksQuery,
  useRevokeDoctorLinkMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      listDoctorLinks: {providesTags: ['DoctorLinks']},
      createDoctorLink: {invalidatesTags: ['DoctorLinks']},
      revokeDoctorLink: {invalidatesTags: ['DoctorLinks']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      accessLogPages: build.infiniteQuery<AccessLogPage, void, Cursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({pageParam}) => ({
          url: '/access-log',
          params: {cursor: pageParam},
        }),
      }),
    }),
  });
