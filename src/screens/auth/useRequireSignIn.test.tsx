import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from 'react-native';
import {Provider} from 'react-redux';

import {ANA} from '../../../dev/api/auth';
import {advanceTime} from '../../../dev/testing/renderApp';
import {startStore} from '../../../dev/testing/testDevice';
import {navigationRef} from '../../navigation/navigationRef';
import {Stack} from '../../navigation/navigators';
import {signedIn} from '../../store/sessionActions';
import {useRequireSignIn} from './useRequireSignIn';

const EmptyScreen = () => null;

async function requestAction({isSignedIn = false} = {}) {
  const {store} = await startStore({isSignedIn});
  const action = jest.fn();
  function CallerScreen() {
    const requireSignIn = useRequireSignIn();
    return <Button title="Pagar" onPress={() => requireSignIn(action)} />;
  }
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={CallerScreen} />
          <Stack.Screen name="SignIn" component={EmptyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  fireEvent.press(screen.getByRole('button'));
  await advanceTime();
  const signIn = () =>
    act(() => {
      store.dispatch(signedIn(ANA));
    });
  return {action, signIn};
}

it('runs the action at once for a signed-in patient', async () => {
  const {action} = await requestAction({isSignedIn: true});

  expect(action).toHaveBeenCalledTimes(1);
});

it('runs the action when a visitor returns signed in', async () => {
  const {action, signIn} = await requestAction();
  signIn();
  expect(action).not.toHaveBeenCalled();

  act(() => navigationRef.goBack());

  expect(action).toHaveBeenCalledTimes(1);
});

it('drops the action when the visitor backs out', async () => {
  const {action, signIn} = await requestAction();

  act(() => navigationRef.goBack());
  signIn();

  expect(action).not.toHaveBeenCalled();
});
