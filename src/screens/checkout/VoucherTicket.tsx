import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import type {Purchase} from '../../api/types.generated';
import {Divider} from '../../components';
import {createStyles, radii, spacing, useTheme} from '../../theme';
import {getLineKey} from '../../utils/cart';
import {formatMoney} from '../../utils/money';
import type {PurchaseState} from '../../utils/purchases';
import {useDateFormat} from '../../utils/useDateFormat';
import {PurchaseBadge} from './PurchaseBadge';
import {SummaryRow} from './SummaryRow';
import {VoucherCode} from './VoucherCode';
import {VoucherFolio} from './VoucherFolio';
import {VoucherItemRow} from './VoucherItemRow';

const NOTCH_SIZE = 24;

interface VoucherTicketProps {
  purchase: Purchase;
  state: PurchaseState;
}

/** A purchase drawn as a ticket. It has a QR code only while a branch would accept it. */
export function VoucherTicket({purchase, state}: VoucherTicketProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate} = useDateFormat();
  const {folio, items, expiresAt} = purchase;
  const hasUnitsLeft = state === 'paid' || state === 'expired';

  return (
    <View style={styles.ticket}>
      {state === 'paid' ? (
        <VoucherCode folio={folio} />
      ) : (
        <View style={styles.stub}>
          <VoucherFolio folio={folio} />
          <PurchaseBadge state={state} />
        </View>
      )}
      <Perforation />
      <View style={styles.rows}>
        {items.map(item => (
          <VoucherItemRow key={getLineKey(item)} item={item} state={state} />
        ))}
        <Divider />
        <SummaryRow
          label={t('checkout.total')}
          value={`${formatMoney(purchase.totalMXN)} MXN`}
        />
        {hasUnitsLeft && expiresAt ? (
          <SummaryRow
            label={t(
              `checkout.voucher.${
                state === 'paid' ? 'validUntil' : 'expiredOn'
              }`,
            )}
            value={formatDate(expiresAt, 'date')}
          />
        ) : (
          <SummaryRow
            label={t('checkout.voucher.date')}
            value={formatDate(purchase.createdAt, 'date')}
          />
        )}
      </View>
    </View>
  );
}

/** iOS cannot dash a single border, so the line is an SVG. */
function Perforation() {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Svg height={2} style={styles.line}>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  ticket: {
    marginHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stub: {alignItems: 'center', gap: spacing.sm, padding: spacing.md},
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.header,
  },
  line: {flex: 1},
  rows: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
}));
