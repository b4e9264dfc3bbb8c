import {accountScreens} from '../screens/account/routes';
import {appointmentsScreens} from '../screens/appointments/routes';
import {authScreens} from '../screens/auth/routes';
import {branchesScreens} from '../screens/branches/routes';
import {checkoutScreens} from '../screens/checkout/routes';
import {guideScreens} from '../screens/guide/routes';
import {imagesScreens} from '../screens/images/routes';
import {invoicesScreens} from '../screens/invoices/routes';
import {notificationsScreens} from '../screens/notifications/routes';
import {resultsScreens} from '../screens/results/routes';
import {sharingScreens} from '../screens/sharing/routes';
import {studiesScreens} from '../screens/studies/routes';
import {valuesScreens} from '../screens/values/routes';
import {HomeTabs} from './HomeTabs';
import {Stack} from './navigators';

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {accountScreens}
      {appointmentsScreens}
      {authScreens}
      {branchesScreens}
      {checkoutScreens}
      {guideScreens}
      {imagesScreens}
      {invoicesScreens}
      {notificationsScreens}
      {resultsScreens}
      {sharingScreens}
      {studiesScreens}
      {valuesScreens}
    </Stack.Navigator>
  );
}
