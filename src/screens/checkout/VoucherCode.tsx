import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {radii, spacing, useTheme} from '../../theme';
import {VoucherFolio} from './VoucherFolio';

const CODE_SIZE = 168;

/** A purchase's QR code and folio. The code stays black on white, which every scanner reads. */
export function VoucherCode({folio}: {folio: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('checkout.voucher.code')}
        style={[styles.quietZone, {backgroundColor: colors.white}]}>
        <QRCode
          value={folio}
          size={CODE_SIZE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <VoucherFolio folio={folio} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
  quietZone: {
    marginVertical: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.control,
  },
});
