import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useListInvoicesQuery} from '../../api/invoices';
import {IconTile, ListGroup, ListRow} from '../../components';
import {formatMoney} from '../../utils/money';

/** Links to an order's invoices. It renders nothing when there are none. */
export function OrderInvoiceLinks({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentData} = useListInvoicesQuery({orderId});

  if (!currentData?.items.length) {
    return null;
  }
  return (
    <ListGroup>
      {currentData.items.map(invoice => (
        <ListRow
          key={invoice.id}
          leading={<IconTile icon="receipt-outline" />}
          title={t('invoices.invoice', {folio: invoice.folio})}
          subtitle={`${formatMoney(invoice.totalMXN)} MXN`}
          onPress={() => navigation.navigate('InvoiceDetail', {invoice})}
        />
      ))}
    </ListGroup>
  );
}
