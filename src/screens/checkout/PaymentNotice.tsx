import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../components';
import {outcomeDismissed, selectCheckout} from '../../store/checkoutSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useDateFormat} from '../../utils/useDateFormat';

/** Says where the latest payment stands, which matters most after a restart. */
export function PaymentNotice() {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {purchase, pageResult, isBusy} = useAppSelector(selectCheckout);

  if (!purchase || isBusy) {
    return null;
  }
  if (purchase.failureReason) {
    return (
      <Notice
        tone="error"
        title={t(`checkout.failure.${purchase.failureReason}.title`)}
        message={t(`checkout.failure.${purchase.failureReason}.message`)}
      />
    );
  }
  if (purchase.paymentDeadline) {
    const stage = pageResult === 'returned' ? 'processing' : 'unfinished';
    const time = formatDate(purchase.paymentDeadline, 'time');
    return (
      <Notice
        icon="time-outline"
        title={t(`checkout.status.${stage}Title`)}
        message={t(`checkout.status.${stage}Message`, {
          time,
          count: parseInt(time, 10),
        })}
      />
    );
  }
  const openVoucher = () => {
    dispatch(outcomeDismissed());
    navigation.navigate('Voucher', {purchaseId: purchase.id, isNew: true});
  };
  return (
    <Notice
      tone="success"
      title={t('checkout.status.paidTitle')}
      action={{label: t('checkout.status.viewVoucher'), onPress: openVoucher}}
    />
  );
}
