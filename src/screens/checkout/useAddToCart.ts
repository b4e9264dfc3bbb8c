import {useTranslation} from 'react-i18next';

import type {Study} from '../../api/types.generated';
import {showToast} from '../../components';
import {itemAdded, selectCartItems} from '../../store/cartSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  createCartItem,
  isSameLine,
  MAX_LINE_COUNT,
  MAX_QUANTITY,
} from '../../utils/cart';

/** Returns a function that adds one unit of a study for the account holder, and says so. */
export function useAddToCart() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectCartItems);

  return (study: Study) => {
    const item = createCartItem(study);
    const existing = items.find(other => isSameLine(other, item));
    if (existing?.quantity === MAX_QUANTITY) {
      showToast(t('checkout.cart.quantityLimit', {max: MAX_QUANTITY}), 'info');
    } else if (!existing && items.length >= MAX_LINE_COUNT) {
      showToast(t('checkout.cart.full'), 'info');
    } else {
      dispatch(itemAdded(item));
      showToast(t('checkout.cart.added'));
    }
  };
}
