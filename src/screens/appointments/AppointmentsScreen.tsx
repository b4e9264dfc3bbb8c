import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePastAppointmentPagesInfiniteQuery} from '../../api/appointments';
import {flattenPages} from '../../api/paging';
import type {Appointment, AppointmentPeriod} from '../../api/types.generated';
import {
  ChipRow,
  EmptyState,
  FloatingButton,
  LargeHeader,
  List,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenContent,
  SignedOutState,
  Skeleton,
  SkeletonCards,
  type Paging,
  type QueryState,
} from '../../components';
import {useAppSelector, useIsOnline} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {spacing} from '../../theme';
import {useNow} from '../../utils/useNow';
import {NotificationBell} from '../notifications/NotificationBell';
import {DayCard} from './DayCard';
import {groupByDay, isUpcoming} from './rules/timing';
import {useUpcomingAppointments} from './useAppointments';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen() {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const bookAction = useBookAction();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  return (
    <Screen
      scroll={false}
      header={
        <LargeHeader
          title={t('appointments.title')}
          actions={<NotificationBell />}
        />
      }>
      {isSignedIn ? (
        <>
          <View style={styles.periods}>
            <ChipRow
              label={t('appointments.list.periodFilter')}
              options={PERIODS.map(value => ({
                value,
                label: t(`appointments.list.${value}`),
              }))}
              value={period}
              onChange={setPeriod}
            />
          </View>
          {period === 'upcoming' ? <UpcomingList /> : <PastList />}
        </>
      ) : (
        <SignedOutState
          icon="calendar-outline"
          title={t('appointments.list.signedOutTitle')}
          message={t('appointments.list.signedOutMessage')}
          secondaryAction={bookAction}
        />
      )}
    </Screen>
  );
}

function UpcomingList() {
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

function PastList() {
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

function useBookAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('appointments.book'),
    onPress: () => navigation.navigate('BookAppointment'),
  };
}

const styles = StyleSheet.create({
  periods: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
