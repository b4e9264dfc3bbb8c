import {api} from './endpoints.generated';

const accountApi = api.enhanceEndpoints({
  endpoints: {
    saveLocale: {
      async onQueryStarted(_, {dispatch, queryFulfilled}) {
        const [outcome] = await Promise.allSettled([queryFulfilled]);
        if (outcome.status === 'fulfilled') {
          // The session's patient follows getPatient, which may have no subscriber.
          dispatch(
            api.endpoints.getPatient.initiate(undefined, {
              forceRefetch: true,
              subscribe: false,
            }),
          );
        }
      },
    },
    // The counts guide an irreversible choice, so they never come from the cache.
    getDeletionSummary: {keepUnusedDataFor: 0},
    listDependents: {providesTags: ['Dependents'], keepUnusedDataFor: 3600},
    createDependent: {invalidatesTags: ['Dependents']},
    updateDependent: {invalidatesTags: ['Dependents', 'Appointments']},
    // The dependent's unused purchase units move to the account holder.
    deleteDependent: {invalidatesTags: ['Dependents', 'Purchases']},
  },
});

export const {
  useCreateDependentMutation,
  useDeleteAccountMutation,
  useDeleteDependentMutation,
  useGetDeletionSummaryQuery,
  useListDependentsQuery,
  useSaveLocaleMutation,
  useSaveProfileMutation,
  useSignOutAllDevicesMutation,
  useUpdateDependentMutation,
} = accountApi;
