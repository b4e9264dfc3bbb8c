import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useInvoicePagesInfiniteQuery} from '../../api/invoices';
import type {Invoice} from '../../api/types.generated';
import {
  Card,
  Column,
  EmptyState,
  Header,
  IconTile,
  PagedList,
  Row,
  Screen,
  SignedOutState,
  Text,
  useBrowseStudiesAction,
} from '../../components';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {useIsLargeText} from '../../theme';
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
  const browseStudiesAction = useBrowseStudiesAction();
  const query = useInvoicePagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <PagedList
      query={query}
      renderItem={invoice => <InvoiceCard invoice={invoice} />}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={t('invoices.empty.title')}
          message={t('invoices.empty.message')}
          action={browseStudiesAction}
        />
      }
    />
  );
}

function InvoiceCard({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useDateFormat();
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={() => navigation.navigate('InvoiceDetail', {invoice})}>
      <Row stackOnLargeText>
        {!isLargeText && <IconTile icon="receipt-outline" />}
        <Column fill>
          <Text variant="bodyStrong">
            {t('invoices.invoice', {folio: invoice.folio})}
          </Text>
          <Text variant="secondary">
            {formatDate(invoice.issuedAt, 'date')}
          </Text>
        </Column>
        <Text weight="bold">{formatMoney(invoice.totalMXN)}</Text>
      </Row>
    </Card>
  );
}
