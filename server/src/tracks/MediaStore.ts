import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { ART_FILE_NAME } from '../models/manifest.js';

/** Except in `tmp`, an entry is named by its track id. */
const SUBDIRECTORIES = ['uploads', 'packages', 'art', 'tmp'] as const;

type Subdirectory = (typeof SUBDIRECTORIES)[number];

/** Retries, because the ffmpeg child of a killed worker may still be writing. */
const REMOVE_OPTIONS = { recursive: true, force: true, maxRetries: 5 };

async function flushFiles(directory: string): Promise<void> {
  for (const fileName of await readdir(directory)) {
    const file = await open(path.join(directory, fileName));
    await file.sync().finally(() => file.close());
  }
}

/** The media directory. Uploads and packages are written under `tmp` and renamed when complete. */
export class MediaStore {
  constructor(readonly mediaDirectory: string) {
    for (const subdirectory of SUBDIRECTORIES) {
      mkdirSync(this.getPath(subdirectory), { recursive: true });
    }
  }

  getPath(subdirectory: Subdirectory, ...names: string[]): string {
    return path.join(this.mediaDirectory, subdirectory, ...names);
  }

  getArtPath(trackId: string): string {
    return this.getPath('art', `${trackId}.jpg`);
  }

  /** Calls `callback` with an unused path, and then removes whatever is left there. */
  async withTemporaryPath<Result>(
    callback: (temporaryPath: string) => Promise<Result>,
  ): Promise<Result> {
    const temporaryPath = this.getPath('tmp', randomUUID());
    try {
      return await callback(temporaryPath);
    } finally {
      await rm(temporaryPath, REMOVE_OPTIONS);
    }
  }

  publishArt(trackId: string, outputDirectory: string): void {
    copyFileSync(
      path.join(outputDirectory, ART_FILE_NAME),
      this.getArtPath(trackId),
    );
  }

  /** The upload is removed next, so the package must already survive a power failure. */
  async publishPackage(
    trackId: string,
    outputDirectory: string,
  ): Promise<void> {
    const packageDirectory = this.getPath('packages', trackId);
    await flushFiles(outputDirectory);
    await rm(packageDirectory, REMOVE_OPTIONS);
    await rename(outputDirectory, packageDirectory);
  }

  async removeUpload(trackId: string): Promise<void> {
    await rm(this.getPath('uploads', trackId), REMOVE_OPTIONS);
  }

  async removeTrackFiles(trackId: string): Promise<void> {
    await this.removeUpload(trackId);
    await rm(this.getPath('packages', trackId), REMOVE_OPTIONS);
    await rm(this.getArtPath(trackId), REMOVE_OPTIONS);
  }

  hasTrackFiles(): boolean {
    return SUBDIRECTORIES.some(
      subdirectory =>
        subdirectory !== 'tmp' &&
        readdirSync(this.getPath(subdirectory)).length > 0,
    );
  }

  removeEntriesExcept(subdirectory: Subdirectory, trackIds: string[]): void {
    const retainedNames = new Set(trackIds);
    for (const entry of readdirSync(this.getPath(subdirectory))) {
      if (!retainedNames.has(path.parse(entry).name)) {
        rmSync(this.getPath(subdirectory, entry), REMOVE_OPTIONS);
      }
    }
  }
}
