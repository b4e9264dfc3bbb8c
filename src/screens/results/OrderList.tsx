import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {usePrefetch} from '../../api/orders';
import type {OrderSummary} from '../../api/types.generated';
import {
  Button,
  List,
  Notice,
  OfflineBanner,
  SectionTitle,
  type Paging,
} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {OrderCard} from './OrderCard';
import {insertYearHeadings, type OrderListItem} from './orderListItems';
import {ORDER_MAX_AGE_SECONDS} from './useOrder';

interface OrderListProps {
  orders: OrderSummary[];
  fetchedAt: number | undefined;
  paging: Paging;
  /** True when a refresh failed and `orders` is the earlier data. */
  isRefreshError: boolean;
  onRefresh: () => unknown;
}

const getItemKey = (item: OrderListItem) =>
  typeof item === 'string' ? `year:${item}` : item.id;
const getItemType = (item: OrderListItem) => typeof item;

export function OrderList({
  orders,
  fetchedAt,
  paging,
  isRefreshError,
  onRefresh,
}: OrderListProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const prefetchOrder = usePrefetch('getOrder', {
    ifOlderThan: ORDER_MAX_AGE_SECONDS,
  });
  const items = useMemo(() => insertYearHeadings(orders, Date.now()), [orders]);

  // Loading an order is logged as an opening, so a touch that becomes a scroll must not prefetch.
  const openOrder = useCallback(
    (orderId: string) => {
      prefetchOrder({orderId});
      navigation.navigate('OrderDetail', {orderId});
    },
    [navigation, prefetchOrder],
  );
  const renderItem = useCallback(
    ({item}: {item: OrderListItem}) =>
      typeof item === 'string' ? (
        <SectionTitle title={item} />
      ) : (
        <OrderCard order={item} onPress={openOrder} />
      ),
    [openOrder],
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      paging={paging}
      onRefresh={onRefresh}
      header={
        isOnline ? (
          isRefreshError && (
            <Notice
              tone="warning"
              title={t('results.refreshFailed')}
              action={{label: t('common.retry'), onPress: onRefresh}}
            />
          )
        ) : (
          <OfflineBanner lastUpdatedAt={fetchedAt} />
        )
      }
      footer={
        <Button
          variant="text"
          icon="add"
          label={t('results.addWithFolio')}
          onPress={() => navigation.navigate('LinkOrder')}
        />
      }
    />
  );
}
