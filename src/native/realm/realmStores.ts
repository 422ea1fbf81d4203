import Realm from 'realm';
import type { KeyValueStore } from '../../services/platform/KeyValueStore';
import type { LibraryStore } from '../../services/platform/LibraryStore';
import { GenerationParamsObject } from './GenerationParamsObject';
import { JobObject } from './JobObject';
import { KeyValueObject, type KeyValueEntry } from './KeyValueObject';
import { MarkObject } from './MarkObject';
import { createRecordTable } from './recordTable';
import { StemLevelsObject } from './StemLevelsObject';
import { TrackObject } from './TrackObject';

export interface RealmStores {
  libraryStore: LibraryStore;
  keyValueStore: KeyValueStore;
}

export const REALM_CONFIGURATION = {
  /** Increase it with every schema change. A renamed or retyped property also needs `onMigration`. */
  schemaVersion: 1,
  schema: [
    GenerationParamsObject,
    JobObject,
    KeyValueObject,
    MarkObject,
    StemLevelsObject,
    TrackObject,
  ],
} satisfies Realm.Configuration;

function createKeyValueStore(realm: Realm): KeyValueStore {
  const { name } = KeyValueObject.schema;
  const findEntry = (key: string) =>
    realm.objectForPrimaryKey<KeyValueEntry>(name, key);
  return {
    getItem: key => findEntry(key)?.value ?? null,
    getKeys: () => realm.objects<KeyValueEntry>(name).map(entry => entry.key),
    setItem(key, value) {
      realm.write(() =>
        realm.create(name, { key, value }, Realm.UpdateMode.Modified),
      );
    },
    removeItem(key) {
      const entry = findEntry(key);
      if (entry) realm.write(() => realm.delete(entry));
    },
  };
}

export function createRealmStores(realm: Realm): RealmStores {
  return {
    libraryStore: {
      tracks: createRecordTable(realm, TrackObject.schema),
      jobs: createRecordTable(realm, JobObject.schema),
    },
    keyValueStore: createKeyValueStore(realm),
  };
}
