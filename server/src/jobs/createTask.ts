import { crc32 } from 'node:zlib';
import { eq } from 'drizzle-orm';
import type { JobContext } from '../context.js';
import { type JobRow, tracks } from '../db/schema.js';
import type { Task } from '../worker/task.js';

export function createTask(
  { database, media }: JobContext,
  job: JobRow,
  outputDirectory: string,
): Task {
  const { request, trackId } = job;
  if (!request) return { type: 'catalog', catalogId: trackId, outputDirectory };
  if (request.type === 'generate') {
    const seed = crc32(job.id);
    return {
      type: 'generate',
      request: { prompt: request.prompt, ...request.params, seed },
      outputDirectory,
    };
  }
  const track = database
    .select()
    .from(tracks)
    .where(eq(tracks.id, trackId))
    .get();
  if (!track?.originalFileName)
    throw new Error(`Track ${trackId} has no upload`);
  return {
    type: 'separate',
    inputPath: media.getPath('uploads', trackId),
    originalFileName: track.originalFileName,
    outputDirectory,
  };
}
