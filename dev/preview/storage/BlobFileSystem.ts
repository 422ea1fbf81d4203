import { createStore, delMany, entries, setMany } from 'idb-keyval';

type ChunkKey = [path: string, chunkIndex: number];

const database = createStore('splitwax-files', 'chunks');

/**
 * Files as Blobs in IndexedDB. Each append is its own record, so that a long recording is not
 * rewritten every second. The Blob handles stay in memory, which makes reads synchronous.
 */
export class BlobFileSystem {
  private readonly chunksByPath = new Map<string, Blob[]>();
  private readonly urlsByPath = new Map<string, string>();

  static async open(): Promise<BlobFileSystem> {
    const fileSystem = new BlobFileSystem();
    // IndexedDB returns the entries in key order, which is chunk order within a file.
    for (const [[path], chunk] of await entries<ChunkKey, Blob>(database)) {
      fileSystem.chunksByPath.set(path, [...fileSystem.getChunks(path), chunk]);
    }
    return fileSystem;
  }

  getPaths(): string[] {
    return [...this.chunksByPath.keys()];
  }

  hasFile(path: string): boolean {
    return this.chunksByPath.has(path);
  }

  readFile(path: string): Blob {
    if (!this.hasFile(path)) throw new Error(`No file at ${path}`);
    return new Blob(this.getChunks(path));
  }

  /** The URL of a missing file has no content, so that its reader fails as it does on a phone. */
  getUrl(path: string): string {
    const url =
      this.urlsByPath.get(path) ??
      URL.createObjectURL(new Blob(this.getChunks(path)));
    this.urlsByPath.set(path, url);
    return url;
  }

  async writeFile(path: string, content: Blob): Promise<void> {
    await Promise.all([this.removeFile(path), this.appendChunk(path, content)]);
  }

  appendChunk(path: string, chunk: Blob): Promise<void> {
    return this.setChunk(path, this.getChunks(path).length, chunk);
  }

  async overwriteRange(
    path: string,
    byteOffset: number,
    patch: Blob,
  ): Promise<void> {
    let start = byteOffset;
    for (const [chunkIndex, chunk] of this.getChunks(path).entries()) {
      const end = start + patch.size;
      if (start < chunk.size && end > 0) {
        const patchedChunk = new Blob([
          chunk.slice(0, Math.max(0, start)),
          patch.slice(Math.max(0, -start), chunk.size - start),
          chunk.slice(end),
        ]);
        await this.setChunk(path, chunkIndex, patchedChunk);
      }
      start -= chunk.size;
    }
  }

  async removeFile(path: string): Promise<void> {
    const keys = this.getChunks(path).map((_, index) => [path, index]);
    this.chunksByPath.delete(path);
    this.revokeUrl(path);
    if (keys.length > 0) await delMany(keys, database);
  }

  private setChunk(path: string, index: number, chunk: Blob): Promise<void> {
    const chunks = this.getChunks(path);
    chunks[index] = chunk;
    this.chunksByPath.set(path, chunks);
    this.revokeUrl(path);
    return setMany([[[path, index], chunk]], database);
  }

  private getChunks(path: string): Blob[] {
    return this.chunksByPath.get(path) ?? [];
  }

  private revokeUrl(path: string): void {
    const url = this.urlsByPath.get(path);
    if (url) URL.revokeObjectURL(url);
    this.urlsByPath.delete(path);
  }
}
