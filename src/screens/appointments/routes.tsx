import {Stack, Tab} from '../../navigation/navigators';
import {AppointmentDetailScreen} from './AppointmentDetailScreen';
import {AppointmentsScreen} from './AppointmentsScreen';
import {BookAppointmentScreen} from './booking/BookAppointmentScreen';
import {RescheduleScreen} from './RescheduleScreen';
import type {BookingParams} from './rules/bookingFlow';

export type AppointmentsRoutes = {
  BookAppointment: BookingParams | undefined;
  /** `isNew` follows a booking. */
  AppointmentDetail: {appointmentId: string; isNew?: boolean};
  RescheduleAppointment: {appointmentId: string};
};

export const appointmentsTab = (
  <Tab.Screen name="Appointments" component={AppointmentsScreen} />
);

export const appointmentsScreens = (
  <>
    <Stack.Screen name="BookAppointment" component={BookAppointmentScreen} />
    <Stack.Screen
      name="AppointmentDetail"
      component={AppointmentDetailScreen}
    />
    <Stack.Screen name="RescheduleAppointment" component={RescheduleScreen} />
  </>
);
