import type {FileContentType, FileLink} from '../../src/api/types.generated';
import {ProblemError} from './problem';

export const FILE_STORE_URL = 'https://files.aclara.test';
const LINK_LIFETIME_MS = 10 * 60_000;

/** The object storage behind the in-memory server's file links. */
export class FakeFileStore {
  /** How many of the next downloads find their link expired. */
  expiredLinkCount = 0;
  private readonly files = new Map<
    string,
    {contentType: FileContentType; content: string}
  >();

  addFile(key: string, contentType: FileContentType, content = key): void {
    this.files.set(key, {contentType, content});
  }

  deleteFile(key: string): void {
    this.files.delete(key);
  }

  createLink(key: string): FileLink {
    const file = this.files.get(key);
    if (!file) {
      throw new ProblemError('not_found');
    }
    return {
      url: `${FILE_STORE_URL}/${key}`,
      contentType: file.contentType,
      expiresAt: new Date(Date.now() + LINK_LIFETIME_MS).toISOString(),
    };
  }

  serveDownload(url: string): {status: number; data?: ArrayBuffer} {
    if (this.expiredLinkCount > 0) {
      this.expiredLinkCount -= 1;
      return {status: 403};
    }
    const file = this.files.get(url.slice(FILE_STORE_URL.length + 1));
    return file
      ? {status: 200, data: new TextEncoder().encode(file.content).buffer}
      : {status: 404};
  }
}
