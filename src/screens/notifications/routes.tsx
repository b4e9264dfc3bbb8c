import {Stack} from '../../navigation/navigators';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {NotificationsScreen} from './NotificationsScreen';

export type NotificationsRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens = (
  <>
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
  </>
);
