export interface FileTransfer {
  url: string;
  path: string;
  headers: Record<string, string>;
}

export interface FileUpload extends FileTransfer {
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress(progress: number): void;
}

export interface TransferResponse {
  statusCode: number;
  /** Empty for a successful download. */
  body: string;
}

export interface FileEntry {
  fileName: string;
  byteCount: number;
}

/**
 * The app's private files. Every path is relative, because the root directory moves between launches.
 * A method that writes a file creates its parent directories.
 */
export interface FileStore {
  /** Returns a URI for the audio decoder, `Image` and the share sheet. Do not store it. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns an empty list for a missing directory. */
  listFiles(directory: string): Promise<FileEntry[]>;
  getFreeByteCount(): Promise<number>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. `byteCount` must be positive. */
  readByteRange(
    path: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  overwriteBytes(
    path: string,
    byteOffset: number,
    bytes: Uint8Array,
  ): Promise<void>;
  /** Returns the digest in lowercase hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies the file at `uri`, which comes from the `FilePicker`. */
  copyPickedFile(uri: string, path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Rejects when the connection fails or stalls, which can leave a partial file. */
  downloadFile(transfer: FileTransfer): Promise<TransferResponse>;
  /** Posts the file as the request body. Rejects when the connection fails or stalls, or on abort. */
  uploadFile(upload: FileUpload): Promise<TransferResponse>;
}
