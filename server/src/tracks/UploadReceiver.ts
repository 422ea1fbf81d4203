import { randomUUID } from 'node:crypto';
import { renameSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { and, eq, inArray } from 'drizzle-orm';
import { getUserRow } from '../auth/users.js';
import { assertQuotaAvailable } from '../billing/quota.js';
import type { Database } from '../db/database.js';
import { tracks } from '../db/schema.js';
import { ApiError } from '../http/ApiError.js';
import { getTitleFromFileName } from '../models/trackText.js';
import { probeAudioFile } from '../worker/decoding/probeAudioFile.js';
import type { MediaStore } from './MediaStore.js';
import { listTrackIds } from './queries.js';
import { MAX_UPLOAD_BYTE_COUNT } from './schemas.js';

/** Per user: uploads in progress, uploads without a job, and failed imports kept for a retry. */
const MAX_PENDING_UPLOAD_COUNT = 10;

interface Upload {
  userId: string;
  idempotencyKey: string;
  fileName: string;
  body: IncomingMessage;
}

function assertUploadSize(byteCount: number): void {
  if (byteCount > MAX_UPLOAD_BYTE_COUNT) {
    throw new ApiError(
      'file_too_large',
      `An upload must be at most ${MAX_UPLOAD_BYTE_COUNT} bytes, got ${byteCount}`,
    );
  }
}

async function* readLimitedBody(body: IncomingMessage): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // The socket must outlive a failed write, so that the error response can be sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    assertUploadSize(byteCount);
    yield chunk;
  }
}

export class UploadReceiver {
  private readonly activeUploads = new Set<Upload>();

  constructor(
    private readonly database: Database,
    private readonly media: MediaStore,
  ) {}

  /** Streams the body to disk, checks that it is a supported song, and returns the id of its track. */
  async receiveUpload(upload: Upload): Promise<string> {
    const existingTrackId = this.findTrackId(upload);
    if (existingTrackId) return existingTrackId;
    assertUploadSize(Number(upload.body.headers['content-length'] ?? 0));
    assertQuotaAvailable(getUserRow(this.database, upload.userId));
    this.assertBelowPendingLimit(upload.userId);

    return this.media.withTemporaryPath(async temporaryPath => {
      this.activeUploads.add(upload);
      try {
        await writeFile(temporaryPath, readLimitedBody(upload.body), {
          flush: true,
        });
        await probeAudioFile(temporaryPath);
      } finally {
        this.activeUploads.delete(upload);
      }
      // A concurrent request with the same key may have finished first.
      return (
        this.findTrackId(upload) ?? this.createTrack(upload, temporaryPath)
      );
    });
  }

  private findTrackId({
    userId,
    idempotencyKey,
    fileName,
  }: Upload): string | undefined {
    const track = this.database
      .select()
      .from(tracks)
      .where(
        and(
          eq(tracks.ownerId, userId),
          eq(tracks.idempotencyKey, idempotencyKey),
        ),
      )
      .get();
    if (track && track.originalFileName !== fileName) {
      throw new ApiError(
        'idempotency_conflict',
        `Idempotency-Key ${idempotencyKey} was used with another fileName`,
      );
    }
    return track?.id;
  }

  private assertBelowPendingLimit(userId: string): void {
    const pendingTrackIds = listTrackIds(
      this.database,
      and(
        eq(tracks.ownerId, userId),
        eq(tracks.source, 'imported'),
        inArray(tracks.status, ['uploading', 'failed']),
      ),
    );
    const activeUploads = [...this.activeUploads].filter(
      upload => upload.userId === userId,
    );
    if (
      pendingTrackIds.length + activeUploads.length >=
      MAX_PENDING_UPLOAD_COUNT
    ) {
      throw new ApiError(
        'too_many_uploads',
        `At most ${MAX_PENDING_UPLOAD_COUNT} uploads may wait for a job`,
      );
    }
  }

  private async createTrack(
    { userId, idempotencyKey, fileName }: Upload,
    temporaryPath: string,
  ): Promise<string> {
    const id = randomUUID();
    renameSync(temporaryPath, this.media.getPath('uploads', id));
    try {
      this.database
        .insert(tracks)
        .values({
          id,
          ownerId: getUserRow(this.database, userId).id,
          source: 'imported',
          status: 'uploading',
          title: getTitleFromFileName(fileName),
          originalFileName: fileName,
          idempotencyKey,
        })
        .run();
    } catch (error) {
      await this.media.removeUpload(id);
      throw error;
    }
    return id;
  }
}
