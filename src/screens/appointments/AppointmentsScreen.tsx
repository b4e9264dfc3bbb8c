import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AppointmentPeriod} from '../../api/types.generated';
import {ChipRow, LargeHeader, Screen} from '../../components';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn} from '../../store/sessionSlice';
import {spacing} from '../../theme';
import {NotificationBell} from '../notifications/NotificationBell';
import {PastList, UpcomingList} from './AppointmentLists';
import {AppointmentsSignedOut} from './AppointmentsSignedOut';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen() {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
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
        <AppointmentsSignedOut />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
