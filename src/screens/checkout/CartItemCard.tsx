import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card, Column, IconButton, Row, Text} from '../../components';
import {useLanguage} from '../../i18n';
import {personChanged, quantityChanged} from '../../store/cartSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {getTotalCentavos, MAX_QUANTITY, type CartItem} from '../../utils/cart';
import {formatCentavos} from '../../utils/money';
import {getStudyName} from '../../utils/studyName';
import {PersonPicker} from '../account/PersonPicker';
import {AddForRelativeButton} from './AddForRelativeButton';

export function CartItemCard({item}: {item: CartItem}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const patientId = useAppSelector(selectPatient)?.id;
  const name = getStudyName(item, useLanguage());
  const {quantity} = item;
  const isLastUnit = quantity === 1;

  function changePerson(personId: string) {
    const forPersonId = personId === patientId ? null : personId;
    dispatch(personChanged({line: item, forPersonId}));
  }

  function changeQuantity(difference: number) {
    dispatch(quantityChanged({...item, quantity: quantity + difference}));
  }

  return (
    <Card>
      <Row align="flex-start" stackOnLargeText>
        <Column fill>
          <Text variant="bodyStrong">{name}</Text>
        </Column>
        <Text weight="bold">{formatCentavos(getTotalCentavos([item]))}</Text>
      </Row>
      <Row justify="space-between" wrap>
        <PersonPicker value={item.forPersonId} onChange={changePerson} />
        <Row gap="xs">
          <IconButton
            filled
            icon={isLastUnit ? 'trash-outline' : 'remove'}
            label={t(`checkout.cart.${isLastUnit ? 'remove' : 'decrease'}`, {
              name,
            })}
            onPress={() => changeQuantity(-1)}
          />
          <Text
            aria-label={t('checkout.cart.quantity', {quantity})}
            aria-live="polite"
            variant="bodyStrong"
            align="center"
            style={styles.quantity}>
            {quantity}
          </Text>
          <IconButton
            filled
            icon="add"
            label={t('checkout.cart.increase', {name})}
            disabled={quantity >= MAX_QUANTITY}
            onPress={() => changeQuantity(1)}
          />
        </Row>
      </Row>
      <AddForRelativeButton item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({quantity: {minWidth: 28}});
