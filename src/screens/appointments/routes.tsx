import {Stack, Tab} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type AppointmentsRoutes = {
  BookAppointment:
    | {
        studyIds?: string[];
        purchaseId?: string;
        branchId?: string;
        forPersonId?: string;
      }
    | undefined;
  AppointmentDetail: {appointmentId: string};
};

export const appointmentsTab = (
  <Tab.Screen name="Appointments" component={PendingScreen} />
);

export const appointmentsScreens = (
  <>
    <Stack.Screen name="BookAppointment" component={PendingScreen} />
    <Stack.Screen name="AppointmentDetail" component={PendingScreen} />
  </>
);
