import {useTranslation} from 'react-i18next';

import {Column, Row, Text} from '../../components';
import {useLanguage} from '../../i18n';
import {getTotalCentavos, type CartItem} from '../../utils/cart';
import {formatCentavos} from '../../utils/money';
import {getStudyName} from '../../utils/studyName';
import {getFirstName, joinDetails} from '../../utils/text';

interface SummaryRowProps {
  label: string;
  value: string;
  detail?: string;
}

/** One line of a receipt. */
export function SummaryRow({label, value, detail}: SummaryRowProps) {
  return (
    <Row accessible align="flex-start" stackOnLargeText>
      <Column fill>
        <Text variant="secondary">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" weight="semibold" color="primaryText">
            {detail}
          </Text>
        )}
      </Column>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

interface ItemRowProps {
  item: Omit<CartItem, 'forPersonId'>;
  personName?: string;
  /** Shown when some of the item's units are gone. */
  remainingUnitCount?: number;
}

/** The receipt line of a study: "2 × Glucosa en sangre · Mateo". */
export function ItemRow({item, personName, remainingUnitCount}: ItemRowProps) {
  const {t} = useTranslation();
  const name = getStudyName(item, useLanguage());
  const {quantity} = item;

  function describeRemainder() {
    if (remainingUnitCount === undefined || remainingUnitCount === quantity) {
      return undefined;
    }
    return remainingUnitCount === 0
      ? t('checkout.voucher.itemUsed')
      : t('checkout.remaining', {count: remainingUnitCount, total: quantity});
  }

  return (
    <SummaryRow
      label={joinDetails(
        quantity > 1 ? `${quantity} × ${name}` : name,
        personName && getFirstName(personName),
      )}
      detail={describeRemainder()}
      value={formatCentavos(getTotalCentavos([item]))}
    />
  );
}
