export interface FileTransfer {
  url: string;
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?(progress: number): void;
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
  /** Returns an empty list for a missing directory. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  overwriteBytes(
    path: string,
    byteOffset: number,
    bytes: Uint8Array,
  ): Promise<void>;
  computeSha256(path: string): Promise<string>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Rejects when the connection fails or stalls. */
  downloadFile(transfer: FileTransfer): Promise<{ statusCode: number }>;
  /** Posts the file as the multipart field `file`. Rejects when the connection fails or stalls. */
  uploadFile(
    transfer: FileTransfer,
  ): Promise<{ statusCode: number; body: string }>;
}
