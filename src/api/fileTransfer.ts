import {
  FileTransferError,
  type LocalFile,
  type RemoteFile,
  type TransferOptions,
} from '../services/files';
import type {AppDispatch, AppThunk} from '../store/createStore';
import type {ApiError} from './apiError';
import {api} from './endpoints.generated';
import type {FileContentType} from './types.generated';

const FILE_EXTENSIONS: Record<FileContentType, string> = {
  'application/pdf': 'pdf',
  'application/xml': 'xml',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};
const MAX_BASE_NAME_LENGTH = 80;

/** Builds a name that every file system and share target accepts from text that the lab wrote. */
export function buildFileName(baseName: string, contentType: FileContentType) {
  const safeName = baseName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/^-|-$/g, '');
  return `${safeName || 'Aclara'}.${FILE_EXTENSIONS[contentType]}`;
}

/** Each transfer asks for a new link, so the server checks access every time. */
async function requestFileLink(dispatch: AppDispatch, key: string) {
  const {data, error} = await dispatch(
    api.endpoints.getFileLink.initiate(
      {key},
      {forceRefetch: true, subscribe: false},
    ),
  );
  if (error || !data) {
    throw error ?? ({errorCode: 'cancelled'} satisfies ApiError);
  }
  return data;
}

function convertTransferError({status}: FileTransferError): ApiError {
  if (status === undefined) {
    return {errorCode: 'offline'};
  }
  return {errorCode: status === 404 ? 'not_found' : 'service_unavailable'};
}

async function transferFile<Result>(
  dispatch: AppDispatch,
  key: string,
  transfer: (source: RemoteFile) => Promise<Result>,
  canRenewLink = true,
): Promise<Result> {
  const link = await requestFileLink(dispatch, key);
  try {
    return await transfer(link);
  } catch (error) {
    if (!(error instanceof FileTransferError)) {
      throw error;
    }
    // Object storage answers 403 to an expired link.
    if (error.status === 403 && canRenewLink) {
      return transferFile(dispatch, key, transfer, false);
    }
    throw convertTransferError(error);
  }
}

/** Downloads the file `key` to a temporary file named after `baseName`. The caller deletes it. */
export function downloadFile(
  key: string,
  baseName: string,
  options?: TransferOptions,
): AppThunk<Promise<LocalFile>> {
  return (dispatch, _getState, {services}) =>
    transferFile(dispatch, key, source =>
      services.files.downloadFile(
        source,
        buildFileName(baseName, source.contentType),
        options,
      ),
    );
}

/** Loads the file `key` into memory as a `data:` URI. */
export function loadDataUri(
  key: string,
  options?: TransferOptions,
): AppThunk<Promise<string>> {
  return (dispatch, _getState, {services}) =>
    transferFile(dispatch, key, source =>
      services.files.loadDataUri(source, options),
    );
}
