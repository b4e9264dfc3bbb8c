import {api} from './endpoints.generated';
import {cursorPaging, type Cursor} from './paging';
import type {AppointmentPage, ListAppointmentsApiArg} from './types.generated';

/** An account holds at most 20 future appointments, so one page has all of them. */
export const UPCOMING_QUERY: ListAppointmentsApiArg = {
  period: 'upcoming',
  limit: 100,
};

// These apply after a refusal too, which reloads the slots after a 409.
const changedTags = ['Appointments', 'Availability', 'Purchases'] as const;

export const appointmentsApi = api
  .enhanceEndpoints({
    endpoints: {
      getAvailability: {providesTags: ['Availability']},
      listAppointments: {providesTags: ['Appointments']},
      getAppointment: {providesTags: ['Appointments']},
      createAppointment: {invalidatesTags: changedTags},
      rescheduleAppointment: {invalidatesTags: changedTags},
      cancelAppointment: {invalidatesTags: changedTags},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      pastAppointmentPages: build.infiniteQuery<AppointmentPage, void, Cursor>({
        infiniteQueryOptions: cursorPaging,
        query: ({pageParam}) => ({
          url: '/appointments',
          params: {period: 'past', cursor: pageParam},
        }),
        providesTags: ['Appointments'],
      }),
    }),
  });

export const {
  useCancelAppointmentMutation,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useGetAvailabilityQuery,
  useListAppointmentsQuery,
  useListBookingBranchesQuery,
  usePastAppointmentPagesInfiniteQuery,
  useRescheduleAppointmentMutation,
} = appointmentsApi;
