import type {Order} from '../../api/types.generated';
import {Avatar, Column, Row, Text} from '../../components';
import {useIsLargeText} from '../../theme';
import {joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';

/** The order's person, date and branch. */
export function OrderHeading({order}: {order: Order}) {
  const {formatDate} = useDateFormat();
  const isLargeText = useIsLargeText();
  return (
    <Row>
      {!isLargeText && <Avatar name={order.personName} />}
      <Column fill>
        <Text variant="bodyStrong">{order.personName}</Text>
        <Text variant="secondary">
          {joinDetails(
            formatDate(order.date, 'longDate', order.timeZone),
            order.branchName,
          )}
        </Text>
      </Column>
    </Row>
  );
}
