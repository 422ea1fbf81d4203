import * as FileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from '../services/platform/Device';

// The share library's FileProvider exposes the cache directory, and not the app's documents.
const SHARE_DIRECTORY = `${FileSystem.CachesDirectoryPath}/share`;

export async function removeSharedCopy(): Promise<void> {
  if (await FileSystem.exists(SHARE_DIRECTORY)) {
    await FileSystem.unlink(SHARE_DIRECTORY);
  }
}

/**
 * Shares a copy, because the receiver sees the name on disk. An Android receiver can read the copy
 * after the sheet closes, so it stays until the next share or launch.
 */
export async function shareFile({
  uri,
  fileName,
  mimeType,
}: SharedFile): Promise<void> {
  await removeSharedCopy();
  await FileSystem.mkdir(SHARE_DIRECTORY);
  await FileSystem.copyFile(uri, `${SHARE_DIRECTORY}/${fileName}`);
  await Share.open({
    url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
