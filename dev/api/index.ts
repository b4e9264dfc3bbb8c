import {registerAccountRoutes} from './account';
import {registerAppointmentsRoutes} from './appointments';
import {registerAuthRoutes} from './auth';
import {registerCatalogRoutes} from './catalog';
import {registerNotificationsRoutes} from './notifications';
import {registerOrdersRoutes} from './orders';
import {registerPurchasesRoutes} from './purchases';
import {registerResultsRoutes} from './results';
import {FakeApiServer} from './server';

/** Builds the in-memory API with every area's routes. Each area's data is a property of the result. */
export function createApiServer() {
  const server = new FakeApiServer();
  registerAuthRoutes(server);
  return Object.assign(server, {
    account: registerAccountRoutes(server),
    catalog: registerCatalogRoutes(server),
    orders: registerOrdersRoutes(server),
    results: registerResultsRoutes(server),
    purchases: registerPurchasesRoutes(server),
    appointments: registerAppointmentsRoutes(server),
    notifications: registerNotificationsRoutes(server),
  });
}

export type ApiServer = ReturnType<typeof createApiServer>;
