import { createHash } from 'node:crypto';
import { createJob, createServerTrack } from './fixtures';

const SEGMENT_MS = 2000;
export const FILE_BYTE_COUNT = 100;

export function getFileContent(fileName) {
  return Buffer.alloc(FILE_BYTE_COUNT, fileName);
}

export function createErrorResponse(status, code) {
  return { status, data: { code, message: code } };
}

function describeFile(fileName) {
  const sha256 = createHash('sha256')
    .update(getFileContent(fileName))
    .digest('hex');
  return { fileName, byteCount: FILE_BYTE_COUNT, sha256 };
}

function describeStems({ durationMs, locked, marks }) {
  const segments = Array.from({ length: durationMs / SEGMENT_MS }, (_, index) =>
    describeFile(`segment-${index}.opus`),
  );
  return {
    manifest: {
      version: 1,
      sampleRate: 48_000,
      frameCount: durationMs * 48,
      segmentFrameCount: SEGMENT_MS * 48,
      guardFrameCount: 1920,
      loudnessGainDb: 0,
      peaksPerSecond: 100,
      peaks: describeFile('peaks.bin'),
      segments,
    },
    firstSegmentIndex: 0,
    segmentCount: segments.length,
    lockedAuditionStartMs: locked ? marks[0].positionMs : null,
  };
}

/** The track and job routes in memory, with a hook for injecting faults. */
export class FakeLibraryServer {
  tracks = new Map();
  jobs = new Map();
  /** Every request so far, as "METHOD /path". */
  requests = [];
  /** Replace it to fail, delay or alter responses. `respond` runs the route. */
  intercept = (request, respond) => respond();
  private resultsByKey = new Map();

  addTrack(fields) {
    const track = createServerTrack(fields);
    this.tracks.set(track.id, track);
    return track;
  }

  /** Applies `handler` to the next request that matches `pattern`. */
  interceptOnce(pattern, handler) {
    const previousIntercept = this.intercept;
    this.intercept = (request, respond) => {
      if (!pattern.test(request)) return previousIntercept(request, respond);
      this.intercept = previousIntercept;
      return handler(respond);
    };
  }

  /** Runs the next matching request and loses its response. */
  dropResponse(pattern) {
    this.interceptOnce(pattern, respond => {
      respond();
      throw new Error('Connection lost');
    });
  }

  /** Runs the next matching request. Resolves to a function that delivers its response. */
  delayResponse(pattern) {
    return new Promise(onRequest => {
      this.interceptOnce(pattern, respond => {
        const response = respond();
        return new Promise(deliver => onRequest(() => deliver(response)));
      });
    });
  }

  async handleRequest(method, url, headers, body) {
    const [path, query] = url.split('?fileName=');
    const request = `${method} ${path}`;
    this.requests.push(request);
    return this.intercept(request, () => {
      const key =
        method === 'POST' && `${request} ${headers['Idempotency-Key']}`;
      const data =
        this.resultsByKey.get(key) ?? this.runRoute(request, body, query);
      if (key) this.resultsByKey.set(key, data);
      if (!data) return createErrorResponse(404, 'not_found');
      return {
        status: 200,
        data: Buffer.isBuffer(data) ? data : JSON.parse(JSON.stringify(data)),
      };
    });
  }

  private runRoute(request, body, encodedFileName) {
    switch (request) {
      case 'GET /tracks':
        return { tracks: [...this.tracks.values()] };
      case 'GET /jobs':
        return { jobs: [...this.jobs.values()] };
      case 'POST /tracks':
        return this.addTrack({
          id: `track-${this.tracks.size}`,
          title: decodeURIComponent(encodedFileName),
          status: 'uploading',
        });
      case 'POST /jobs':
        return this.createJob(body);
      default:
        return this.runTrackRoute(request, body);
    }
  }

  private runTrackRoute(request, body) {
    const [method, , trackId, resource, fileName] = request.split(/ ?\//);
    const track = this.tracks.get(trackId);
    if (!track) return null;
    if (method === 'DELETE') return this.tracks.delete(trackId);
    if (method === 'PUT') {
      const marks = body.marks.map(mark => ({ ...mark, trackId }));
      const isLatest = body.editedAt >= (track.editedAt ?? '');
      return isLatest ? Object.assign(track, body, { marks }) : track;
    }
    if (!resource) return track;
    if (resource === 'stems' && !fileName) return describeStems(track);
    return getFileContent(fileName ?? resource);
  }

  private createJob({ trackId = `track-${this.tracks.size}`, ...request }) {
    const track =
      this.tracks.get(trackId) ??
      this.addTrack({ id: trackId, source: 'generated' });
    track.status = request.type === 'separate' ? 'separating' : 'rendering';
    const job = createJob({ ...request, trackId, id: `job-${this.jobs.size}` });
    this.jobs.set(job.id, job);
    return job;
  }
}
