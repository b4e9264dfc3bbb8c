import {createBranches, createGuide, createStudies} from './catalogData';
import type {FakeApiServer} from './server';

/** Registers the area's routes, and returns the data that tests arrange and inspect. */
export function registerCatalogRoutes(server: FakeApiServer) {
  const catalog = {
    studies: createStudies(),
    branches: createBranches(),
    guide: createGuide(),
  };
  server.handle('listStudies', () =>
    catalog.studies.filter(study => study.active),
  );
  server.handle('listBranches', () =>
    catalog.branches.filter(branch => branch.active),
  );
  server.handle('getGuide', () => catalog.guide);
  return catalog;
}
