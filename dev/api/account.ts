import type {DeletionSummary, Dependent} from '../../src/api/types.generated';
import {ProblemError} from './problem';
import type {FakeApiServer} from './server';

export const MATEO: Dependent = {
  id: '00000000-0000-4000-9000-000000000001',
  fullName: 'Mateo Ramírez Díaz',
  birthDate: '2018-05-20',
  sex: 'M',
  relation: 'child',
};

export const LUCIA: Dependent = {
  id: '00000000-0000-4000-9000-000000000002',
  fullName: 'Lucía Soto Peña',
  birthDate: '1952-09-08',
  sex: 'F',
  relation: 'parent',
};

/** Registers the area's routes, and returns the data that tests arrange and inspect. */
export function registerAccountRoutes(server: FakeApiServer) {
  const dependents: Dependent[] = [];
  const deletionSummary: DeletionSummary = {
    unusedUnitCount: 0,
    futureAppointmentCount: 0,
    orderCount: 0,
    dependentCount: 0,
  };
  let createdCount = 0;

  function findDependentIndex(dependentId: string) {
    const index = dependents.findIndex(({id}) => id === dependentId);
    if (index < 0) {
      throw new ProblemError('not_found');
    }
    return index;
  }

  server.handle('saveProfile', ({patient, body}) =>
    Object.assign(patient, body, {rfc: body.rfc, hasProfile: true}),
  );
  server.handle('saveLocale', ({patient, body}) => {
    patient.locale = body.locale;
  });
  server.handle('getDeletionSummary', () => deletionSummary);
  server.handle('deleteAccount', () => server.sessions.revokeSessions());
  server.handle('listDependents', () => dependents);
  server.handle('createDependent', ({body}) => {
    createdCount += 1;
    const sequence = String(createdCount).padStart(12, '0');
    const dependent = {...body, id: `00000000-0000-4000-a000-${sequence}`};
    dependents.push(dependent);
    return dependent;
  });
  server.handle('updateDependent', ({params: {dependentId}, body}) => {
    const dependent = {...body, id: dependentId};
    dependents[findDependentIndex(dependentId)] = dependent;
    return dependent;
  });
  server.handle('deleteDependent', ({params}) => {
    dependents.splice(findDependentIndex(params.dependentId), 1);
  });

  return {dependents, deletionSummary};
}
