import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useInvoicePagesInfiniteQuery} from '../../api/invoices';
import {flattenPages} from '../../api/paging';
import type {Invoice} from '../../api/types.generated';
import {
  Card,
  Column,
  EmptyState,
  Header,
  IconTile,
  List,
  OfflineBanner,
  QueryContent,
  Row,
  Screen,
  SignedOutState,
  Skeleton,
  SkeletonCards,
  Text,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {formatMoney} from '../../utils/money';
import {useDateFormat} from '../../utils/useDateFormat';

export function InvoicesScreen() {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Screen scroll={false} header={<Header title={t('invoices.title')} />}>
      {isSignedIn ? (
        <InvoiceList />
      ) : (
        <SignedOutState
          icon="receipt-outline"
          title={t('invoices.signedOut.title')}
          message={t('invoices.signedOut.message')}
        />
      )}
    </Screen>
  );
}

function InvoiceList() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useInvoicePagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const invoices = useMemo(() => flattenPages(query.data), [query.data]);

  return (
    <QueryContent
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonCards />
        </Skeleton>
      }>
      {() =>
        invoices.length === 0 ? (
          <EmptyState
            icon="receipt-outline"
            title={t('invoices.empty.title')}
            message={t('invoices.empty.message')}
            action={{
              label: t('checkout.browseStudies'),
              onPress: () => openTab('Studies'),
            }}
          />
        ) : (
          <List
            data={invoices}
            keyExtractor={invoice => invoice.id}
            renderItem={({item}) => <InvoiceCard invoice={item} />}
            header={
              !isOnline && (
                <OfflineBanner lastUpdatedAt={query.fulfilledTimeStamp} />
              )
            }
            onRefresh={query.refetch}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            isLoadingMore={query.isFetchingNextPage}
          />
        )
      }
    </QueryContent>
  );
}

function InvoiceCard({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useDateFormat();
  return (
    <Card onPress={() => navigation.navigate('InvoiceDetail', {invoice})}>
      <Row stackOnLargeText>
        <IconTile icon="receipt-outline" />
        <Column fill>
          <Text variant="bodyStrong">
            {t('invoices.invoice', {folio: invoice.folio})}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatDate(invoice.issuedAt, 'date')}
          </Text>
        </Column>
        <Text weight="bold">{formatMoney(invoice.totalMXN)}</Text>
      </Row>
    </Card>
  );
}
