import {Column, Row, Text} from '../../components';
import {useLanguage} from '../../i18n';
import {useIsLargeText} from '../../theme';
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
  const isLargeText = useIsLargeText();
  return (
    <Row
      accessible
      align="flex-start"
      gap={isLargeText ? 'xs' : 'md'}
      stackOnLargeText>
      <Column fill>
        <Text variant="secondary">{label}</Text>
        {detail ? (
          <Text variant="caption" weight="semibold" color="primaryText">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

interface ItemRowProps {
  item: Omit<CartItem, 'forPersonId'>;
  personName?: string;
  detail?: string;
}

/** The receipt line of a study: "2 × Glucosa en sangre · Mateo". */
export function ItemRow({item, personName, detail}: ItemRowProps) {
  const name = getStudyName(item, useLanguage());
  const {quantity} = item;

  return (
    <SummaryRow
      label={joinDetails(
        quantity > 1 ? `${quantity} × ${name}` : name,
        personName && getFirstName(personName),
      )}
      detail={detail}
      value={formatCentavos(getTotalCentavos([item]))}
    />
  );
}
