import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Appointment} from '../../api/types.generated';
import {toCalendarDate} from '../../utils/dates';
import {usePaidPurchases} from '../checkout/usePaidPurchases';
import {PrepaidVisitList} from './PrepaidVisitList';
import type {BookingParams} from './rules/bookingFlow';
import {listPrepaidVisits} from './rules/prepayment';

/** Offers to book the other people of the appointment's purchase, at the same branch and day. */
export function UnbookedRelatives({appointment}: {appointment: Appointment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {purchaseId, branch, slotStart} = appointment;
  const visits = listPrepaidVisits(usePaidPurchases()).filter(
    ({purchase, forPersonId}) =>
      purchase.id === purchaseId && forPersonId !== appointment.forPersonId,
  );
  return (
    <PrepaidVisitList
      title={t('appointments.detail.unbooked')}
      visits={visits}
      onSelect={({forPersonId}) => {
        const params: BookingParams = {
          purchaseId,
          forPersonId,
          branchId: branch.id,
          date: toCalendarDate(slotStart, branch.timeZone),
        };
        navigation.dispatch(StackActions.replace('BookAppointment', params));
      }}
    />
  );
}
