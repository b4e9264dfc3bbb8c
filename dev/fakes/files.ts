import axios, {isAxiosError, type AxiosAdapter} from 'axios';
import {
  FileTransferError,
  type FileService,
  type LocalFile,
  type RemoteFile,
  type TransferOptions,
} from '../../src/services/files';
import {createObservable} from './observable';

export interface FakeFile extends LocalFile {
  bytes: Uint8Array<ArrayBuffer>;
}

export type ShareOffer = {file: FakeFile} | {text: string};

const encodeBase64 = (bytes: Uint8Array) =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

export class FakeFileService implements FileService {
  /** The temporary directory, by path. */
  readonly temporaryFiles = new Map<string, FakeFile>();
  readonly savedFiles = createObservable<FakeFile[]>([]);
  /** What the share sheet offers. Setting it to null dismisses the sheet. */
  readonly shareOffer = createObservable<ShareOffer | null>(null);
  private downloadCount = 0;

  constructor(private readonly httpAdapter: AxiosAdapter) {}

  async downloadFile(
    source: RemoteFile,
    name: string,
    options?: TransferOptions,
  ) {
    const bytes = await this.fetchBytes(source, options);
    this.downloadCount += 1;
    const path = `/temporary/${this.downloadCount}/${name}`;
    const file = {path, name, contentType: source.contentType};
    this.temporaryFiles.set(path, {...file, bytes});
    return file;
  }

  async loadDataUri(source: RemoteFile, options?: TransferOptions) {
    const bytes = await this.fetchBytes(source, options);
    return `data:${source.contentType};base64,${encodeBase64(bytes)}`;
  }

  async deleteFile({path}: LocalFile) {
    this.temporaryFiles.delete(path);
  }

  async clearTemporaryFiles() {
    this.temporaryFiles.clear();
  }

  async saveFile(file: LocalFile) {
    this.savedFiles.setValue([
      ...this.savedFiles.getValue(),
      this.readFile(file),
    ]);
  }

  async shareFile(file: LocalFile) {
    this.shareOffer.setValue({file: this.readFile(file)});
  }

  async shareText(text: string) {
    this.shareOffer.setValue({text});
  }

  readFile({path}: LocalFile): FakeFile {
    const file = this.temporaryFiles.get(path);
    if (!file) {
      throw new Error(`No temporary file exists at path ${path}`);
    }
    return file;
  }

  private async fetchBytes({url}: RemoteFile, options: TransferOptions = {}) {
    try {
      const response = await axios.get<ArrayBuffer>(url, {
        adapter: this.httpAdapter,
        responseType: 'arraybuffer',
        signal: options.signal,
        onDownloadProgress: event => options.onProgress?.(event.progress ?? 0),
      });
      return new Uint8Array(response.data);
    } catch (error) {
      throw new FileTransferError(
        isAxiosError(error) ? error.response?.status : undefined,
      );
    }
  }
}
