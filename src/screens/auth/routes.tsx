import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: {email: string};
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={PendingScreen} />
    <Stack.Screen name="SignIn" component={PendingScreen} />
    <Stack.Screen name="SignInCode" component={PendingScreen} />
  </>
);
