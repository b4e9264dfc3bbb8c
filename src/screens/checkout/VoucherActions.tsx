import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Purchase} from '../../api/types.generated';
import {Button, Text} from '../../components';
import {selectCheckout} from '../../store/checkoutSlice';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {spacing} from '../../theme';
import {countUnits, type PurchaseState} from '../../utils/purchases';
import {BuyAgainButton} from './BuyAgainButton';

interface VoucherActionsProps {
  purchase: Purchase;
  state: PurchaseState;
  isApproval: boolean;
}

export function VoucherActions({
  purchase,
  state,
  isApproval,
}: VoucherActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const checkoutPurchaseId = useAppSelector(selectCheckout).purchase?.id;
  const canBook = state === 'paid' && countUnits(purchase).bookable > 0;
  const canResume = state === 'pending' && purchase.id === checkoutPurchaseId;
  // Right after a payment, or around a doubtful one, buying again invites a double charge.
  const canBuyAgain =
    !isApproval && state !== 'pending' && state !== 'refund_due';
  const lastVariant = canBook || canResume ? 'onHeaderText' : 'onHeader';

  return (
    <View style={styles.actions}>
      {isApproval && purchase.wantsInvoice && (
        <Hint text={t('checkout.voucher.invoiceRequested')} />
      )}
      {canBook && !isOnline && <Hint text={t('checkout.voucher.offline')} />}
      {canBook && (
        <Button
          variant="onHeader"
          label={t('appointments.book')}
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('BookAppointment', {purchaseId: purchase.id})
          }
        />
      )}
      {canResume && (
        <Button
          variant="onHeader"
          label={t('checkout.payment.resume')}
          onPress={() =>
            navigation.navigate('Checkout', undefined, {pop: true})
          }
        />
      )}
      {canBuyAgain ? (
        <BuyAgainButton variant={lastVariant} items={purchase.items} />
      ) : (
        <Button
          variant={lastVariant}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      )}
    </View>
  );
}

function Hint({text}: {text: string}) {
  return (
    <Text
      variant="secondary"
      color="onHeader"
      align="center"
      style={styles.hint}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.xs, paddingHorizontal: spacing.sm},
  hint: {marginBottom: spacing.xs},
});
