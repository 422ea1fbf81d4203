import {
  downloadFile,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { z } from 'zod';
import type {
  FileTransfer,
  FileUpload,
  TransferResponse,
} from '../services/platform/FileStore';

const DOWNLOAD_IDLE_TIMEOUT_MS = 15_000;
/** Includes the time that the server takes to inspect the file after the last byte. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const UPLOAD_MIME_TYPE = 'application/octet-stream';

const responseSchema = z.object({ statusCode: z.number(), body: z.string() });
/** `uploadFiles` rejects for a status of 400 or above and attaches the response as `result`. */
const httpErrorSchema = z.object({ result: responseSchema });

/** `path` is absolute. */
export function downloadToPath({
  url,
  path,
  headers,
}: FileTransfer): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      // After a failure that left resume data, iOS calls this and never settles the promise.
      resumable: () => reject(new Error('The download was interrupted')),
    }).promise.then(
      ({ statusCode, body }) => resolve({ statusCode, body: body ?? '' }),
      reject,
    );
  });
}

async function readUploadResponse(
  result: Promise<unknown>,
): Promise<TransferResponse> {
  try {
    // After a connection failure iOS resolves without `statusCode`, which fails this parse.
    return responseSchema.parse(await result);
  } catch (error) {
    const httpError = httpErrorSchema.safeParse(error);
    if (!httpError.success) throw error;
    return httpError.data.result;
  }
}

/** `path` is absolute. Android's uploader has no timeout and ignores `stopUpload`, so both are enforced here. */
export function uploadFromPath(upload: FileUpload): Promise<TransferResponse> {
  const { url, path, headers, signal, onProgress } = upload;
  return new Promise((resolve, reject) => {
    let isCancelled = false;
    let idleTimer = setTimeout(cancelUpload, UPLOAD_IDLE_TIMEOUT_MS);

    const { jobId, promise } = uploadFiles({
      toUrl: url,
      // Streams from disk. The multipart mode holds the whole file in memory on iOS.
      binaryStreamOnly: true,
      files: [
        { filename: 'upload', filepath: path, filetype: UPLOAD_MIME_TYPE },
      ],
      headers: { ...headers, 'Content-Type': UPLOAD_MIME_TYPE },
      progress(event) {
        // The library sends the events of every upload to every listener.
        if (event.jobId !== jobId || isCancelled) return;
        clearTimeout(idleTimer);
        idleTimer = setTimeout(cancelUpload, UPLOAD_IDLE_TIMEOUT_MS);
        onProgress(event.totalBytesSent / event.totalBytesExpectedToSend);
      },
    });

    function cancelUpload() {
      isCancelled = true;
      clearTimeout(idleTimer);
      stopUpload(jobId);
      reject(new Error('The upload was aborted or stalled'));
    }

    signal.addEventListener('abort', cancelUpload);
    readUploadResponse(promise)
      .then(resolve, reject)
      .finally(() => {
        clearTimeout(idleTimer);
        signal.removeEventListener('abort', cancelUpload);
      });
  });
}
