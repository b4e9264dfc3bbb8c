import {useMemo} from 'react';

import type {Branch} from '../../api/types.generated';
import {createSearchIndex, searchItems} from '../../utils/search';

const CITY_ALIASES: Record<string, string> = {
  'Ciudad de México': 'CDMX DF Mexico City',
};

/** Returns the `branches` whose name, city or address matches `searchText`, in their given order. */
export function useBranchSearch<Item extends Branch>(
  branches: Item[] | undefined,
  searchText: string,
): Item[] {
  return useMemo(() => {
    const index = createSearchIndex(branches ?? [], ({name, city, address}) => [
      [name, city, CITY_ALIASES[city], address].join(' '),
    ]);
    return searchItems(index, searchText);
  }, [branches, searchText]);
}
