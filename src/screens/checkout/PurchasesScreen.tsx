import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {flattenPages} from '../../api/paging';
import {usePurchasePagesInfiniteQuery} from '../../api/purchases';
import {
  EmptyState,
  Header,
  List,
  OfflineBanner,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonCards,
  useBrowseStudiesAction,
} from '../../components';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {PurchaseCard} from './PurchaseCard';
import {PurchasesSignedOut} from './PurchasesSignedOut';
import {usePaidPurchases} from './usePaidPurchases';

export function PurchasesScreen() {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen
      scroll={false}
      header={<Header title={t('checkout.purchases.title')} />}>
      {isSignedIn ? <PurchaseList /> : <PurchasesSignedOut />}
    </Screen>
  );
}

function PurchaseList() {
  const {t} = useTranslation();
  const browseStudiesAction = useBrowseStudiesAction();
  const isOnline = useIsOnline();
  const query = usePurchasePagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const storedVouchers = usePaidPurchases();
  const data = useMemo(() => {
    if (query.data) {
      return flattenPages(query.data);
    }
    return storedVouchers.length > 0 ? storedVouchers : undefined;
  }, [query.data, storedVouchers]);

  return (
    <QueryContent
      query={{...query, data}}
      skeleton={
        <Skeleton>
          <SkeletonCards leading="none" hasBadge />
        </Skeleton>
      }>
      {purchases =>
        purchases.length === 0 ? (
          <EmptyState
            icon="bag-check-outline"
            title={t('checkout.purchases.emptyTitle')}
            message={t('checkout.purchases.emptyMessage')}
            action={browseStudiesAction}
          />
        ) : (
          <List
            data={purchases}
            keyExtractor={purchase => purchase.id}
            renderItem={({item}) => <PurchaseCard purchase={item} />}
            header={
              !isOnline && (
                <OfflineBanner message={t('checkout.purchases.offline')} />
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
