import {ANA} from '../../dev/api/auth';
import {flushPendingWork, startStore} from '../../dev/testing/testDevice';
import {api} from '../api/endpoints.generated';
import {loadDataUri} from '../api/fileTransfer';
import type {Order} from '../api/types.generated';
import {
  GUEST_SESSION_MS,
  guestSessionEnded,
  selectGuestStatus,
} from './guestSlice';
import {selectIsSignedIn} from './sessionSlice';

const ORDER: Order = {
  id: 'order-1',
  folio: 'H4T8R2WN6C',
  personName: 'Luis Mora',
  branchId: 'del-valle',
  branchName: 'Del Valle',
  branchPhone: '+525555550100',
  timeZone: 'America/Mexico_City',
  date: '2027-01-08T14:00:00Z',
  studies: [
    {
      studyId: 'glucosa',
      name: 'Glucosa',
      status: 'validated',
      updatedAt: '2027-01-08T20:00:00Z',
      resultFileKey: 'guest-file',
      statusHistory: [],
      imageSeries: [],
      values: [],
    },
  ],
};
const CREDENTIALS = {folio: ORDER.folio, accessCode: '482910'};

const getOrder = () =>
  api.endpoints.getOrder.initiate({orderId: ORDER.id}, {forceRefetch: true});

/** Opens another person's order as a guest while Ana is signed in. */
async function openGuestOrder() {
  const app = await startStore({isSignedIn: true});
  const {server, store} = app;
  server.files.addFile('guest-file', 'application/pdf');
  server.files.addFile('own-file', 'application/pdf');
  server.handle('getFileLink', ({params}) =>
    server.files.createLink(params.key),
  );
  server.handle('getOrder', () => ORDER);
  server.handle('createGuestSession', () => ({
    guestToken: server.sessions.issueGuestToken(ORDER.id),
    orderId: ORDER.id,
    expiresAt: new Date(Date.now() + GUEST_SESSION_MS).toISOString(),
  }));
  await store.dispatch(
    api.endpoints.createGuestSession.initiate({quickResultsInput: CREDENTIALS}),
  );
  await store.dispatch(getOrder());
  return {
    ...app,
    getStatus: () => selectGuestStatus(store.getState(), ORDER.id),
  };
}

it('uses the guest token for the order and its files', async () => {
  const {server, store} = await openGuestOrder();

  await store.dispatch(loadDataUri('guest-file'));

  expect(server.getRequests('getOrder')[0].guestOrderId).toBe(ORDER.id);
  expect(server.getRequests('getFileLink')[0].guestOrderId).toBe(ORDER.id);
});

it("uses the patient's token for any other file", async () => {
  const {server, store} = await openGuestOrder();

  await store.dispatch(loadDataUri('own-file'));

  expect(server.getRequests('getFileLink')[0].patient).toEqual(ANA);
});

it('expires after 30 minutes', async () => {
  const {getStatus} = await openGuestOrder();

  await jest.advanceTimersByTimeAsync(GUEST_SESSION_MS - 1);
  expect(getStatus()).toBe('active');
  await jest.advanceTimersByTimeAsync(1);
  expect(getStatus()).toBe('expired');
});

it('expires on return when the 30 minutes passed in the background', async () => {
  const {getStatus, services} = await openGuestOrder();
  services.appState.visibility.setValue('background');
  jest.setSystemTime(Date.now() + GUEST_SESSION_MS);

  services.appState.visibility.setValue('foreground');

  expect(getStatus()).toBe('expired');
});

it('expires when the server refuses its token', async () => {
  const {getStatus, server, store} = await openGuestOrder();
  server.sessions.expireGuestTokens();

  await store.dispatch(getOrder());

  expect(getStatus()).toBe('expired');
});

it('keeps the patient signed in when the server refuses the guest token', async () => {
  const {server, store} = await openGuestOrder();
  server.sessions.expireGuestTokens();

  await store.dispatch(getOrder());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it('leaves nothing of the order in the cache when it ends', async () => {
  const {store} = await openGuestOrder();

  store.dispatch(guestSessionEnded());

  expect(JSON.stringify(store.getState())).not.toContain(ORDER.personName);
});

it('forgets the access code when it expires', async () => {
  const {store} = await openGuestOrder();

  await jest.advanceTimersByTimeAsync(GUEST_SESSION_MS);

  expect(JSON.stringify(store.getState())).not.toContain(
    CREDENTIALS.accessCode,
  );
});

it.each([
  ['guest token', 'guest-'],
  ['folio', CREDENTIALS.folio],
  ['access code', CREDENTIALS.accessCode],
])('never stores the %s', async (_name, secret) => {
  const {services} = await openGuestOrder();
  await flushPendingWork();

  expect(
    [
      ...services.secureStorage.items.values(),
      ...services.keyValueStorage.items.values(),
    ].join(),
  ).not.toContain(secret);
});
