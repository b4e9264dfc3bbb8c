import ReactNativeBlobUtil from 'react-native-blob-util';
import {FileTransferError, type TransferOptions} from '../files';

export const STALL_TIMEOUT_MS = 10_000;

/** Fetches `url` into the file at `path` or, without one, into memory. */
export async function fetchFile(
  url: string,
  {path, onProgress, signal}: TransferOptions & {path?: string},
) {
  if (signal?.aborted) {
    throw new FileTransferError();
  }
  const task = ReactNativeBlobUtil.config(path ? {path} : {}).fetch('GET', url);
  const cancelTask = () => task.cancel();
  // On Android the library sets no read timeout for a download to disk.
  let stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
  task.progress({interval: 100}, (receivedBytes, totalBytes) => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(cancelTask, STALL_TIMEOUT_MS);
    if (totalBytes > 0) {
      onProgress?.(receivedBytes / totalBytes);
    }
  });
  signal?.addEventListener('abort', cancelTask);

  const response = await task.then(undefined, () => undefined);
  clearTimeout(stallTimer);
  signal?.removeEventListener('abort', cancelTask);
  const status = response?.info().status;
  if (!response || status !== 200) {
    throw new FileTransferError(status);
  }
  return response;
}
