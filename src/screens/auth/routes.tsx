import {Stack} from '../../navigation/navigators';
import {SignInCodeScreen} from './SignInCodeScreen';
import {SignInScreen} from './SignInScreen';
import {WelcomeScreen} from './WelcomeScreen';

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: {email: string};
};

export const authScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);
