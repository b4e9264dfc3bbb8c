import type {InitialState} from '@react-navigation/native';
import {configureStore, Tuple} from '@reduxjs/toolkit';
import {act, render} from '@testing-library/react-native';
import {useStore} from 'react-redux';
import {persistStore, type Persistor} from 'redux-persist';
import App from '../../App';
import {TokenStore} from '../../src/api/tokenStore';
import type {StackRoutes, TabRoutes} from '../../src/navigation/types';
import type {AppStore} from '../../src/store/createStore';
import {clearSecretsOnFirstLaunch} from '../../src/store/persistence';
import {createRootReducer} from '../../src/store/rootReducer';
import {signedIn} from '../../src/store/sessionActions';
import {ANA} from '../api/auth';
import {createTestDevice, type TestDevice} from './testDevice';

type Routes = StackRoutes & TabRoutes;

const TAB_NAMES = ['Studies', 'Appointments', 'Results', 'Branches', 'More'];

export interface RenderOptions<Screen extends keyof Routes> {
  /** Starts with Ana's session on the device. */
  isSignedIn?: boolean;
  /** A tab, or a screen to open above the tabs. Without it the app chooses, as at a real launch. */
  screen?: Screen;
  params?: Routes[Screen];
  /** Prepares the server and the fakes before the app starts. */
  arrange?(device: TestDevice): unknown;
  /** A prepared device, or that of an earlier launch. */
  device?: TestDevice;
}

/** Advances the clock, and renders what follows from it. */
export async function advanceTime(milliseconds = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Stores a session as an earlier launch would have, without starting sagas or sending requests. */
async function storeSession({server, services}: TestDevice): Promise<void> {
  const patient = server.sessions.patients.find(({id}) => id === ANA.id)!;
  await clearSecretsOnFirstLaunch(services);
  await new TokenStore(services.secureStorage).saveTokens(
    server.sessions.issueTokens(patient.id),
  );
  const store = configureStore({
    reducer: createRootReducer(services),
    middleware: () => new Tuple(),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const started: Persistor = persistStore(store, null, () =>
      resolve(started),
    );
  });
  store.dispatch(signedIn({...patient}));
  await persistor.flush();
}

function buildInitialState(name: string, params?: object): InitialState {
  return TAB_NAMES.includes(name)
    ? {routes: [{name: 'Home', state: {routes: [{name, params}]}}]}
    : {routes: [{name: 'Home'}, {name, params}]};
}

/** Launches the real app on fakes and the in-memory API, and waits for its first requests. */
export async function renderApp<Screen extends keyof Routes>({
  isSignedIn = false,
  screen,
  params,
  arrange,
  device = createTestDevice(),
}: RenderOptions<Screen> = {}) {
  await arrange?.(device);
  if (isSignedIn) {
    await storeSession(device);
  }

  let store!: AppStore;
  function StoreReader() {
    store = useStore() as AppStore;
    return null;
  }
  const {unmount} = render(
    <App
      services={device.services}
      initialState={screen && buildInitialState(screen, params)}>
      <StoreReader />
    </App>,
  );
  // React renders at the end of each step: first the restored store, then the responses.
  await advanceTime();
  await advanceTime();

  /** Quits the app, so that `renderApp({device})` is its next launch. */
  async function quit() {
    await advanceTime();
    unmount();
  }
  return {...device, device, store, quit};
}
