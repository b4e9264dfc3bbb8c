import {Stack} from '../../navigation/navigators';
import {AccessLogScreen} from './AccessLogScreen';
import {DoctorLinksScreen} from './DoctorLinksScreen';

export type SharingRoutes = {
  DoctorLinks: {orderId: string};
  AccessLog: undefined;
};

export const sharingScreens = (
  <>
    <Stack.Screen name="DoctorLinks" component={DoctorLinksScreen} />
    <Stack.Screen name="AccessLog" component={AccessLogScreen} />
  </>
);
