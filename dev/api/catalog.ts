import type {FakeApiServer} from './server';

/** Registers the area's routes, and returns the data that tests arrange and inspect. */
export function registerCatalogRoutes(_server: FakeApiServer) {
  return {};
}
