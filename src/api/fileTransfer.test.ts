import {startStore} from '../../dev/testing/testDevice';
import {buildFileName, downloadFile, loadDataUri} from './fileTransfer';

async function startWithFile() {
  const app = await startStore({isSignedIn: true});
  app.server.files.addFile('key', 'application/pdf', 'PDF');
  return app;
}

it.each([
  ['Biometría hemática H4T8R2WN6C', 'Biometria-hematica-H4T8R2WN6C.pdf'],
  ['../Perfil T3/T4 (libre)', 'Perfil-T3-T4-libre.pdf'],
  ['???', 'Aclara.pdf'],
  ['a'.repeat(300), `${'a'.repeat(80)}.pdf`],
])('turns %j into a safe file name', (baseName, expected) => {
  expect(buildFileName(baseName, 'application/pdf')).toBe(expected);
});

it('downloads a file key to a temporary file', async () => {
  const {services, store} = await startWithFile();

  const file = await store.dispatch(downloadFile('key', 'Glucosa'));

  expect(services.files.readFile(file).name).toBe('Glucosa.pdf');
});

it('loads a file key into memory without writing a file', async () => {
  const {services, store} = await startWithFile();

  const dataUri = await store.dispatch(loadDataUri('key'));

  expect(dataUri).toBe('data:application/pdf;base64,UERG');
  expect(services.files.temporaryFiles.size).toBe(0);
});

it('shares one link between parallel transfers of a key', async () => {
  const {store} = await startWithFile();

  const dataUris = await Promise.all([
    store.dispatch(loadDataUri('key')),
    store.dispatch(loadDataUri('key')),
  ]);

  expect(dataUris[1]).toBe(dataUris[0]);
});

it('renews an expired link', async () => {
  const {server, store} = await startWithFile();
  server.files.expiredLinkCount = 1;

  await store.dispatch(downloadFile('key', 'Glucosa'));

  expect(server.getRequests('getFileLink')).toHaveLength(2);
});

it('renews a link only once', async () => {
  const {server, store} = await startWithFile();
  server.files.expiredLinkCount = 2;

  await expect(store.dispatch(downloadFile('key', 'Glucosa'))).rejects.toEqual({
    errorCode: 'service_unavailable',
  });
});

it('does not reuse an earlier link once the file is withdrawn', async () => {
  const {server, store} = await startWithFile();
  await store.dispatch(loadDataUri('key'));
  server.failNext('getFileLink', 'not_found');

  await expect(store.dispatch(loadDataUri('key'))).rejects.toMatchObject({
    errorCode: 'not_found',
  });
});
