import axios from 'axios';
import type { FileStore } from '../../../src/services/platform/FileStore';
import type { BlobFileSystem } from './BlobFileSystem';

const DOWNLOAD_TIMEOUT_MS = 15_000;

function createBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes.slice()]);
}

async function computeSha256(file: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await file.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export function createBrowserFileStore(files: BlobFileSystem): FileStore {
  const getPathsUnder = (path: string) =>
    files.getPaths().filter(filePath => `${filePath}/`.startsWith(`${path}/`));

  return {
    getUri: path => files.getUrl(path),
    hasFile: async path => files.hasFile(path),
    listFiles: async directory =>
      getPathsUnder(directory)
        .map(path => ({
          fileName: path.slice(directory.length + 1),
          byteCount: files.readFile(path).size,
        }))
        .filter(({ fileName }) => !fileName.includes('/')),
    async getFreeByteCount() {
      const { quota = Infinity, usage = 0 } =
        await navigator.storage.estimate();
      return quota - usage;
    },
    readText: async path => files.readFile(path).text(),
    readBytes: async path =>
      new Uint8Array(await files.readFile(path).arrayBuffer()),
    async readByteRange(path, byteOffset, byteCount) {
      const range = files
        .readFile(path)
        .slice(byteOffset, byteOffset + byteCount);
      return new Uint8Array(await range.arrayBuffer());
    },
    writeText: (path, text) => files.writeFile(path, new Blob([text])),
    appendBytes: (path, bytes) => files.appendChunk(path, createBlob(bytes)),
    overwriteBytes: (path, byteOffset, bytes) =>
      files.overwriteRange(path, byteOffset, createBlob(bytes)),
    computeSha256: async path => computeSha256(files.readFile(path)),
    async moveFile(sourcePath, destinationPath) {
      await files.writeFile(destinationPath, files.readFile(sourcePath));
      await files.removeFile(sourcePath);
    },
    async copyPickedFile(uri, path) {
      const response = await fetch(uri);
      await files.writeFile(path, await response.blob());
    },
    async removePath(path) {
      await Promise.all(
        getPathsUnder(path).map(filePath => files.removeFile(filePath)),
      );
    },
    async downloadFile({ url, path, headers }) {
      const response = await fetch(url, {
        headers,
        cache: 'no-store',
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
      const statusCode = response.status;
      if (!response.ok) return { statusCode, body: await response.text() };
      await files.writeFile(path, await response.blob());
      return { statusCode, body: '' };
    },
    async uploadFile({ url, path, headers, signal, onProgress }) {
      // axios uses XMLHttpRequest, which reports upload progress; fetch does not.
      const response = await axios.post<string>(url, files.readFile(path), {
        headers: { ...headers, 'Content-Type': 'application/octet-stream' },
        responseType: 'text',
        validateStatus: null,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return { statusCode: response.status, body: response.data };
    },
  };
}
