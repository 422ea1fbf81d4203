import type { Manifest, PackageFile } from '../../api/generated/types.gen';
import { zManifest } from '../../api/generated/zod.gen';
import {
  fetchTrackStems,
  getArtEndpoint,
  getPackageFileEndpoint,
} from '../../api/tracks';
import type {
  StemPackageReader,
  WaveformPeaks,
} from '../../models/StemPackage';
import { InsufficientStorageError, throwIfAborted } from './errors';
import { downloadVerifiedFile, type FileDownload } from './httpTransfers';
import type { LibraryContext } from './LibraryContext';

const MANIFEST_FILE_NAME = 'manifest.json';
const PARALLEL_DOWNLOAD_COUNT = 4;

function sumByteCounts(files: readonly PackageFile[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

/** The stem packages and cover art on the phone. A segment that exists has been verified. */
export class TrackFiles implements StemPackageReader {
  /** By path, so that an audition and a full download share a file's transfer. */
  private readonly activeDownloads = new Map<string, Promise<void>>();

  constructor(private readonly context: LibraryContext) {}

  async readManifest(trackId: string): Promise<Manifest> {
    const path = this.getFilePath(trackId, MANIFEST_FILE_NAME);
    const json = await this.context.fileStore.readText(path);
    return zManifest.parse(JSON.parse(json));
  }

  async readPeaks(trackId: string): Promise<WaveformPeaks> {
    const { peaks, peaksPerSecond } = await this.readManifest(trackId);
    const path = this.getFilePath(trackId, peaks.fileName);
    const values = await this.context.fileStore.readBytes(path);
    return { peaksPerSecond, values };
  }

  getFileUri(trackId: string, fileName: string): string {
    return this.context.fileStore.getUri(this.getFilePath(trackId, fileName));
  }

  hasManifest(trackId: string): Promise<boolean> {
    const path = this.getFilePath(trackId, MANIFEST_FILE_NAME);
    return this.context.fileStore.hasFile(path);
  }

  /** Returns the URI of the cover art, which is downloaded on first use. */
  async loadArt(trackId: string): Promise<string> {
    const path = this.getArtPath(trackId);
    await this.ensureFile({ endpoint: getArtEndpoint(trackId), path });
    return this.context.fileStore.getUri(path);
  }

  async downloadManifest(trackId: string, signal: AbortSignal) {
    const { apiClient, fileStore } = this.context;
    const stems = await fetchTrackStems(apiClient, trackId);
    const path = this.getFilePath(trackId, MANIFEST_FILE_NAME);
    const json = JSON.stringify(stems.manifest);
    if (await fileStore.hasFile(path)) {
      if ((await fileStore.readText(path)) === json) return stems;
      // The existing segments were verified against another manifest.
      await this.removePackage(trackId);
    }
    throwIfAborted(signal);
    await fileStore.writeText(path, json);
    return stems;
  }

  /** Downloads those of `files` that are missing. An abort lets the transfers in progress finish. */
  async downloadFiles(
    trackId: string,
    files: readonly PackageFile[],
    signal: AbortSignal,
    onProgress?: (progress: number) => void,
  ): Promise<void> {
    const pendingFiles = await this.findMissingFiles(trackId, files);
    const totalByteCount = sumByteCounts(files);
    let missingByteCount = sumByteCounts(pendingFiles);
    await this.checkFreeSpace(missingByteCount);

    const errors: unknown[] = [];
    const downloadPendingFiles = async () => {
      while (errors.length === 0) {
        throwIfAborted(signal);
        const file = pendingFiles.shift();
        if (!file) return;
        await this.ensurePackageFile(trackId, file);
        missingByteCount -= file.byteCount;
        onProgress?.(1 - missingByteCount / totalByteCount);
      }
    };
    await Promise.all(
      Array.from({ length: PARALLEL_DOWNLOAD_COUNT }, () =>
        downloadPendingFiles().catch(error => errors.push(error)),
      ),
    );
    if (errors.length > 0) throw errors[0];
  }

  removePackage(trackId: string): Promise<void> {
    return this.removePath(this.getPackagePath(trackId));
  }

  removeArt(trackId: string): Promise<void> {
    return this.removePath(this.getArtPath(trackId));
  }

  /** First waits for the transfers under `path`, which would otherwise recreate it. */
  async removePath(path: string): Promise<void> {
    const downloads = [...this.activeDownloads]
      .filter(([downloadPath]) => downloadPath.startsWith(path))
      .map(([, download]) => download);
    await Promise.allSettled(downloads);
    await this.context.fileStore.removePath(path);
  }

  private async findMissingFiles(
    trackId: string,
    files: readonly PackageFile[],
  ): Promise<PackageFile[]> {
    const directory = this.getPackagePath(trackId);
    const entries = await this.context.fileStore.listFiles(directory);
    const fileNames = new Set(entries.map(entry => entry.fileName));
    return files.filter(file => !fileNames.has(file.fileName));
  }

  private async checkFreeSpace(requiredByteCount: number): Promise<void> {
    const freeByteCount = await this.context.fileStore.getFreeByteCount();
    if (requiredByteCount > freeByteCount) {
      throw new InsufficientStorageError(requiredByteCount, freeByteCount);
    }
  }

  private ensurePackageFile(trackId: string, file: PackageFile) {
    return this.ensureFile({
      endpoint: getPackageFileEndpoint(trackId, file.fileName),
      path: this.getFilePath(trackId, file.fileName),
      sha256: file.sha256,
    });
  }

  private ensureFile(file: FileDownload): Promise<void> {
    const download =
      this.activeDownloads.get(file.path) ??
      this.downloadIfMissing(file).finally(() =>
        this.activeDownloads.delete(file.path),
      );
    this.activeDownloads.set(file.path, download);
    return download;
  }

  private async downloadIfMissing(file: FileDownload): Promise<void> {
    if (await this.context.fileStore.hasFile(file.path)) return;
    await downloadVerifiedFile(this.context, file);
  }

  private getPackagePath(trackId: string): string {
    return `${this.context.accountPath}/tracks/${trackId}`;
  }

  private getFilePath(trackId: string, fileName: string): string {
    return `${this.getPackagePath(trackId)}/${fileName}`;
  }

  private getArtPath(trackId: string): string {
    return `${this.context.accountPath}/art/${trackId}.jpg`;
  }
}
