import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens = (
  <>
    <Stack.Screen name="Notifications" component={PendingScreen} />
    <Stack.Screen name="NotificationSettings" component={PendingScreen} />
  </>
);
