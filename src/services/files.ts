import type {FileContentType} from '../api/types.generated';

export interface RemoteFile {
  url: string;
  contentType: FileContentType;
}

/** A file in the app's private temporary directory. */
export interface LocalFile {
  path: string;
  /** The name, with its extension, under which the file is saved or shared. */
  name: string;
  contentType: FileContentType;
}

export interface TransferOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** A transfer that did not complete. `status` is absent when no response arrived. */
export class FileTransferError extends Error {
  constructor(readonly status?: number) {
    super(`File transfer failed with HTTP status ${status ?? 'none'}`);
  }
}

export interface FileService {
  /** Downloads `source` into the temporary directory, or rejects with `FileTransferError`. */
  downloadFile(
    source: RemoteFile,
    name: string,
    options?: TransferOptions,
  ): Promise<LocalFile>;
  /** Loads `source` as a `data:` URI without touching the disk, or rejects with `FileTransferError`. */
  loadDataUri(source: RemoteFile, options?: TransferOptions): Promise<string>;
  deleteFile(file: LocalFile): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
  /** Copies `file` to the app's documents on iOS, and to Downloads on Android. */
  saveFile(file: LocalFile): Promise<void>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
