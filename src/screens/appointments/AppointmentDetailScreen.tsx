import {useTranslation} from 'react-i18next';

import {getErrorCode} from '../../api/apiError';
import {
  Card,
  EmptyState,
  Header,
  OfflineBanner,
  QueryContent,
  Screen,
  Skeleton,
  SkeletonBlock,
  SkeletonCards,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectIsSignedIn, selectPatient} from '../../store/sessionSlice';
import {useIsLargeText} from '../../theme';
import {getFirstName} from '../../utils/text';
import {AppointmentActions} from './AppointmentActions';
import {AppointmentContent} from './AppointmentContent';
import {AppointmentsSignedOut} from './AppointmentsSignedOut';
import {useAppointment} from './useAppointments';

export function AppointmentDetailScreen({
  route,
}: ScreenProps<'AppointmentDetail'>) {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useAppointment(route.params.appointmentId);
  const patientId = useAppSelector(selectPatient)?.id;
  const isLargeText = useIsLargeText();
  const title =
    query.data && query.data.forPersonId !== patientId
      ? t('appointments.detail.dependentTitle', {
          name: getFirstName(query.data.personName),
        })
      : t('appointments.detail.title');
  const header = <Header title={title} />;

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <AppointmentsSignedOut />
      </Screen>
    );
  }
  if (!query.data && getErrorCode(query.error) === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="calendar-outline"
          badgeIcon="search"
          title={t('appointments.detail.missingTitle')}
          message={t('appointments.detail.missingMessage')}
          action={{
            label: t('appointments.detail.missingAction'),
            onPress: () => openTab('Appointments'),
          }}
        />
      </Screen>
    );
  }
  // Pinned with large text, the actions would cover a fifth of the screen.
  const actions = query.data && <AppointmentActions appointment={query.data} />;
  return (
    <Screen
      header={header}
      onRefresh={query.refetch}
      footer={!isLargeText && actions}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonCards count={1} hasBadge />
            <Card>
              <SkeletonBlock height={200} />
            </Card>
            <SkeletonCards count={1} leading="none" />
          </Skeleton>
        }>
        {appointment => (
          <>
            <OfflineBanner lastUpdatedAt={query.updatedAt} />
            <AppointmentContent
              appointment={appointment}
              isNew={route.params.isNew}
            />
          </>
        )}
      </QueryContent>
      {isLargeText && actions}
    </Screen>
  );
}
