import { createJob, createTrack } from '../../dev/testing/library/fixtures';
import { formatTrackStatus, getTrackStatus } from './trackStatus';

const UPLOAD = createJob({ isLocal: true, trackId: null });
const SEPARATION = createJob({
  status: 'running',
  stage: 'rendering',
  progress: 0.42,
});
const QUEUED_TRACK = createTrack({ downloadState: 'queued' });
const HALF_DONE = { progress: 0.5, error: null };

it.each([
  ['Waiting to upload', { job: UPLOAD }],
  ['Uploading 50%', { job: UPLOAD, transfer: HALF_DONE }],
  [
    'Reconnecting',
    { job: UPLOAD, transfer: { ...HALF_DONE, error: 'interrupted' } },
  ],
  ['Separating 42%', { job: SEPARATION }],
  ['Generating 42%', { job: { ...SEPARATION, type: 'generate' } }],
  ['Needs connection', { job: SEPARATION, isOnline: false }],
  [
    'Unsupported file',
    {
      job: { ...UPLOAD, status: 'failed', error: 'unsupported_file' },
      isOnline: false,
    },
  ],
  [
    'Getting ready',
    { track: createTrack({ source: 'factory', status: 'rendering' }) },
  ],
  ['Not separated', { track: createTrack({ status: 'uploading' }) }],
  [
    'Downloading 50%',
    {
      track: QUEUED_TRACK,
      job: createJob({ status: 'done' }),
      transfer: HALF_DONE,
    },
  ],
  [
    'Not enough space on this phone',
    {
      track: QUEUED_TRACK,
      transfer: { progress: 0, error: 'device_storage_full' },
    },
  ],
  ['Locked', { track: { ...QUEUED_TRACK, locked: true } }],
  ['Not downloaded', { track: createTrack() }],
  [
    'Ready',
    { track: createTrack({ downloadState: 'complete' }), isOnline: false },
  ],
])('shows "%s"', (expectedText, inputs) => {
  expect(formatTrackStatus(getTrackStatus({ isOnline: true, ...inputs }))).toBe(
    expectedText,
  );
});
