import {useEffect, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {StorageFailureScreen} from '../screens/auth/StorageFailureScreen';
import type {Services} from '../services';
import {createStore} from '../store/createStore';
import {ServicesContext} from './ServicesContext';

type StartedStore = Awaited<ReturnType<typeof createStore>>;

interface Props {
  services: Services;
  children: ReactNode;
}

/** Provides the services and the store. It renders nothing until stored state is restored. */
export function AppProviders({services, children}: Props) {
  const [store, setStore] = useState<StartedStore['store']>();
  // Each new object starts the store again.
  const [options, setOptions] = useState({canDiscardUnreadableData: false});
  const [failedOptions, setFailedOptions] = useState<typeof options>();

  useEffect(() => {
    const startup = createStore(services, options);
    startup.then(
      started => setStore(started.store),
      () => setFailedOptions(options),
    );
    return () => {
      startup.then(
        started => started.stop(),
        () => {},
      );
    };
  }, [options, services]);

  return (
    <ServicesContext value={services}>
      {store && <Provider store={store}>{children}</Provider>}
      {failedOptions === options && (
        <StorageFailureScreen
          onRetry={() => setOptions({canDiscardUnreadableData: false})}
          onDiscard={() => setOptions({canDiscardUnreadableData: true})}
        />
      )}
    </ServicesContext>
  );
}
