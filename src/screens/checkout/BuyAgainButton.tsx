import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useCatalogRefresh} from '../../api/catalog';
import type {PurchaseItem} from '../../api/types.generated';
import {Button, showToast, type ButtonProps} from '../../components';
import {itemsRestored} from '../../store/cartSlice';
import {selectStudies} from '../../store/catalogSelectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {createCartItem} from '../../utils/cart';
import {usePeople} from '../account/usePeople';

type BuyAgainButtonProps = Pick<ButtonProps, 'variant'> &
  ({items: PurchaseItem[]} | {studyIds: string[]; forPersonId?: string});

/** Puts a past purchase's `items`, or an order's studies, in the cart at today's prices. */
export function BuyAgainButton({
  variant = 'secondary',
  ...source
}: BuyAgainButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const studies = useAppSelector(selectStudies);
  const {findPerson, isComplete} = usePeople();
  useCatalogRefresh('studies');

  const lines =
    'items' in source
      ? source.items
      : source.studyIds.map(studyId => ({
          studyId,
          forPersonId: source.forPersonId,
          quantity: 1,
        }));

  /** Returns null for the account holder, who also takes a deleted dependent's studies. */
  function getDependentId(personId: string | undefined) {
    const person = findPerson(personId);
    // A person is known to be deleted only once the dependents have loaded.
    const isDeleted = isComplete && !person;
    return !personId || person?.isSelf || isDeleted ? null : personId;
  }

  function buyAgain() {
    const items = lines.flatMap(({studyId, forPersonId, quantity}) => {
      const study = studies?.find(({id}) => id === studyId);
      return study
        ? createCartItem(study, getDependentId(forPersonId), quantity)
        : [];
    });
    if (items.length === 0) {
      showToast(t('checkout.buyAgain.unavailable'), 'info');
      return;
    }
    if (items.length < lines.length) {
      showToast(t('checkout.buyAgain.partlyUnavailable'), 'info');
    }
    dispatch(itemsRestored(items));
    navigation.navigate('Cart', undefined, {pop: true});
  }

  return (
    <Button
      variant={variant}
      icon="cart-outline"
      label={t('checkout.buyAgain.label')}
      disabled={!studies}
      onPress={buyAgain}
    />
  );
}
