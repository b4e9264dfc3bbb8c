import {useTranslation} from 'react-i18next';

import type {Branch} from '../../api/types.generated';
import {Card, Column, Row, Text} from '../../components';
import {capitalize} from '../../utils/text';
import {useDateFormat} from '../../utils/useDateFormat';
import {useNow} from '../../utils/useNow';
import {getLocalTime, WEEKDAYS} from './openingHours';
import {useClockTime} from './useClockTime';

const MAX_CLOSED_DATE_COUNT = 3;

export function WeeklyHoursCard({branch}: {branch: Branch}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const formatClockTime = useClockTime();
  const today = getLocalTime(branch, new Date(useNow()));
  const upcomingClosedDates = (branch.closedDates ?? [])
    .filter(date => date >= today.date)
    .sort()
    .slice(0, MAX_CLOSED_DATE_COUNT);

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('branches.detail.hours')}
      </Text>
      <Column gap="sm">
        {WEEKDAYS.map(day => {
          const isToday = day === today.weekday;
          const isClosedToday =
            isToday && upcomingClosedDates.includes(today.date);
          const hours = isClosedToday ? undefined : branch.hours[day];
          const weekday = capitalize(t(`branches.weekdays.${day}`));
          const variant = isToday ? 'bodyStrong' : 'body';
          const color = isToday ? 'primaryText' : 'text';
          return (
            <Row
              key={day}
              accessible
              stackOnLargeText
              gap="xs"
              justify="space-between">
              <Text variant={variant} color={color}>
                {isToday ? t('branches.detail.today', {weekday}) : weekday}
              </Text>
              <Text variant={variant} color={color}>
                {hours
                  ? `${formatClockTime(hours.open)} – ${formatClockTime(
                      hours.close,
                    )}`
                  : t('branches.opening.closed')}
              </Text>
            </Row>
          );
        })}
      </Column>
      {upcomingClosedDates.length > 0 && (
        <Text variant="label" color="warning">
          {t('branches.detail.closedDates', {
            dates: upcomingClosedDates
              .map(date => formatDate(date, 'longDayMonth'))
              .join(', '),
          })}
        </Text>
      )}
      <Text variant="caption">
        {t('branches.detail.localTime', {city: branch.city})}
      </Text>
    </Card>
  );
}
