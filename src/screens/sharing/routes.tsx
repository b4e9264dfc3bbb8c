import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type SharingRoutes = {
  DoctorLinks: {orderId: string};
  AccessLog: undefined;
};

export const sharingScreens = (
  <>
    <Stack.Screen name="DoctorLinks" component={PendingScreen} />
    <Stack.Screen name="AccessLog" component={PendingScreen} />
  </>
);
