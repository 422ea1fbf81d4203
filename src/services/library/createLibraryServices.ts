import type { ApiClient } from '../../api/ApiClient';
import { getAccountPath } from '../accountPaths';
import type { PlatformServices } from '../platform/PlatformServices';
import { AuditionLoader } from './AuditionLoader';
import { DownloadManager } from './DownloadManager';
import { Importer } from './Importer';
import { JobSubmitter } from './JobSubmitter';
import type { LibraryContext } from './LibraryContext';
import { LibraryRefresher } from './LibraryRefresher';
import { RecordRepository } from './RecordRepository';
import { syncEngine, type TrackConsumer } from './syncEngine';
import { TrackEditor } from './TrackEditor';
import { TrackFiles } from './TrackFiles';
import { TransferTracker } from './TransferTracker';

interface LibraryOptions {
  platform: Pick<
    PlatformServices,
    'crashReporter' | 'fileStore' | 'libraryStore' | 'networkMonitor'
  >;
  apiClient: ApiClient;
  userId: string;
}

export type LibraryServices = ReturnType<typeof createLibraryServices>;

function createContext(options: LibraryOptions): LibraryContext {
  const { platform, apiClient, userId } = options;
  return {
    accountPath: getAccountPath(userId),
    apiClient,
    crashReporter: platform.crashReporter,
    fileStore: platform.fileStore,
    jobs: new RecordRepository(platform.libraryStore.jobs, userId),
    tracks: new RecordRepository(platform.libraryStore.tracks, userId),
    transfers: new TransferTracker(),
  };
}

/** Returns one account's library. Its records are readable at once; nothing is sent before `start`. */
export function createLibraryServices(options: LibraryOptions) {
  const context = createContext(options);
  const { jobs, tracks, transfers } = context;
  const files = new TrackFiles(context);
  const auditionLoader = new AuditionLoader(files);
  const downloads = new DownloadManager(context, files);
  const editor = new TrackEditor(context, downloads, files);
  const importer = new Importer(context);
  const jobSubmitter = new JobSubmitter(context);
  const refresher = new LibraryRefresher(context, editor);
  const queues = [editor, jobSubmitter, importer, downloads].map(
    service => service.queue,
  );
  let subscriptions: (() => void)[] = [];

  function dispose(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const queue of queues) queue.setEnabled(false);
    auditionLoader.cancelLoading();
    tracks.close();
    jobs.close();
  }

  return {
    auditionLoader,
    downloads,
    editor,
    importer,
    jobSubmitter,
    packageReader: files,
    jobStore: jobs.store,
    trackStore: tracks.store,
    transferStore: transfers.store,
    dispose,

    start(engine: TrackConsumer): void {
      subscriptions = [
        syncEngine(tracks, engine),
        ...queues.flatMap(queue => [
          tracks.store.subscribe(() => queue.checkItems()),
          jobs.store.subscribe(() => queue.checkItems()),
        ]),
        options.platform.networkMonitor.subscribe(isOnline => {
          for (const queue of queues) queue.setEnabled(isOnline);
        }),
      ];
      Promise.all([
        importer.removeOrphanedCopies(),
        downloads.requeueMissingPackages(),
      ]).catch(error => context.crashReporter.reportError(error, 'checkFiles'));
    },

    /** A success shows that the server is reachable and the token is valid, so waiting work resumes. */
    async refreshTracks(): Promise<void> {
      await refresher.refreshTracks();
      for (const queue of queues) queue.cancelBackoff();
    },

    refreshJobs: () => refresher.refreshJobs(),

    async eraseLocalData(): Promise<void> {
      dispose();
      tracks.eraseTable();
      jobs.eraseTable();
      await files.removePath(context.accountPath);
    },
  };
}
