import { ApiClient } from '../../../src/api/ApiClient';
import { createLibraryServices } from '../../../src/services/library/createLibraryServices';
import { FakeCrashReporter } from '../../fakes/FakeCrashReporter';
import { FakeFileStore } from '../../fakes/FakeFileStore';
import { FakeLibraryStore } from '../../fakes/FakeLibraryStore';
import { FakeNetworkMonitor } from '../../fakes/FakeNetworkMonitor';
import { FakeLibraryServer } from './FakeLibraryServer';

/** Runs all work that needs no timer. The test must use fake timers. */
export function runPendingWork() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Runs pending work and the first retry of whatever failed. */
export function runFirstRetry() {
  return jest.advanceTimersByTimeAsync(1000);
}

/** A phone whose storage outlives the library services, as it outlives the app's process. */
export class TestPhone {
  crashReporter = new FakeCrashReporter();
  fileStore = new FakeFileStore();
  libraryStore = new FakeLibraryStore();
  networkMonitor = new FakeNetworkMonitor();
  engine = { updateTrack: jest.fn(), unloadTrack: jest.fn() };
  onUnauthorized = jest.fn();

  constructor(server = new FakeLibraryServer()) {
    this.server = server;
    this.fileStore.handleTransfer = async ({ url, headers }, bytes) => {
      const { status, data } = await server.handleRequest(
        bytes ? 'POST' : 'GET',
        url,
        headers,
        bytes,
      );
      const body = Buffer.isBuffer(data)
        ? data
        : Buffer.from(JSON.stringify(data));
      return { statusCode: status, body };
    };
    this.launchApp();
  }

  launchApp(userId = 'user') {
    const apiClient = new ApiClient({
      baseUrl: '',
      onUnauthorized: this.onUnauthorized,
      adapter: ({ method, url, headers, data }) =>
        this.server.handleRequest(
          method.toUpperCase(),
          url,
          headers,
          data && JSON.parse(data),
        ),
    });
    this.library?.dispose();
    this.library = createLibraryServices({ platform: this, apiClient, userId });
    this.library.start(this.engine);
  }

  async refreshLibrary() {
    await this.library.refreshTracks();
    await this.library.refreshJobs();
    await runPendingWork();
  }

  /** Gives the account a ready track and downloads it. */
  async addDownloadedTrack(fields) {
    const { id } = this.server.addTrack(fields);
    await this.refreshLibrary();
    await this.library.downloads.downloadTracks([id]);
  }

  getTrack(trackId = 'song') {
    return this.library.trackStore.getState().get(trackId);
  }

  getJobs() {
    return [...this.library.jobStore.getState().values()];
  }

  getFilePaths() {
    return [...this.fileStore.files.keys()];
  }
}
