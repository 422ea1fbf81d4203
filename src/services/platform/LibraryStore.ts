import type { Job } from '../../models/Job';
import type { Track } from '../../models/Track';

/** Synchronous storage for one record type, partitioned by account. Each write is one transaction. */
export interface RecordTable<Item extends { id: string }> {
  /** Returns plain objects in no particular order. */
  getRecords(userId: string): Item[];
  /** Inserts each record, or replaces the one with the same `id`. */
  saveRecords(userId: string, records: readonly Item[]): void;
  /** An unknown id is not an error. */
  removeRecords(userId: string, ids: readonly string[]): void;
}

export interface LibraryStore {
  tracks: RecordTable<Track>;
  jobs: RecordTable<Job>;
}
