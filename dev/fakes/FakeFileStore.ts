import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type {
  FileEntry,
  FileStore,
  FileTransfer,
  FileUpload,
  TransferResponse,
} from '../../src/services/platform/FileStore';

/** Answers a download, or an upload when `requestBody` is given. */
type TransferHandler = (
  transfer: FileTransfer,
  requestBody?: Buffer,
) => Promise<{ statusCode: number; body: Buffer }>;

/** An in-memory file system for tests under Node. */
export class FakeFileStore implements FileStore {
  /** Contents by relative path. */
  readonly files = new Map<string, Buffer>();
  /** The files outside the app that `copyPickedFile` can read, by URI. */
  readonly externalFiles = new Map<string, Buffer>();
  rootUri = 'file:///documents';
  /** A write that would exceed this total fails like a full disk. */
  capacityByteCount = Infinity;
  handleTransfer: TransferHandler = ({ url }) =>
    Promise.reject(new Error(`handleTransfer is not set, got ${url}`));

  getUri(path: string): string {
    return `${this.rootUri}/${path}`;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return [...this.files]
      .filter(([path]) => posix.dirname(path) === directory)
      .map(([path, bytes]) => ({
        fileName: posix.basename(path),
        byteCount: bytes.length,
      }));
  }

  async getFreeByteCount(): Promise<number> {
    return this.capacityByteCount - this.getUsedByteCount();
  }

  async readText(path: string): Promise<string> {
    return this.getFile(path).toString();
  }

  async readBytes(path: string): Promise<Uint8Array> {
    return new Uint8Array(this.getFile(path));
  }

  async readByteRange(
    path: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<Uint8Array> {
    const end = byteOffset + byteCount;
    return new Uint8Array(this.getFile(path).subarray(byteOffset, end));
  }

  async writeText(path: string, text: string): Promise<void> {
    this.setFile(path, Buffer.from(text));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const existingBytes = this.files.get(path) ?? Buffer.alloc(0);
    this.setFile(path, Buffer.concat([existingBytes, bytes]));
  }

  async overwriteBytes(
    path: string,
    byteOffset: number,
    bytes: Uint8Array,
  ): Promise<void> {
    this.getFile(path).set(bytes, byteOffset);
  }

  async computeSha256(path: string): Promise<string> {
    return createHash('sha256').update(this.getFile(path)).digest('hex');
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    this.files.set(destinationPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async copyPickedFile(uri: string, path: string): Promise<void> {
    const bytes = this.externalFiles.get(uri);
    if (!bytes) throw new Error(`EACCES: ${uri}`);
    this.setFile(path, bytes);
  }

  async removePath(path: string): Promise<void> {
    for (const filePath of [...this.files.keys()]) {
      if (`${filePath}/`.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }

  /** Writes the body whatever the status is, which is the worst case for the caller. */
  async downloadFile(transfer: FileTransfer): Promise<TransferResponse> {
    const { statusCode, body } = await this.handleTransfer(transfer);
    this.setFile(transfer.path, body);
    return { statusCode, body: statusCode === 200 ? '' : body.toString() };
  }

  async uploadFile(upload: FileUpload): Promise<TransferResponse> {
    const bytes = this.getFile(upload.path);
    upload.onProgress(1);
    const { statusCode, body } = await this.handleTransfer(upload, bytes);
    return { statusCode, body: body.toString() };
  }

  private getUsedByteCount(): number {
    return [...this.files.values()].reduce((sum, file) => sum + file.length, 0);
  }

  private getFile(path: string): Buffer {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  private setFile(path: string, bytes: Buffer): void {
    const addedByteCount = bytes.length - (this.files.get(path)?.length ?? 0);
    if (this.getUsedByteCount() + addedByteCount > this.capacityByteCount) {
      throw new Error(`ENOSPC: ${path}`);
    }
    this.files.set(path, bytes);
  }
}
