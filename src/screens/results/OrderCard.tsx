import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OrderSummary} from '../../api/types.generated';
import {Avatar, Card, Column, Row, Text} from '../../components';
import {useLanguage} from '../../i18n';
import {createStyles, radii, spacing, useIsLargeText} from '../../theme';
import {getStudyName} from '../../utils/studyName';
import {capitalize, getFirstName, joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {OrderStatusBadge, useStatusLabel} from './OrderStatusBadge';
import {
  getCompletedStepCount,
  getOrderStatus,
  PROGRESS_STATUSES,
} from './studyStatus';

interface OrderCardProps {
  order: OrderSummary;
  onPress: (orderId: string) => void;
}

export const OrderCard = memo(function OrderCardContent({
  order,
  onPress,
}: OrderCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {formatRelativeDay} = useDateFormat();
  const status = getOrderStatus(order.studies);
  const statusLabel = useStatusLabel(status);
  const completedStepCount = getCompletedStepCount(order.studies);
  const name = getStudyName(order.studies[0], useLanguage());
  const otherStudyCount = order.studies.length - 1;
  const details = joinDetails(
    getFirstName(order.personName),
    capitalize(formatRelativeDay(order.date, 'dayMonth', order.timeZone)),
    order.branchName,
  );
  const formatTitle = (key: 'studies.nameAndMore' | 'results.moreStudies') =>
    otherStudyCount > 0 ? t(key, {name, count: otherStudyCount}) : name;
  const spokenTitle = formatTitle('studies.nameAndMore');

  return (
    <Card
      aria-label={`${spokenTitle}, ${statusLabel}, ${details}`}
      onPress={() => onPress(order.id)}>
      <Row align="flex-start">
        {!isLargeText && <Avatar name={order.personName} />}
        <Column fill gap={isLargeText ? 'xs' : undefined} style={styles.texts}>
          <Row gap="sm" align="flex-start" stackOnLargeText>
            <Column fill>
              <Text variant="bodyStrong">
                {formatTitle('results.moreStudies')}
              </Text>
            </Column>
            <OrderStatusBadge status={status} />
          </Row>
          <Text variant="secondary">{details}</Text>
        </Column>
      </Row>
      {completedStepCount > 0 && (
        <View style={styles.progress}>
          {PROGRESS_STATUSES.map((step, index) => (
            <View
              key={step}
              style={[
                styles.step,
                index < completedStepCount && styles.completedStep,
              ]}
            />
          ))}
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyles(({colors}) => ({
  texts: {flexBasis: 0},
  progress: {flexDirection: 'row', gap: spacing.xs},
  step: {
    flex: 1,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  completedStep: {backgroundColor: colors.primary},
}));
