import type { Job } from '../../src/models/Job';
import type { Track } from '../../src/models/Track';
import type { KeyValueStore } from '../../src/services/platform/KeyValueStore';
import type {
  LibraryStore,
  RecordTable,
} from '../../src/services/platform/LibraryStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';

function createJsonTable<Item extends { id: string }>(
  storage: KeyValueStore,
  tableName: string,
): RecordTable<Item> {
  const getPrefix = (userId: string) => `${tableName}/${userId}/`;
  return {
    getRecords: userId =>
      storage
        .getKeys()
        .filter(key => key.startsWith(getPrefix(userId)))
        .flatMap(key => storage.getItem(key) ?? [])
        .map(json => JSON.parse(json)),
    saveRecords(userId, records) {
      for (const record of records) {
        storage.setItem(getPrefix(userId) + record.id, JSON.stringify(record));
      }
    },
    removeRecords(userId, ids) {
      for (const id of ids) storage.removeItem(getPrefix(userId) + id);
    },
  };
}

/** Keeps each record as JSON in `storage`. */
export class FakeLibraryStore implements LibraryStore {
  readonly tracks: RecordTable<Track>;
  readonly jobs: RecordTable<Job>;

  constructor(storage: KeyValueStore = new FakeKeyValueStore()) {
    this.tracks = createJsonTable(storage, 'tracks');
    this.jobs = createJsonTable(storage, 'jobs');
  }
}
