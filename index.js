import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native';

let services;

/** The native project passes `apiUrl`, which it takes from its build settings. */
function Root({apiUrl}) {
  // Android can recreate the root view within one process, and the services outlive it.
  services ??= createNativeServices(apiUrl);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
