import {api} from './endpoints.generated';

export const {useGetAnalyteHistoryQuery} = api.enhanceEndpoints({
  endpoints: {getAnalyteHistory: {providesTags: ['Orders']}},
});
