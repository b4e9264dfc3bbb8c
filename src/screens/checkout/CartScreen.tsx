import {useTranslation} from 'react-i18next';

import {useCatalogRefresh} from '../../api/catalog';
import {
  Button,
  Column,
  Header,
  OfflineBanner,
  Row,
  Screen,
  Text,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {selectCartItems, selectCartTotalCentavos} from '../../store/cartSlice';
import {outcomeDismissed} from '../../store/checkoutSlice';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import {useIsLargeText} from '../../theme';
import {getLineKey} from '../../utils/cart';
import {formatCentavos} from '../../utils/money';
import {useRequireSignIn} from '../auth/useRequireSignIn';
import {CartItemCard} from './CartItemCard';
import {EmptyCart} from './EmptyCart';
import {PaymentNotice} from './PaymentNotice';
import {PriceChangeNotice} from './PriceChangeNotice';

export function CartScreen({navigation}: ScreenProps<'Cart'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectCartItems);
  const totalCentavos = useAppSelector(selectCartTotalCentavos);
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const requireSignIn = useRequireSignIn();
  useCatalogRefresh('studies');
  const isEmpty = items.length === 0;

  function openCheckout() {
    dispatch(outcomeDismissed());
    navigation.navigate('Checkout');
  }

  const footer = (
    <>
      <Row justify="space-between" wrap>
        <Column>
          <Text variant="bodyStrong">{t('checkout.total')}</Text>
          {!isLargeText && (
            <Text variant="caption">{t('checkout.validity')}</Text>
          )}
        </Column>
        <Text variant="figure" testID="cart-total">
          {formatCentavos(totalCentavos)}
        </Text>
      </Row>
      <Button
        icon="lock-closed"
        label={t('checkout.cart.pay')}
        disabled={!isOnline}
        onPress={() => requireSignIn(openCheckout)}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('checkout.cart.title')} />}
      footer={!isEmpty && footer}>
      {!isEmpty && <OfflineBanner message={t('checkout.payment.offline')} />}
      <PaymentNotice />
      <PriceChangeNotice />
      {items.map(item => (
        <CartItemCard key={getLineKey(item)} item={item} />
      ))}
      {isEmpty ? (
        <EmptyCart />
      ) : (
        <Button
          variant="text"
          icon="add"
          label={t('checkout.cart.addAnother')}
          onPress={() => openTab('Studies')}
        />
      )}
    </Screen>
  );
}
