import type { ApiClient } from '../../api/ApiClient';
import type { Job } from '../../models/Job';
import type { Track } from '../../models/Track';
import type { CrashReporter } from '../platform/CrashReporter';
import type { FileStore } from '../platform/FileStore';
import type { RecordRepository } from './RecordRepository';
import type { TransferTracker } from './TransferTracker';

/** What the library's services share for one account. */
export interface LibraryContext {
  accountPath: string;
  apiClient: ApiClient;
  crashReporter: CrashReporter;
  fileStore: FileStore;
  jobs: RecordRepository<Job>;
  tracks: RecordRepository<Track>;
  transfers: TransferTracker;
}
