import {api} from './endpoints.generated';
import {cursorPaging, type Cursor} from './paging';
import type {NotificationPage} from './types.generated';

export const notificationsApi = api
  .injectEndpoints({
    endpoints: build => ({
      inbox: build.infiniteQuery<NotificationPage, void, Cursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({pageParam}) => ({
          url: '/notifications',
          params: {cursor: pageParam},
        }),
        providesTags: ['Notifications'],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      markNotificationsRead: {invalidatesTags: ['Notifications']},
      getNotificationSettings: {providesTags: ['NotificationSettings']},
      saveNotificationSettings: {
        invalidatesTags: ['NotificationSettings'],
        // A switch moves at once, and moves back if the server refuses.
        onQueryStarted({notificationSettings}, {dispatch, queryFulfilled}) {
          const update = dispatch(
            api.util.updateQueryData(
              'getNotificationSettings',
              undefined,
              () => notificationSettings,
            ),
          );
          queryFulfilled.catch(update.undo);
        },
      },
    },
  });

export const {
  useGetNotificationSettingsQuery,
  useInboxInfiniteQuery,
  useMarkNotificationsReadMutation,
  useSaveNotificationSettingsMutation,
} = notificationsApi;
