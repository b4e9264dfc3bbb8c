import type {ReactNode} from 'react';

import {useIsOnline} from '../store/hooks';
import {ErrorState} from './ErrorState';

/** The part of an RTK Query result that decides what a screen shows. */
export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * Shows the data whenever there is some, even if a refetch failed, so the
 * content places its own `OfflineBanner`. Without data, it shows the skeleton,
 * the error or the offline state.
 */
export function QueryContent<Data>({
  query: {data, error, isFetching, refetch},
  skeleton,
  children,
}: QueryContentProps<Data>) {
  const isOnline = useIsOnline();
  if (data !== undefined) {
    return children(data);
  }
  if (!isOnline || (error && !isFetching)) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return skeleton;
}
