import {useMemo} from 'react';

import {useListBookingBranchesQuery} from '../../../api/appointments';
import {useOrderPagesInfiniteQuery} from '../../../api/orders';
import {useAppSelector} from '../../../store/hooks';
import {selectHasProfile} from '../../../store/sessionSlice';
import {useBranches} from '../../branches/useBranches';

/**
 * Returns the branches that provide every study, as one query: the branch of
 * the account's newest order, then the rest in the order of `useBranches`.
 */
export function useProvidingBranches(studyIds: string[]) {
  const {branches, location, ...catalog} = useBranches();
  const providers = useListBookingBranchesQuery({studyIds});
  const orders = useOrderPagesInfiniteQuery(
    {},
    {skip: !useAppSelector(selectHasProfile)},
  );
  const lastVisitedId = orders.data?.pages[0].items.at(0)?.branchId;
  // Waiting for the orders keeps a row from moving under a finger.
  const providerIds = orders.isLoading ? undefined : providers.currentData;
  const data = useMemo(
    () =>
      providerIds &&
      branches
        ?.filter(({id}) => providerIds.includes(id))
        .sort(
          (a, b) =>
            Number(b.id === lastVisitedId) - Number(a.id === lastVisitedId),
        ),
    [branches, providerIds, lastVisitedId],
  );
  return {
    data,
    location,
    lastVisitedId,
    error: providers.error ?? catalog.error,
    isFetching: providers.isFetching || catalog.isFetching,
    refetch: () => Promise.all([providers.refetch(), catalog.refetch()]),
  };
}
