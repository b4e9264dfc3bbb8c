import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Column, Text} from '../../components';
import {formatFolio} from '../../utils/text';

export function VoucherFolio({folio}: {folio: string}) {
  const {t} = useTranslation();
  return (
    <Column>
      <Text variant="caption" align="center">
        {t('checkout.voucher.folio')}
      </Text>
      <Text
        selectable
        variant="figure"
        maxFontSizeMultiplier={1.2}
        align="center"
        style={styles.folio}>
        {formatFolio(folio)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({folio: {letterSpacing: 1.5}});
