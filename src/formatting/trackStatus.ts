import type { JobStage, JobType } from '../api/generated/types.gen';
import { isAwaitingUpload, type Job, type JobError } from '../models/Job';
import {
  isTrackProcessing,
  isTrackUnseparated,
  type Track,
} from '../models/Track';
import type {
  Transfer,
  TransferError,
} from '../services/library/TransferTracker';
import { ERROR_MESSAGES } from './errorMessages';
import { formatPercent } from './values';

export type TrackStep = 'upload' | 'process' | 'download';

export interface TrackStatus {
  step: TrackStep;
  /** `paused` continues by itself, `failed` needs the user, and `idle` has nothing left to do. */
  state: 'waiting' | 'running' | 'paused' | 'failed' | 'idle';
  label: string;
  /** Of `step`, from 0 to 1. */
  progress: number;
}

interface StatusInputs {
  track: Track | undefined;
  job: Job | undefined;
  /** The upload or submission of a local job, otherwise the track's download. */
  transfer: Transfer | undefined;
  isOnline: boolean;
}

type StepStatus = Pick<TrackStatus, 'state' | 'label'>;

const OFFLINE: StepStatus = { state: 'paused', label: 'Needs connection' };
const INTERRUPTED: StepStatus = { state: 'paused', label: 'Reconnecting' };
const QUEUED: StepStatus = { state: 'waiting', label: 'In the queue' };

const JOB_ERROR_MESSAGES: Record<JobError, string> = {
  ...ERROR_MESSAGES,
  file_unreadable: 'This file could not be read. Choose it again.',
  device_storage_full: 'Not enough space on this phone',
};

function getStageLabel(type: JobType, stage: JobStage | null): string {
  if (stage === 'packaging') return 'Finishing';
  if (type === 'generate') return 'Generating';
  return stage === 'rendering' ? 'Separating' : 'Finding the beat';
}

function getJobState(job: Job, inputs: StatusInputs): StepStatus {
  const { transfer, isOnline } = inputs;
  if (job.status === 'failed') {
    const label = JOB_ERROR_MESSAGES[job.error ?? 'job_failed'];
    return { state: 'failed', label };
  }
  if (!isOnline) return OFFLINE;
  if (transfer?.error) return INTERRUPTED;
  if (isAwaitingUpload(job)) {
    return transfer
      ? { state: 'running', label: 'Uploading' }
      : { state: 'waiting', label: 'Waiting to upload' };
  }
  if (job.status === 'queued') return QUEUED;
  return { state: 'running', label: getStageLabel(job.type, job.stage) };
}

/** For a track without stems whose job is not the user's, has not been created, or has just ended. */
function getUnfinishedState(track: Track, isOnline: boolean): StepStatus {
  if (isTrackProcessing(track)) {
    return isOnline ? { state: 'waiting', label: 'Getting ready' } : OFFLINE;
  }
  const label = isTrackUnseparated(track) ? 'Not separated' : 'Unavailable';
  return { state: 'failed', label };
}

function getDownloadState(track: Track, inputs: StatusInputs): StepStatus {
  const { transfer, isOnline } = inputs;
  if (track.locked) return { state: 'idle', label: 'Locked' };
  if (track.downloadState !== 'queued') {
    const isComplete = track.downloadState === 'complete';
    return { state: 'idle', label: isComplete ? 'Ready' : 'Not downloaded' };
  }
  if (transfer?.error === 'device_storage_full') {
    return { state: 'paused', label: JOB_ERROR_MESSAGES[transfer.error] };
  }
  if (!isOnline) return OFFLINE;
  if (transfer?.error) return INTERRUPTED;
  return transfer
    ? { state: 'running', label: 'Downloading' }
    : { state: 'waiting', label: 'Waiting to download' };
}

/** Returns the track's current step, with that step's state and progress. */
export function getTrackStatus(inputs: StatusInputs): TrackStatus {
  const { track, job, transfer, isOnline } = inputs;
  const progress = transfer?.progress ?? 0;
  if (track?.status === 'ready') {
    return { step: 'download', progress, ...getDownloadState(track, inputs) };
  }
  if (job && isAwaitingUpload(job)) {
    return { step: 'upload', progress, ...getJobState(job, inputs) };
  }
  const status = { step: 'process', progress: job?.progress ?? 0 } as const;
  if (job && job.status !== 'done') {
    return { ...status, ...getJobState(job, inputs) };
  }
  return {
    ...status,
    ...(track ? getUnfinishedState(track, isOnline) : QUEUED),
  };
}

export function formatTrackStatus({ state, label, progress }: TrackStatus) {
  return state === 'running' ? `${label} ${formatPercent(progress)}` : label;
}

export function getTransferErrorMessage(error: TransferError): string {
  return error === 'interrupted'
    ? ERROR_MESSAGES.server_unreachable
    : JOB_ERROR_MESSAGES[error];
}
