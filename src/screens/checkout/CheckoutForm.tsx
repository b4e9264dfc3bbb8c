import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useErrorMessage} from '../../api/errorMessage';
import {
  Button,
  Column,
  Header,
  Icon,
  ListGroup,
  Notice,
  OfflineBanner,
  Row,
  Screen,
  SwitchRow,
  Text,
  useConfirm,
} from '../../components';
import {useLanguage} from '../../i18n';
import {
  selectCartItems,
  selectCartTotalCentavos,
  selectPriceChanges,
} from '../../store/cartSlice';
import {
  canResumeAttempt,
  paymentRequested,
  selectCheckout,
} from '../../store/checkoutSlice';
import {useAppDispatch, useAppSelector, useIsOnline} from '../../store/hooks';
import {useIsLargeText} from '../../theme';
import {toPurchaseItems} from '../../utils/cart';
import {formatCentavos, formatMoney} from '../../utils/money';
import {BillingFields} from './BillingFields';
import {CartSummary} from './CartSummary';
import {PaymentNotice} from './PaymentNotice';
import {PriceChangeNotice} from './PriceChangeNotice';
import {toBillingDetails, useBillingForm} from './useBillingForm';

/** The most cart lines that leave room for the invoice switch below them. */
const MAX_LEADING_LINE_COUNT = 4;

export function CheckoutForm({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const locale = useLanguage();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const items = useAppSelector(selectCartItems);
  const total = formatCentavos(useAppSelector(selectCartTotalCentavos));
  const priceChangeCount = useAppSelector(selectPriceChanges).length;
  const checkout = useAppSelector(selectCheckout);
  const {purchase, error, isBusy} = checkout;
  const {control, handleSubmit, watch} = useBillingForm();
  const {field: wantsInvoice} = useController({control, name: 'wantsInvoice'});

  const input = {
    items: toPurchaseItems(items, patientId),
    wantsInvoice: wantsInvoice.value,
    billingDetails: toBillingDetails(watch()),
    locale,
  };
  // An invoice can only be requested here, so a tall summary must not hide the switch.
  const isSummaryLast = isLargeText || items.length > MAX_LEADING_LINE_COUNT;
  const isPending = purchase?.status === 'pending';
  const canResume = isPending && canResumeAttempt(checkout, input);
  // A price change and an invalid invoice field are explained where they appear.
  const isErrorShown =
    error !== null &&
    isOnline &&
    error.errorCode !== 'price_changed' &&
    !error.field?.startsWith('billingDetails.');

  async function requestPayment() {
    const isConfirmed =
      !isPending ||
      canResume ||
      (await confirm({
        title: t('checkout.status.replaceTitle'),
        message: t('checkout.status.replaceMessage', {
          total: formatMoney(purchase.totalMXN),
        }),
        confirmLabel: t('checkout.status.replaceConfirm'),
      }));
    if (isConfirmed) {
      dispatch(paymentRequested(input));
    }
  }

  function getPayLabel() {
    if (priceChangeCount > 0) {
      return t('checkout.payment.acceptAndPay', {total});
    }
    if (canResume) {
      return t('checkout.payment.resume');
    }
    return purchase?.status === 'failed'
      ? t('checkout.payment.retry')
      : t('checkout.payment.pay', {total});
  }

  return (
    <Screen
      // A new notice remounts the screen, which scrolls back to it.
      key={[purchase?.failureReason, isErrorShown, priceChangeCount].join()}
      header={<Header title={t('checkout.payment.title')} />}
      footer={
        <Button
          icon="lock-closed"
          label={getPayLabel()}
          loading={isBusy}
          disabled={!isOnline}
          onPress={() => handleSubmit(requestPayment)()}
        />
      }>
      <OfflineBanner message={t('checkout.payment.offline')} />
      {isErrorShown && (
        <Notice
          tone="error"
          title={t('checkout.payment.notStarted')}
          message={getErrorMessage(error)}
        />
      )}
      <PaymentNotice />
      <PriceChangeNotice />
      {!isSummaryLast && <CartSummary />}
      <ListGroup>
        <SwitchRow
          icon="receipt-outline"
          title={t('checkout.billing.toggle')}
          subtitle={t('checkout.billing.toggleHint')}
          value={wantsInvoice.value}
          onChange={wantsInvoice.onChange}
        />
      </ListGroup>
      {wantsInvoice.value && <BillingFields control={control} />}
      {isSummaryLast && <CartSummary />}
      <Row align="flex-start" gap="sm">
        <Icon name="shield-checkmark-outline" size={20} />
        <Column fill>
          <Text variant="secondary">{t('checkout.payment.security')}</Text>
        </Column>
      </Row>
    </Screen>
  );
}
