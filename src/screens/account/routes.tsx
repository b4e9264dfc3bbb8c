import {Stack, Tab} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type AccountRoutes = {
  ProfileSetup: undefined;
  Profile: undefined;
  Dependents: undefined;
  DependentForm: {dependentId?: string} | undefined;
  Language: undefined;
  Privacy: undefined;
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
};

export const accountTab = <Tab.Screen name="More" component={PendingScreen} />;

export const accountScreens = (
  <>
    <Stack.Screen name="ProfileSetup" component={PendingScreen} />
    <Stack.Screen name="Profile" component={PendingScreen} />
    <Stack.Screen name="Dependents" component={PendingScreen} />
    <Stack.Screen name="DependentForm" component={PendingScreen} />
    <Stack.Screen name="Language" component={PendingScreen} />
    <Stack.Screen name="Privacy" component={PendingScreen} />
    <Stack.Screen name="PrivacyNotice" component={PendingScreen} />
    <Stack.Screen name="DeleteAccount" component={PendingScreen} />
  </>
);
