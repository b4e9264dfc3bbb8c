import {useTranslation} from 'react-i18next';

import type {PurchaseItem} from '../../api/types.generated';
import {selectStudies} from '../../store/catalogSelectors';
import {useAppSelector} from '../../store/hooks';
import type {PurchaseState} from '../../utils/purchases';
import {joinDetails} from '../../utils/text';
import {ItemRow} from './SummaryRow';

interface VoucherItemRowProps {
  item: PurchaseItem;
  state: PurchaseState;
}

/** A voucher's line, with the units that are left and what the visit requires. */
export function VoucherItemRow({item, state}: VoucherItemRowProps) {
  const {t} = useTranslation();
  const study = useAppSelector(selectStudies)?.find(
    ({id}) => id === item.studyId,
  );
  const {quantity, remainingUnitCount, bookableUnitCount} = item;

  function describeItem() {
    if (state !== 'paid' && state !== 'expired') {
      return undefined;
    }
    if (remainingUnitCount === 0) {
      return t('checkout.voucher.itemUsed');
    }
    const {fastingHours, requiresAppointment} =
      (state === 'paid' && study) || {};
    return joinDetails(
      remainingUnitCount < quantity &&
        t('checkout.remaining', {count: remainingUnitCount, total: quantity}),
      fastingHours ? t('studies.fastingBadge', {count: fastingHours}) : null,
      requiresAppointment &&
        bookableUnitCount > 0 &&
        t('studies.requiresAppointment'),
    );
  }

  return (
    <ItemRow item={item} personName={item.personName} detail={describeItem()} />
  );
}
