import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {advanceTime} from '../../dev/testing/renderApp';
import {startStore, type TestDevice} from '../../dev/testing/testDevice';
import {ServicesContext} from '../context/ServicesContext';
import {useTemporaryFile} from './useTemporaryFile';

async function renderFileHook(arrange?: (device: TestDevice) => void) {
  const {device, server, services, store} = await startStore({
    isSignedIn: true,
  });
  server.files.addFile('first', 'application/pdf');
  server.files.addFile('second', 'application/pdf');
  server.handle('getFileLink', ({params}) =>
    server.files.createLink(params.key),
  );
  arrange?.(device);
  const hook = renderHook((key: string) => useTemporaryFile(key, key), {
    initialProps: 'first',
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  await advanceTime();
  const listFileNames = () =>
    [...services.files.temporaryFiles.values()].map(file => file.name);
  return {...hook, listFileNames};
}

it('deletes the file on unmount', async () => {
  const {listFileNames, unmount} = await renderFileHook();
  expect(listFileNames()).toEqual(['first.pdf']);

  unmount();
  await advanceTime();

  expect(listFileNames()).toEqual([]);
});

it('replaces the file when the key changes', async () => {
  const {listFileNames, rerender, result} = await renderFileHook();

  rerender('second');
  await advanceTime();

  expect(result.current.file?.name).toBe('second.pdf');
  expect(listFileNames()).toEqual(['second.pdf']);
});

it('leaves no file when it unmounts during the download', async () => {
  let releaseLink!: () => void;
  const {listFileNames, unmount} = await renderFileHook(({server}) => {
    releaseLink = server.holdNext('getFileLink');
  });

  unmount();
  releaseLink();
  await advanceTime();

  expect(listFileNames()).toEqual([]);
});

it('downloads on retry after a failure', async () => {
  const {result} = await renderFileHook(({server}) =>
    server.failNext('getFileLink', 'internal_error'),
  );
  expect(result.current.error).toMatchObject({errorCode: 'internal_error'});

  act(() => result.current.retry());
  await advanceTime();

  expect(result.current.file?.name).toBe('first.pdf');
  expect(result.current.error).toBeUndefined();
});
