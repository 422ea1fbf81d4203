import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import { zTrack } from '../../api/generated/zod.gen';
import { getUploadEndpoint } from '../../api/tracks';
import type { FileUpload, TransferResponse } from '../platform/FileStore';
import type { LibraryContext } from './LibraryContext';

export interface FileDownload {
  endpoint: string;
  path: string;
  sha256?: string;
}

interface AudioUpload extends Omit<FileUpload, 'url' | 'headers'> {
  fileName: string;
  idempotencyKey: string;
}

/** Returns null for a body that is not JSON, such as a proxy's error page. */
function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Gives a native transfer the authentication and the errors of an `ApiClient` request. */
async function sendTransfer(
  apiClient: ApiClient,
  startTransfer: (headers: Record<string, string>) => Promise<TransferResponse>,
): Promise<unknown> {
  const headers = apiClient.getAuthHeaders();
  const { statusCode, body } = await startTransfer(headers).catch(() => {
    throw new ApiError('server_unreachable');
  });
  if (statusCode >= 300) {
    throw apiClient.handleErrorResponse(statusCode, parseBody(body), headers);
  }
  return parseBody(body);
}

/** The file appears at `path` only when it is complete and matches `sha256`. */
export async function downloadVerifiedFile(
  { apiClient, fileStore }: LibraryContext,
  { endpoint, path, sha256 }: FileDownload,
): Promise<void> {
  const url = apiClient.getUrl(endpoint);
  const partialPath = `${path}.partial`;
  try {
    await sendTransfer(apiClient, headers =>
      fileStore.downloadFile({ url, path: partialPath, headers }),
    );
    if (sha256 && sha256 !== (await fileStore.computeSha256(partialPath))) {
      throw new Error(`${endpoint} does not match sha256 ${sha256}`);
    }
    await fileStore.moveFile(partialPath, path);
  } catch (error) {
    await fileStore.removePath(partialPath);
    throw error;
  }
}

/** Returns the track that the upload created. */
export async function uploadAudioFile(
  { apiClient, fileStore }: LibraryContext,
  { fileName, idempotencyKey, ...upload }: AudioUpload,
) {
  const url = apiClient.getUrl(getUploadEndpoint(fileName));
  const body = await sendTransfer(apiClient, headers =>
    fileStore.uploadFile({
      ...upload,
      url,
      headers: { ...headers, 'Idempotency-Key': idempotencyKey },
    }),
  );
  return zTrack.parse(body);
}
