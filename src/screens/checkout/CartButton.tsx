import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {HeaderAction} from '../../components';
import {selectCartUnitCount} from '../../store/cartSlice';
import {useAppSelector} from '../../store/hooks';

/** The cart icon of a header, with the number of studies in it. */
export function CartButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectCartUnitCount);
  return (
    <HeaderAction
      icon="cart-outline"
      label={
        count > 0
          ? t('checkout.cart.button', {count})
          : t('checkout.cart.title')
      }
      count={count}
      onPress={() => navigation.navigate('Cart', undefined, {pop: true})}
    />
  );
}
