import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Purchase} from '../../api/types.generated';
import {
  Button,
  Header,
  Icon,
  Screen,
  Text,
  useAnnouncement,
} from '../../components';
import {spacing, useIsLargeText} from '../../theme';
import {getPurchaseState} from '../../utils/purchases';
import {useRequestPushPermission} from '../notifications/useRequestPushPermission';
import {VoucherActions} from './VoucherActions';
import {VoucherTicket} from './VoucherTicket';

interface VoucherProps {
  purchase: Purchase;
  /** Replaces the header with the payment's approval. */
  isNew: boolean;
  onRefresh: () => unknown;
}

export function Voucher({purchase, isNew, onRefresh}: VoucherProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const requestPushPermission = useRequestPushPermission();
  const state = getPurchaseState(purchase, Date.now());
  const isApproval = isNew && state === 'paid';
  const {failureReason = 'timed_out', paidAt, wantsInvoice} = purchase;

  useAnnouncement(isApproval ? t('checkout.voucher.approved') : undefined);
  useEffect(() => {
    if (isApproval) {
      requestPushPermission();
    }
  }, [isApproval, requestPushPermission]);

  // Pinned with large text, the actions would cover the folio.
  const actions = (
    <VoucherActions purchase={purchase} state={state} isApproval={isApproval} />
  );

  return (
    <Screen
      background="header"
      header={
        isApproval ? (
          <View style={{height: top}} />
        ) : (
          <Header title={t('checkout.voucher.title')} />
        )
      }
      footer={!isLargeText && actions}
      onRefresh={onRefresh}>
      <View style={styles.heading}>
        {isApproval && (
          <>
            <Icon name="checkmark-circle" size={48} color="onHeader" />
            <Text
              role="heading"
              variant="title"
              color="onHeader"
              align="center">
              {t('checkout.voucher.approved')}
            </Text>
          </>
        )}
        {state === 'failed' && (
          <Text variant="heading" color="onHeader" align="center">
            {t(`checkout.failure.${failureReason}.title`)}
          </Text>
        )}
        <Text color="onHeader" align="center">
          {state === 'failed'
            ? t(`checkout.failure.${failureReason}.message`)
            : t(`checkout.voucher.messages.${state}`)}
        </Text>
      </View>
      <VoucherTicket purchase={purchase} state={state} />
      {!isApproval && wantsInvoice && paidAt && (
        <Button
          variant="onHeaderText"
          size="small"
          icon="receipt-outline"
          label={t('checkout.voucher.viewInvoices')}
          onPress={() => navigation.navigate('Invoices')}
        />
      )}
      {isLargeText && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
