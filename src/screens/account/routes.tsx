import {Stack, Tab} from '../../navigation/navigators';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {DependentFormScreen} from './DependentFormScreen';
import {DependentsScreen} from './DependentsScreen';
import {LanguageScreen} from './LanguageScreen';
import {MoreScreen} from './MoreScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {PrivacyNoticeScreen} from './PrivacyNoticeScreen';
import {ProfileScreen} from './ProfileScreen';
import {ProfileSetupScreen} from './ProfileSetupScreen';

export type AccountRoutes = {
  ProfileSetup: undefined;
  Profile: undefined;
  Dependents: undefined;
  DependentForm: {dependentId?: string; resultKey?: string} | undefined;
  Language: undefined;
  Privacy: undefined;
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
};

export const accountTab = <Tab.Screen name="More" component={MoreScreen} />;

export const accountScreens = (
  <>
    <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Dependents" component={DependentsScreen} />
    <Stack.Screen name="DependentForm" component={DependentFormScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
