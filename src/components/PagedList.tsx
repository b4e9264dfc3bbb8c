import {useMemo, type ReactElement, type ReactNode} from 'react';

import {flattenPages} from '../api/paging';
import {useIsOnline} from '../store/hooks';
import {List} from './List';
import type {Paging} from './NextPageStatus';
import {OfflineBanner} from './OfflineBanner';
import {QueryContent, type QueryState} from './QueryContent';
import {ScreenContent} from './ScreenContent';
import {Skeleton, SkeletonCards} from './Skeleton';

interface PagedListProps<Item> {
  query: QueryState<{pages: {items: Item[]}[]}> &
    Paging & {fulfilledTimeStamp?: number};
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** Rendered between the offline banner and the first item. */
  header?: ReactNode;
}

/** The items of an infinite query, or its loading, error, offline or empty state. */
export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>) {
  const isOnline = useIsOnline();
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  const offlineBanner = (
    <OfflineBanner lastUpdatedAt={query.fulfilledTimeStamp} />
  );

  return (
    <QueryContent
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonCards count={6} />
        </Skeleton>
      }>
      {() =>
        items.length === 0 ? (
          <ScreenContent>
            {offlineBanner}
            {emptyState}
          </ScreenContent>
        ) : (
          <List
            data={items}
            keyExtractor={item => item.id}
            renderItem={({item}) => renderItem(item)}
            header={
              (header || !isOnline) && (
                <>
                  {offlineBanner}
                  {header}
                </>
              )
            }
            onRefresh={query.refetch}
            paging={query}
          />
        )
      }
    </QueryContent>
  );
}
