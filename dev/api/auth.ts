import type {Patient} from '../../src/api/types.generated';
import {ProblemError} from './problem';
import type {FakeApiServer} from './server';

export const SIGN_IN_CODE = '012345';

export const ANA = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'ana@example.com',
  locale: 'es',
  hasProfile: true,
  fullName: 'Ana Ramírez Soto',
  birthDate: '1978-03-01',
  sex: 'F',
  phone: '+525512345678',
  createdAt: '2026-01-05T16:00:00Z',
} as const satisfies Patient;

export function registerAuthRoutes(server: FakeApiServer): void {
  const {sessions} = server;
  sessions.patients.push({...ANA});

  function createPatient(email: string): Patient {
    const sequence = String(sessions.patients.length + 1).padStart(12, '0');
    const patient: Patient = {
      id: `00000000-0000-4000-8000-${sequence}`,
      email,
      locale: 'es',
      hasProfile: false,
      createdAt: new Date().toISOString(),
    };
    sessions.patients.push(patient);
    return patient;
  }

  server.handle('getLiveness', () => ({status: 'ok'}));
  server.handle('requestSignInCode', () => {});
  server.handle('verifySignInCode', ({body}) => {
    if (body.code !== SIGN_IN_CODE) {
      throw new ProblemError('invalid_sign_in_code', {field: 'code'});
    }
    const patient =
      sessions.patients.find(({email}) => email === body.email) ??
      createPatient(body.email);
    return {...sessions.issueTokens(patient.id), patient};
  });
  server.handle('refreshSession', ({body}) =>
    sessions.rotateTokens(body.refreshToken),
  );
  server.handle('signOut', () => sessions.revokeSessions());
  server.handle('signOutAllDevices', () => sessions.revokeSessions());
  server.handle('getPatient', ({patient}) => patient);
  server.handle('getFileLink', ({params}) =>
    server.files.createLink(params.key),
  );
}
