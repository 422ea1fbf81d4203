import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { SHORT_WAV } from './audio.js';
import { waitUntil } from './waitUntil.js';

const DEFAULT_GENERATION_PARAMS = {
  bpm: 120,
  key: '8A',
  lengthSec: 60,
  isVocal: false,
};

/** Returns the body of a response that must have succeeded. */
async function getBody(pendingResponse) {
  const { status, body } = await pendingResponse;
  expect(status, body.message).toBeLessThan(300);
  return body;
}

/** Matches the response of `ApiClient.request`. */
export function matchError(status, code) {
  return { status, body: { code, message: expect.any(String) } };
}

/** Methods named `request…` return `{ status, body }`. The others require success and return the body. */
export class ApiClient {
  constructor(
    readonly server,
    readonly token?,
    readonly userId?,
  ) {}

  async request(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: hasJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  get(path) {
    return getBody(this.request('GET', path));
  }

  post(path, body?) {
    return getBody(this.request('POST', path, body));
  }

  delete(path) {
    return getBody(this.request('DELETE', path));
  }

  getMe() {
    return this.get('/me');
  }

  getTrack(trackId) {
    return this.get(`/tracks/${trackId}`);
  }

  async listTracks() {
    return (await this.get('/tracks')).tracks;
  }

  async listJobs() {
    return (await this.get('/jobs')).jobs;
  }

  /** Returns the deltas, oldest first. */
  async listLedgerDeltas() {
    const { entries } = await this.get('/me/ledger');
    return entries.map(entry => entry.delta).reverse();
  }

  saveEdits(trackId, edits) {
    const body = { editedAt: new Date().toISOString(), ...edits };
    return getBody(this.request('PUT', `/tracks/${trackId}/edits`, body));
  }

  purchaseProduct(productId, transactionId = randomUUID()) {
    return this.post('/purchases', {
      receipt: `fake-purchase:${productId}:${transactionId}`,
    });
  }

  requestUpload({
    content = SHORT_WAV,
    fileName = 'Song.wav',
    idempotencyKey = randomUUID(),
  } = {}) {
    const path = `/tracks?fileName=${encodeURIComponent(fileName)}`;
    return this.request('POST', path, content, {
      'idempotency-key': idempotencyKey,
    });
  }

  requestSeparation(trackId, idempotencyKey = randomUUID()) {
    return this.request(
      'POST',
      '/jobs',
      { type: 'separate', trackId },
      { 'idempotency-key': idempotencyKey },
    );
  }

  requestGeneration({
    prompt = 'Warm house at dusk',
    trackId,
    idempotencyKey = randomUUID(),
    ...params
  } = {}) {
    const body = {
      type: 'generate',
      prompt,
      trackId,
      params: { ...DEFAULT_GENERATION_PARAMS, ...params },
    };
    return this.request('POST', '/jobs', body, {
      'idempotency-key': idempotencyKey,
    });
  }

  uploadTrack(options?) {
    return getBody(this.requestUpload(options));
  }

  async createSeparationJob(options?) {
    const track = await this.uploadTrack(options);
    return getBody(this.requestSeparation(track.id));
  }

  createGenerationJob(options?) {
    return getBody(this.requestGeneration(options));
  }

  /** Waits until the job has the fields of `expected`, and returns it. */
  waitForJob({ id }, expected) {
    return waitUntil(async () => {
      const job = await this.get(`/jobs/${id}`);
      expect(job).toMatchObject(expected);
      return job;
    });
  }
}

/** `credits` must be a multiple of 10. */
export async function createClient(
  server,
  {
    email = `${randomUUID()}@example.com`,
    password = 'correct horse',
    credits = 0,
  } = {},
) {
  const { token, user } = await new ApiClient(server).post('/auth/sign-up', {
    email,
    password,
  });
  const client = new ApiClient(server, token, user.id);
  for (let balance = 0; balance < credits; balance += 10) {
    await client.purchaseProduct('credits_10');
  }
  return client;
}
