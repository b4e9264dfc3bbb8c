import {CommonActions, useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  Header,
  OfflineBanner,
  Screen,
  SignedOutState,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {selectCartItems} from '../../store/cartSlice';
import {
  outcomeDismissed,
  paymentRequested,
  selectCheckout,
} from '../../store/checkoutSlice';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import {selectPatient} from '../../store/sessionSlice';
import {hasSameLines, toCartLines} from '../../utils/cart';
import {CheckoutForm} from './CheckoutForm';
import {EmptyCart} from './EmptyCart';
import {PriceChangeNotice} from './PriceChangeNotice';
import {usePaymentPolling} from './usePaymentPolling';

export function CheckoutScreen({navigation}: ScreenProps<'Checkout'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const patient = useAppSelector(selectPatient);
  const items = useAppSelector(selectCartItems);
  const {attempt, purchase, pageResult, isBusy} =
    useAppSelector(selectCheckout);
  const paidPurchaseId = purchase?.paidAt && purchase.id;

  // While the card page is open, the saga is the one that asks.
  usePaymentPolling(isBusy ? null : purchase);

  useEffect(() => {
    if (paidPurchaseId && !isBusy && isFocused) {
      const params = {purchaseId: paidPurchaseId, isNew: true};
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [state.routes[0], {name: 'Voucher', params}],
        }),
      );
    }
  }, [isBusy, isFocused, navigation, paidPurchaseId]);

  useEffect(
    () => () => {
      dispatch(outcomeDismissed());
    },
    [dispatch],
  );

  const header = <Header title={t('checkout.payment.title')} />;
  if (!patient) {
    return (
      <Screen header={header}>
        <SignedOutState
          icon="card-outline"
          title={t('checkout.payment.signedOutTitle')}
          message={t('checkout.payment.signedOutMessage')}
        />
      </Screen>
    );
  }
  if (paidPurchaseId) {
    return <Screen background="header" />;
  }
  if (
    attempt &&
    purchase?.status === 'pending' &&
    pageResult === 'returned' &&
    !isBusy &&
    hasSameLines(items, toCartLines(attempt.input.items, patient.id))
  ) {
    return (
      <Screen header={header}>
        <OfflineBanner message={t('checkout.status.offline')} />
        <EmptyState
          icon="card-outline"
          badgeIcon="time"
          title={t('checkout.status.processingTitle')}
          message={t('checkout.status.processingMessage')}
          action={{
            label: t('checkout.status.keepBrowsing'),
            onPress: () => openTab('Studies'),
          }}
          secondaryAction={{
            label: t('checkout.status.reopenPage'),
            disabled: !isOnline,
            onPress: () => dispatch(paymentRequested(attempt.input)),
          }}
        />
      </Screen>
    );
  }
  if (items.length === 0) {
    return (
      <Screen header={header}>
        <PriceChangeNotice />
        <EmptyCart />
      </Screen>
    );
  }
  return <CheckoutForm patientId={patient.id} />;
}
