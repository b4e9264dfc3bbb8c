import {useTranslation} from 'react-i18next';

import {Card, Divider, Row, Text} from '../../components';
import {selectCartItems, selectCartTotalCentavos} from '../../store/cartSlice';
import {useAppSelector} from '../../store/hooks';
import {getLineKey} from '../../utils/cart';
import {formatCentavos} from '../../utils/money';
import {usePeople} from '../account/usePeople';
import {ItemRow} from './SummaryRow';

export function CartSummary() {
  const {t} = useTranslation();
  const items = useAppSelector(selectCartItems);
  const totalCentavos = useAppSelector(selectCartTotalCentavos);
  const {people, findPerson} = usePeople();

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('checkout.payment.summary')}
      </Text>
      {items.map(item => (
        <ItemRow
          key={getLineKey(item)}
          item={item}
          personName={findPerson(item.forPersonId ?? people[0]?.id)?.fullName}
        />
      ))}
      <Divider />
      <Row accessible justify="space-between" wrap>
        <Text variant="bodyStrong">{t('checkout.total')}</Text>
        <Text variant="heading">{formatCentavos(totalCentavos)} MXN</Text>
      </Row>
      <Text variant="caption">{t('checkout.payment.terms')}</Text>
    </Card>
  );
}
