import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Order, OrderStudy} from '../../api/types.generated';
import {
  Button,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import {useLanguage} from '../../i18n';
import {useIsOnline} from '../../store/hooks';
import {spacing, useIsLargeText} from '../../theme';
import {getStudyName} from '../../utils/studyName';
import {useDateFormat} from '../../utils/useDateFormat';
import {OrderStatusBadge} from './OrderStatusBadge';
import {StudyNotice} from './StudyNotice';
import {getOrderStatus, isInterrupted, isStudyReady} from './studyStatus';
import {StudyTimeline} from './StudyTimeline';

interface StudyCardProps {
  order: Order;
  study: OrderStudy;
  /** Applies until the patient opens or closes the timeline. */
  isExpandedByDefault: boolean;
}

/** One study's status, its timeline, and the button that opens its result. */
export function StudyCard({order, study, isExpandedByDefault}: StudyCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {formatDate, formatRelativeDay} = useDateFormat();
  const [isExpandedByPatient, setIsExpandedByPatient] = useState<boolean>();
  const name = getStudyName(study, useLanguage());
  const isReady = isStudyReady(study);
  // With large text, the timeline would push the button or the notice off the screen.
  const isTimelineSecondary =
    useIsLargeText() && (isReady || isInterrupted(study.status));
  const isExpanded =
    isExpandedByPatient ?? (isExpandedByDefault && !isTimelineSecondary);
  const buttonLabel = t(
    isReady ? 'results.order.open' : 'results.order.pending',
  );
  const isCorrectionLatest = study.correctedAt === study.updatedAt;
  const statusTime = t('results.order.statusTime', {
    status: t(
      `results.status.${isCorrectionLatest ? 'corrected' : study.status}`,
    ),
    day: formatRelativeDay(study.updatedAt, 'dayMonth', order.timeZone),
    time: formatDate(study.updatedAt, 'time', order.timeZone),
  });

  return (
    <Card>
      <Touchable
        aria-label={`${name}, ${statusTime}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByPatient(!isExpanded)}
        style={[styles.heading, isExpanded && styles.compact]}>
        <Row gap="sm" stackOnLargeText style={styles.titles}>
          <Column fill>
            <Text variant="heading">{name}</Text>
            {!isExpanded && <Text variant="secondary">{statusTime}</Text>}
          </Column>
          {isReady && <OrderStatusBadge status={getOrderStatus([study])} />}
        </Row>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && <StudyTimeline study={study} timeZone={order.timeZone} />}
      <StudyNotice order={order} study={study} />
      {!isInterrupted(study.status) && (
        <Button
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel}: ${name}`}
          disabled={!isReady || !isOnline}
          onPress={() =>
            navigation.navigate('ResultDetail', {
              orderId: order.id,
              studyId: study.studyId,
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // One line of text is shorter than the touch target around it.
  compact: {marginVertical: -spacing.xs},
  titles: {flex: 1},
});
