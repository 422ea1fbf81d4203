import {
  downloadFile,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { downloadToPath, uploadFromPath } from './fileTransfers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopUpload: jest.fn(),
  uploadFiles: jest.fn(),
}));

const TRANSFER = {
  url: 'https://api.splitwax.test/tracks',
  path: '/documents/file',
  headers: {},
};
const JOB_ID = 7;
const UNSETTLED = new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

function startUpload(promise) {
  uploadFiles.mockReturnValue({ jobId: JOB_ID, promise });
  const onProgress = jest.fn();
  const result = uploadFromPath({
    ...TRANSFER,
    signal: new AbortController().signal,
    onProgress,
  });
  const emitProgress = (jobId, totalBytesSent) =>
    uploadFiles.mock.lastCall[0].progress({
      jobId,
      totalBytesSent,
      totalBytesExpectedToSend: 100,
    });
  return { result, onProgress, emitProgress };
}

it('rejects a download that iOS leaves resumable and unsettled', async () => {
  downloadFile.mockReturnValue({ promise: UNSETTLED });
  const result = downloadToPath(TRANSFER);

  downloadFile.mock.lastCall[0].resumable();

  await expect(result).rejects.toThrow('interrupted');
});

it('returns the response of a refused upload', async () => {
  const response = { statusCode: 422, body: '{"code":"unsupported_file"}' };
  const error = Object.assign(new Error('Unprocessable Entity'), {
    result: response,
  });

  expect(await startUpload(Promise.reject(error)).result).toEqual(response);
});

it('rejects an upload that iOS completes without a response', async () => {
  const { result } = startUpload(Promise.resolve({ jobId: JOB_ID, body: '' }));

  await expect(result).rejects.toThrow('statusCode');
});

it('stops an upload 60 s after its last progress', async () => {
  const { result, emitProgress } = startUpload(UNSETTLED);
  jest.advanceTimersByTime(59_000);
  emitProgress(JOB_ID, 60);

  jest.advanceTimersByTime(59_000);
  expect(stopUpload).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('stalled');
});

it('ignores the progress of another upload', () => {
  const { onProgress, emitProgress } = startUpload(UNSETTLED);

  emitProgress(JOB_ID + 1, 90);
  emitProgress(JOB_ID, 25);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});
