import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {usePastAppointmentPagesInfiniteQuery} from '../../api/appointments';
import {flattenPages} from '../../api/paging';
import type {Appointment, AppointmentPeriod} from '../../api/types.generated';
import {
  EmptyState,
  FloatingButton,
  List,
  OfflineBanner,
  QueryContent,
  ScreenContent,
  Skeleton,
  SkeletonCards,
  type Paging,
  type QueryState,
} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {useNow} from '../../utils/useNow';
import {DayCard} from './DayCard';
import {groupByDay, isUpcoming} from './rules/timing';
import {useUpcomingAppointments} from './useAppointments';
import {useBookAction} from './useBookAction';

export function UpcomingList() {
  const now = useNow();
  const query = useUpcomingAppointments();
  // The stored copy can be days old when the phone has no signal.
  const data = useMemo(
    () => query.data?.filter(appointment => isUpcoming(appointment, now)),
    [query.data, now],
  );
  return (
    <AppointmentList
      period="upcoming"
      query={{...query, data}}
      updatedAt={query.updatedAt}
    />
  );
}

export function PastList() {
  const query = usePastAppointmentPagesInfiniteQuery();
  const data = useMemo(
    () => query.data && flattenPages(query.data),
    [query.data],
  );
  return (
    <AppointmentList
      period="past"
      query={{...query, data}}
      updatedAt={query.fulfilledTimeStamp}
      paging={query}
    />
  );
}

interface AppointmentListProps {
  period: AppointmentPeriod;
  query: QueryState<Appointment[]>;
  updatedAt?: number | null;
  paging?: Paging;
}

function AppointmentList({
  period,
  query,
  updatedAt,
  paging,
}: AppointmentListProps) {
  const {t} = useTranslation();
  const bookAction = useBookAction();
  const isOnline = useIsOnline();
  const days = useMemo(() => groupByDay(query.data ?? []), [query.data]);
  return (
    <QueryContent
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonCards count={3} hasBadge />
        </Skeleton>
      }>
      {() =>
        days.length === 0 ? (
          <ScreenContent>
            <OfflineBanner lastUpdatedAt={updatedAt} />
            <EmptyState
              icon="calendar-outline"
              badgeIcon="time"
              title={t(`appointments.list.empty.${period}.title`)}
              message={t(`appointments.list.empty.${period}.message`)}
              action={bookAction}
            />
          </ScreenContent>
        ) : (
          <>
            <List
              data={days}
              paging={paging}
              hasFloatingButton
              keyExtractor={([first]) => first.id}
              onRefresh={query.refetch}
              header={!isOnline && <OfflineBanner lastUpdatedAt={updatedAt} />}
              renderItem={({item, index}) => (
                <DayCard
                  appointments={item}
                  isNext={period === 'upcoming' && index === 0}
                />
              )}
            />
            <FloatingButton icon="add" {...bookAction} />
          </>
        )
      }
    </QueryContent>
  );
}
