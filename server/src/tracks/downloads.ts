import { readFile } from 'node:fs/promises';
import { ApiError } from '../http/ApiError.js';
import { MANIFEST_FILE_NAME, manifestSchema } from '../models/manifest.js';
import type { MediaStore } from './MediaStore.js';
import type { TrackView } from './presentTrack.js';
import type { TrackStems } from './schemas.js';

const AUDITION_DURATION_MS = 30_000;

function getPackagePath(
  media: MediaStore,
  { row }: TrackView,
  fileName: string,
): string {
  if (row.status !== 'ready') {
    throw new ApiError(
      'track_not_ready',
      `Track ${row.id} has status ${row.status}`,
    );
  }
  return media.getPath('packages', row.id, fileName);
}

export async function getTrackStems(
  media: MediaStore,
  view: TrackView,
): Promise<TrackStems> {
  const manifestPath = getPackagePath(media, view, MANIFEST_FILE_NAME);
  const manifest = manifestSchema.parse(
    JSON.parse(await readFile(manifestPath, 'utf8')),
  );
  const { segments, segmentFrameCount, sampleRate } = manifest;
  if (!view.isLocked) {
    return {
      manifest,
      firstSegmentIndex: 0,
      segmentCount: segments.length,
      lockedAuditionStartMs: null,
    };
  }

  // The catalog's own mark: a user who could move it could download the whole track.
  const startMs = view.row.marks.at(0)?.positionMs ?? 0;
  const segmentDurationMs = (1000 * segmentFrameCount) / sampleRate;
  const firstSegmentIndex = Math.floor(startMs / segmentDurationMs);
  const endSegmentIndex = Math.ceil(
    (startMs + AUDITION_DURATION_MS) / segmentDurationMs,
  );
  return {
    manifest,
    firstSegmentIndex,
    segmentCount:
      Math.min(endSegmentIndex, segments.length) - firstSegmentIndex,
    lockedAuditionStartMs: startMs,
  };
}

function isDownloadable(
  { manifest, firstSegmentIndex, segmentCount }: TrackStems,
  fileName: string,
): boolean {
  const segments = manifest.segments.slice(
    firstSegmentIndex,
    firstSegmentIndex + segmentCount,
  );
  return [manifest.peaks, ...segments].some(file => file.fileName === fileName);
}

export async function getDownloadPath(
  media: MediaStore,
  view: TrackView,
  fileName: string,
): Promise<string> {
  if (
    view.isLocked &&
    !isDownloadable(await getTrackStems(media, view), fileName)
  ) {
    throw new ApiError(
      'track_locked',
      `${fileName} is outside the audition of locked track ${view.row.id}`,
    );
  }
  return getPackagePath(media, view, fileName);
}
