import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {Card, Chip, Column, Row, Text} from '../../components';
import {selectUpcomingAppointments} from '../../store/appointmentsSlice';
import {useAppSelector} from '../../store/hooks';
import {usePeople} from '../account/usePeople';
import {usePaidPurchases} from '../checkout/usePaidPurchases';
import {PrepaidVisitList} from './PrepaidVisitList';
import type {BookingParams} from './rules/bookingFlow';
import {listPrepaidVisits} from './rules/prepayment';
import {getLocalDate} from './rules/timing';

interface RelativeBookingsProps {
  appointment: Appointment;
}

/** Offers to book the account's other people at the branch and on the day of `appointment`. */
export function RelativeBookings({appointment}: RelativeBookingsProps) {
  return appointment.purchaseId ? (
    <PrepaidRelatives appointment={appointment} />
  ) : (
    <UnbookedRelatives appointment={appointment} />
  );
}

function PrepaidRelatives({appointment}: RelativeBookingsProps) {
  const {t} = useTranslation();
  const startBooking = useSameDayBooking(appointment);
  const {purchaseId} = appointment;
  const visits = listPrepaidVisits(usePaidPurchases()).filter(
    ({purchase, forPersonId}) =>
      purchase.id === purchaseId && forPersonId !== appointment.forPersonId,
  );
  return (
    <PrepaidVisitList
      title={t('appointments.detail.unbooked')}
      visits={visits}
      onSelect={({forPersonId}) => startBooking({purchaseId, forPersonId})}
    />
  );
}

function UnbookedRelatives({appointment}: RelativeBookingsProps) {
  const {t} = useTranslation();
  const startBooking = useSameDayBooking(appointment);
  const bookedPersonIds = useAppSelector(selectUpcomingAppointments)
    .filter(other => getLocalDate(other) === getLocalDate(appointment))
    .map(other => other.forPersonId);
  const people = usePeople().people.filter(
    ({id}) => !bookedPersonIds.includes(id),
  );
  if (people.length === 0) {
    return null;
  }
  return (
    <Card>
      <Column>
        <Text role="heading" variant="bodyStrong">
          {t('appointments.detail.repeatTitle')}
        </Text>
        <Text variant="secondary">
          {t('appointments.detail.repeatMessage')}
        </Text>
      </Column>
      <Row wrap gap="sm">
        {people.map(({id, firstName}) => (
          <Chip
            key={id}
            icon="add"
            label={firstName}
            aria-label={t('appointments.detail.repeatFor', {name: firstName})}
            onPress={() =>
              startBooking({studyIds: appointment.studyIds, forPersonId: id})
            }
          />
        ))}
      </Row>
    </Card>
  );
}

function useSameDayBooking(appointment: Appointment) {
  const navigation = useNavigation();
  return (params: BookingParams) =>
    navigation.dispatch(
      StackActions.replace('BookAppointment', {
        ...params,
        branchId: appointment.branchId,
        date: getLocalDate(appointment),
      }),
    );
}
