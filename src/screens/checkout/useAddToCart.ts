import {useTranslation} from 'react-i18next';

import type {Study} from '../../api/types.generated';
import {showToast} from '../../components';
import {itemAdded, selectCartItems} from '../../store/cartSlice';
import {selectStudies} from '../../store/catalogSelectors';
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
  const studies = useAppSelector(selectStudies);

  return (study: Study) => {
    // `study` may be localized, and the cart keeps the name in both languages.
    const item = createCartItem(
      studies?.find(({id}) => id === study.id) ?? study,
    );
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
