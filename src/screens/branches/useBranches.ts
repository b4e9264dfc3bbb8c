import {useMemo} from 'react';
import {useCatalogRefresh} from '../../api/catalog';
import {selectBranches} from '../../store/catalogSelectors';
import {useAppSelector} from '../../store/hooks';
import {sortBranches} from './distance';
import {useDeviceLocation} from './useDeviceLocation';

/**
 * Returns the cached branches, nearest first when the location is allowed and by name otherwise.
 * `branches` is undefined until the first load.
 */
export function useBranches() {
  const cachedBranches = useAppSelector(selectBranches);
  const location = useDeviceLocation();
  const branches = useMemo(
    () => cachedBranches && sortBranches(cachedBranches, location.position),
    [cachedBranches, location.position],
  );
  return {branches, location, ...useCatalogRefresh('branches')};
}
