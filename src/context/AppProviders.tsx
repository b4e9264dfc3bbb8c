import {useEffect, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';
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

  useEffect(() => {
    const startup = createStore(services);
    startup.then(started => setStore(started.store));
    return () => {
      startup.then(started => started.stop());
    };
  }, [services]);

  return (
    <ServicesContext value={services}>
      {store && <Provider store={store}>{children}</Provider>}
    </ServicesContext>
  );
}
