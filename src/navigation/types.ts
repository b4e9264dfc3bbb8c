import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {AccountRoutes} from '../screens/account/routes';
import type {AppointmentsRoutes} from '../screens/appointments/routes';
import type {AuthRoutes} from '../screens/auth/routes';
import type {BranchesRoutes} from '../screens/branches/routes';
import type {CheckoutRoutes} from '../screens/checkout/routes';
import type {GuideRoutes} from '../screens/guide/routes';
import type {ImagesRoutes} from '../screens/images/routes';
import type {InvoicesRoutes} from '../screens/invoices/routes';
import type {NotificationsRoutes} from '../screens/notifications/routes';
import type {ResultsRoutes} from '../screens/results/routes';
import type {SharingRoutes} from '../screens/sharing/routes';
import type {StudiesRoutes} from '../screens/studies/routes';
import type {ValuesRoutes} from '../screens/values/routes';

export type TabRoutes = {
  Studies: undefined;
  Appointments: undefined;
  Results: undefined;
  Branches: undefined;
  More: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  AppointmentsRoutes &
  AuthRoutes &
  BranchesRoutes &
  CheckoutRoutes &
  GuideRoutes &
  ImagesRoutes &
  InvoicesRoutes &
  NotificationsRoutes &
  ResultsRoutes &
  SharingRoutes &
  StudiesRoutes &
  ValuesRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends StackRoutes {}
  }
}
