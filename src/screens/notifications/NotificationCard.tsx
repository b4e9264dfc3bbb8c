import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Notification, NotificationEvent} from '../../api/types.generated';
import {
  Card,
  Column,
  IconTile,
  Row,
  Text,
  type IconName,
} from '../../components';
import {createStyles, useIsLargeText} from '../../theme';
import {capitalize, getFirstName, joinDetails} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';

const ICONS: Record<NotificationEvent, IconName> = {
  sample_taken: 'flask-outline',
  in_process: 'hourglass-outline',
  sample_rejected: 'alert-circle-outline',
  study_cancelled: 'close-circle-outline',
  result_ready: 'document-text-outline',
  result_corrected: 'create-outline',
  result_withdrawn: 'alert-circle-outline',
  reminder_day_before: 'calendar-outline',
  reminder_two_hours_before: 'calendar-outline',
  reminder_fasting: 'time-outline',
  payment_confirmed: 'card-outline',
  payment_refunded: 'arrow-undo-outline',
};

const WARNING_EVENTS: NotificationEvent[] = [
  'sample_rejected',
  'result_corrected',
  'result_withdrawn',
];

interface NotificationCardProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export const NotificationCard = memo(
  ({notification, onPress}: NotificationCardProps) => {
    const {t} = useTranslation();
    const {formatDate, formatRelativeDay} = useDateFormat();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const {event, read, personName, createdAt} = notification;
    const title = t(`notifications.events.${event}.title`);
    const body = t(`notifications.events.${event}.body`);
    const day = capitalize(formatRelativeDay(createdAt, 'date'));
    const details = joinDetails(
      personName && getFirstName(personName),
      `${day}, ${formatDate(createdAt, 'time')}`,
    );
    const status = read ? undefined : t('notifications.unread');

    return (
      <Card
        aria-label={joinDetails(status, title, body, details)}
        onPress={() => onPress(notification)}>
        <Row align="flex-start">
          {!isLargeText && (
            <IconTile
              icon={ICONS[event]}
              tone={WARNING_EVENTS.includes(event) ? 'warning' : 'primary'}
            />
          )}
          <Column fill gap="xs">
            <View>
              <Text weight={read ? 'medium' : 'bold'}>{title}</Text>
              <Text variant="secondary">{body}</Text>
            </View>
            <Text
              variant="caption"
              color={read ? 'textSecondary' : 'primaryText'}>
              {details}
            </Text>
          </Column>
          {!read && <View style={styles.unreadMark} />}
        </Row>
      </Card>
    );
  },
);

const useStyles = createStyles(({colors}) => ({
  unreadMark: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
}));
