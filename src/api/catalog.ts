import {
  selectBranches,
  selectGuide,
  selectStudies,
} from '../store/catalogSelectors';
import {
  catalogRefreshed,
  type CatalogResource,
  type CatalogState,
} from '../store/catalogSlice';
import {isBranchList, isGuide, isStudyList} from '../store/catalogValidation';
import {useAppSelector} from '../store/hooks';
import {baseApi} from './baseApi';

const MAX_AGE_SECONDS = 60;
const HTTP_NOT_MODIFIED = 304;

const resources = {
  studies: {url: '/studies', selectBody: selectStudies, isValid: isStudyList},
  branches: {
    url: '/branches',
    selectBody: selectBranches,
    isValid: isBranchList,
  },
  guide: {url: '/guide', selectBody: selectGuide, isValid: isGuide},
};

export const catalogApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Revalidates a resource. Its body lives in the persisted catalog slice, not in this cache. */
    refreshCatalog: build.query<null, CatalogResource>({
      async queryFn(resource, {dispatch, getState}, _options, sendRequest) {
        const {url, selectBody, isValid} = resources[resource];
        const state = getState() as {catalog: CatalogState};
        const etag = selectBody(state) && state.catalog[resource]?.etag;
        const {data, error, meta} = await sendRequest({
          url,
          headers: {'If-None-Match': etag},
        });
        if (error) {
          return {error};
        }
        const isUnchanged = meta?.status === HTTP_NOT_MODIFIED;
        if (!isUnchanged && !isValid(data)) {
          // A captive portal's page must not replace a good copy.
          return {error: {errorCode: 'service_unavailable'}};
        }
        const response = isUnchanged
          ? undefined
          : {body: data, etag: meta?.etag};
        dispatch(catalogRefreshed({resource, response, updatedAt: Date.now()}));
        return {data: null};
      },
    }),
  }),
});

/** Keeps `resource` fresh while the caller is mounted. */
export function useCatalogRefresh(resource: CatalogResource) {
  const {error, isFetching, refetch} = catalogApi.useRefreshCatalogQuery(
    resource,
    {refetchOnMountOrArgChange: MAX_AGE_SECONDS},
  );
  const updatedAt = useAppSelector(state => state.catalog.updatedAt[resource]);
  return {error, isFetching, refetch, updatedAt};
}
