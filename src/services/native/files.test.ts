import {PermissionsAndroid, Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {FileTransferError, type RemoteFile} from '../files';
import {fileService} from './files';
import {STALL_TIMEOUT_MS} from './transfer';

const mockPaths = new Set<string>();
const mockFindPaths = (root: string) =>
  [...mockPaths].filter(path => `${path}/`.startsWith(`${root}/`));

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  ios: {excludeFromBackupKey: jest.fn()},
  MediaCollection: {copyToMediaStore: jest.fn()},
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    mkdir: async (path: string) => mockPaths.add(path),
    exists: async (path: string) => mockFindPaths(path).length > 0,
    unlink: async (root: string) =>
      mockFindPaths(root).forEach(path => mockPaths.delete(path)),
    cp: async (_source: string, destination: string) => {
      if (mockPaths.has(destination)) {
        throw new Error(`${destination} already exists`);
      }
      mockPaths.add(destination);
    },
  },
}));

const PDF: RemoteFile = {
  url: 'https://files.example.com/key',
  contentType: 'application/pdf',
};

/** Replaces the library's next request with one that the test drives. */
function mockTransfer() {
  const transfer = {
    reportProgress(_receivedBytes: number, _totalBytes: number) {},
    finish(_status: number) {},
  };
  const response = new Promise((resolve, reject) => {
    transfer.finish = status =>
      resolve({info: () => ({status}), base64: () => 'UERG'});
    jest.mocked(ReactNativeBlobUtil.config).mockImplementation((({
      path,
    }: {
      path?: string;
    }) => ({
      fetch() {
        if (path) {
          mockPaths.add(path);
        }
        return Object.assign(response, {
          cancel: () => reject(new Error('canceled')),
          progress: (
            _options: unknown,
            listener: typeof transfer.reportProgress,
          ) => (transfer.reportProgress = listener),
        });
      },
    })) as never);
  });
  return transfer;
}

function downloadPdf() {
  mockTransfer().finish(200);
  return fileService.downloadFile(PDF, 'Glucosa.pdf');
}

function mockPlatform(os: 'ios' | 'android', version = 36) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version as never);
}

beforeEach(() => {
  mockPaths.clear();
  jest.clearAllMocks();
});

describe('a transfer', () => {
  it('downloads into the private directory under the given name', async () => {
    const file = await downloadPdf();

    expect(file.path).toMatch(/^\/cache\/private-files\/[\w-]+\/Glucosa\.pdf$/);
  });

  it('rejects with the status of an error response', async () => {
    mockTransfer().finish(403);

    await expect(
      fileService.downloadFile(PDF, 'Glucosa.pdf'),
    ).rejects.toMatchObject({status: 403});
  });

  it('leaves no file after an error response', async () => {
    mockTransfer().finish(403);

    await Promise.allSettled([fileService.downloadFile(PDF, 'Glucosa.pdf')]);

    expect(mockPaths.size).toBe(0);
  });

  it('loads into memory without writing a file', async () => {
    mockTransfer().finish(200);

    expect(await fileService.loadDataUri(PDF)).toBe(
      'data:application/pdf;base64,UERG',
    );
    expect(mockPaths.size).toBe(0);
  });

  it('reports its progress', async () => {
    const transfer = mockTransfer();
    const onProgress = jest.fn();

    const loading = fileService.loadDataUri(PDF, {onProgress});
    transfer.reportProgress(1, 4);
    transfer.finish(200);

    await loading;

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('fails when no data arrives within the timeout', async () => {
    mockTransfer();

    const loading = fileService.loadDataUri(PDF);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expect(loading).rejects.toBeInstanceOf(FileTransferError);
  });

  it('outlasts the timeout while data keeps arriving', async () => {
    const transfer = mockTransfer();

    const loading = fileService.loadDataUri(PDF);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    transfer.reportProgress(1, 2);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    transfer.finish(200);

    await expect(loading).resolves.toContain('UERG');
  });

  it('stops when its signal aborts', async () => {
    mockTransfer();
    const controller = new AbortController();

    const loading = fileService.loadDataUri(PDF, {signal: controller.signal});
    controller.abort();

    await expect(loading).rejects.toBeInstanceOf(FileTransferError);
  });
});

it('deletes one file and keeps another of the same name', async () => {
  const deletedFile = await downloadPdf();
  const keptFile = await downloadPdf();

  await fileService.deleteFile(deletedFile);

  expect([...mockPaths].filter(path => path.endsWith('.pdf'))).toEqual([
    keptFile.path,
  ]);
});

it('empties the temporary directory', async () => {
  await downloadPdf();

  await fileService.clearTemporaryFiles();

  expect(mockPaths.size).toBe(0);
});

describe('on iOS', () => {
  beforeEach(() => mockPlatform('ios'));

  it('saves over an earlier copy, outside backups', async () => {
    const file = await downloadPdf();

    await fileService.saveFile(file);
    await fileService.saveFile(file);

    expect(mockPaths).toContain('/documents/Glucosa.pdf');
    expect(ReactNativeBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
      '/documents/Glucosa.pdf',
    );
  });

  it('shares the file itself, and accepts a dismissal', async () => {
    const file = await downloadPdf();

    await fileService.shareFile(file);

    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${file.path}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });
});

describe('on Android', () => {
  it('saves to Downloads', async () => {
    mockPlatform('android');
    const file = await downloadPdf();

    await fileService.saveFile(file);

    expect(
      ReactNativeBlobUtil.MediaCollection.copyToMediaStore,
    ).toHaveBeenCalledWith(
      {
        name: 'Glucosa.pdf',
        parentFolder: 'Aclara',
        mimeType: 'application/pdf',
      },
      'Download',
      file.path,
    );
  });

  it('does not save on Android 9 without the storage permission', async () => {
    mockPlatform('android', 28);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    await expect(fileService.saveFile(await downloadPdf())).rejects.toThrow(
      'denied',
    );
  });

  it('shares a copy that outlives the viewed file', async () => {
    mockPlatform('android');
    const file = await downloadPdf();

    await fileService.shareFile(file);
    await fileService.deleteFile(file);

    const [{url}] = jest.mocked(Share.open).mock.calls[0];
    expect(mockPaths).toContain(url?.replace('file://', ''));
  });
});

it('shares text', async () => {
  await fileService.shareText('https://aclara.mx/d/token');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'https://aclara.mx/d/token',
    failOnCancel: false,
  });
});
