import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Column, Row, Text} from '../../components';
import {createStyles, radii, spacing, useIsLargeText} from '../../theme';

const LINE_WIDTHS = ['60%', '100%', '100%'] as const;

/** Shows where the receipt prints the folio and the access code. */
export function ReceiptHint({message}: {message: string}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Row gap="lg">
        {!isLargeText && <ReceiptIllustration />}
        <Column fill>
          <Text variant="bodyStrong">{t('results.folio.receiptTitle')}</Text>
          <Text variant="secondary">{message}</Text>
        </Column>
      </Row>
    </Card>
  );
}

function ReceiptIllustration() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.receipt}>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, {width}]} />
      ))}
      {[t('results.folio.label'), t('results.folio.codeShortLabel')].map(
        label => (
          <View key={label} style={styles.highlight}>
            <Text
              weight="semibold"
              color="onPrimary"
              allowFontScaling={false}
              style={styles.label}>
              {label}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  receipt: {
    width: 92,
    gap: 5,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.slot,
    backgroundColor: colors.background,
  },
  line: {height: 5, borderRadius: radii.full, backgroundColor: colors.border},
  highlight: {
    paddingHorizontal: spacing.xs,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
  label: {fontSize: 10, lineHeight: 15},
}));
