import type { KeyValueStore } from '../../../src/services/platform/KeyValueStore';
import type { PlatformServices } from '../../../src/services/platform/PlatformServices';
import { FakeLibraryStore } from '../../fakes/FakeLibraryStore';
import { BlobFileSystem } from './BlobFileSystem';
import { browserFilePicker } from './browserFilePicker';
import { createBrowserFileStore } from './browserFileStore';

type BrowserStorage = Pick<
  PlatformServices,
  'filePicker' | 'fileStore' | 'keyValueStore' | 'libraryStore'
>;

const keyValueStore: KeyValueStore = {
  getItem: key => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: key => localStorage.removeItem(key),
  getKeys: () => Object.keys(localStorage),
};

/** Returns stores whose data survives a reload: records in localStorage and files in IndexedDB. */
export async function createBrowserStorage(): Promise<BrowserStorage> {
  return {
    filePicker: browserFilePicker,
    fileStore: createBrowserFileStore(await BlobFileSystem.open()),
    keyValueStore,
    libraryStore: new FakeLibraryStore(keyValueStore),
  };
}
