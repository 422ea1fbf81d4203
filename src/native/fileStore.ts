import * as FileSystem from '@dr.pogodin/react-native-fs';
import { keepLocalCopy } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from '../services/platform/FileStore';
import { downloadToPath, uploadFromPath } from './fileTransfers';

const FILE_SCHEME = 'file://';

function resolvePath(path: string): string {
  return `${FileSystem.DocumentDirectoryPath}/${path}`;
}

function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

/** Creates the parent directories of `path` and returns its absolute form. */
async function preparePath(
  path: string,
  options?: FileSystem.MkdirOptionsT,
): Promise<string> {
  const absolutePath = resolvePath(path);
  await FileSystem.mkdir(getParentDirectory(absolutePath), options);
  return absolutePath;
}

function hasPath(path: string): Promise<boolean> {
  return FileSystem.exists(resolvePath(path));
}

export const fileStore: FileStore = {
  getUri: path => FILE_SCHEME + resolvePath(path),

  hasFile: hasPath,

  async listFiles(directory) {
    if (!(await hasPath(directory))) return [];
    const entries = await FileSystem.readDir(resolvePath(directory));
    return entries
      .filter(entry => entry.isFile())
      .map(entry => ({ fileName: entry.name, byteCount: entry.size }));
  },

  getFreeByteCount: async () => (await FileSystem.getFSInfo()).freeSpace,

  readText: path => FileSystem.readFile(resolvePath(path), 'utf8'),

  readBytes: async path =>
    toByteArray(await FileSystem.readFile(resolvePath(path), 'base64')),

  readByteRange: async (path, byteOffset, byteCount) =>
    toByteArray(
      await FileSystem.read(resolvePath(path), byteCount, byteOffset, 'base64'),
    ),

  writeText: async (path, text) =>
    FileSystem.writeFile(await preparePath(path), text, 'utf8'),

  async appendBytes(path, bytes) {
    const base64 = fromByteArray(bytes);
    await FileSystem.appendFile(await preparePath(path), base64, 'base64');
  },

  async overwriteBytes(path, byteOffset, bytes) {
    const base64 = fromByteArray(bytes);
    await FileSystem.write(resolvePath(path), base64, byteOffset, 'base64');
  },

  computeSha256: path => FileSystem.hash(resolvePath(path), 'sha256'),

  moveFile: async (sourcePath, destinationPath) =>
    FileSystem.moveFile(
      resolvePath(sourcePath),
      await preparePath(destinationPath),
    ),

  async copyPickedFile(uri, path) {
    // A fixed name keeps the characters of the user's file name out of every path and URI.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const copyPath = decodeURI(copy.localUri.slice(FILE_SCHEME.length));
    await FileSystem.moveFile(copyPath, await preparePath(path));
    await FileSystem.unlink(getParentDirectory(copyPath));
  },

  async removePath(path) {
    if (await hasPath(path)) await FileSystem.unlink(resolvePath(path));
  },

  async downloadFile(transfer) {
    // Apple requires content that can be downloaded again to stay out of backups.
    const path = await preparePath(transfer.path, {
      NSURLIsExcludedFromBackupKey: true,
    });
    return downloadToPath({ ...transfer, path });
  },

  uploadFile: upload =>
    uploadFromPath({ ...upload, path: resolvePath(upload.path) }),
};
