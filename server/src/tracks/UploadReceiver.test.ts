import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { createClient, matchError } from '../../test/support/ApiClient.js';
import { encodeSilence, SHORT_WAV } from '../../test/support/audio.js';
import {
  createTemporaryDirectory,
  listMediaEntries,
} from '../../test/support/files.js';
import { startTestServer } from '../../test/support/testServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

async function startUploadServer() {
  const server = await startTestServer();
  return { server, client: await createClient(server) };
}

/** Sends the headers and `SHORT_WAV`, and leaves the request open. Without `contentLength` it is chunked. */
function startUpload(
  { server, token },
  contentLength?,
  idempotencyKey = 'key',
) {
  const request = http.request(`${server.url}/tracks?fileName=Song.wav`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'idempotency-key': idempotencyKey,
      ...(contentLength && { 'content-length': contentLength }),
    },
  });
  request.on('error', () => {}).write(SHORT_WAV);
  onTestFinished(() => {
    request.destroy();
  });
  return request;
}

async function readResponse(request) {
  const [response] = await once(request, 'response');
  return { status: response.statusCode, body: await json(response) };
}

function waitForMediaEntryCount(server, entryCount) {
  return waitUntil(() =>
    expect(listMediaEntries(server)).toHaveLength(entryCount),
  );
}

it('creates a track titled after the file, with no analysis yet', async () => {
  const { client } = await startUploadServer();

  expect(
    await client.uploadTrack({ fileName: 'Été 50% #2 (микс).m4a' }),
  ).toMatchObject({
    source: 'imported',
    status: 'uploading',
    title: 'Été 50% #2 (микс)',
    bpm: null,
    key: null,
    marks: [],
    labelColor: expect.stringMatching(/^#[0-9a-f]{6}$/),
  });
});

it.each([
  ['an empty file', () => ''],
  ['a text file', () => 'These are the lyrics.\n'.repeat(100)],
  [
    'an M3U playlist of a local file',
    songPath =>
      `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\n${songPath}\n#EXT-X-ENDLIST\n`,
  ],
  [
    'a concat script of a local file',
    songPath => `ffconcat version 1.0\nfile '${songPath}'\n`,
  ],
])(
  'refuses %s named .mp3 and keeps nothing',
  async (_description, getContent) => {
    const { server, client } = await startUploadServer();
    const songPath = path.join(createTemporaryDirectory(), 'song.wav');
    await writeFile(songPath, SHORT_WAV);

    const response = await client.requestUpload({
      content: Buffer.from(getContent(songPath)),
      fileName: 'song.mp3',
    });

    expect(response).toEqual(matchError(422, 'unsupported_file'));
    expect(await client.listTracks()).toEqual([]);
    expect(listMediaEntries(server)).toEqual([]);
  },
);

it('refuses a tiny file that decodes to two hours', async () => {
  const { server, client } = await startUploadServer();
  const content = await encodeSilence('long.flac', 2 * 3600, [
    '-frame_size',
    '65535',
  ]);
  expect(content.length).toBeLessThan(50_000);

  expect(await client.requestUpload({ content })).toEqual(
    matchError(422, 'track_too_long'),
  );
  expect(listMediaEntries(server)).toEqual([]);
});

it('refuses an upload over 1 GiB before its body arrives', async () => {
  const { client } = await startUploadServer();

  expect(await readResponse(startUpload(client, 2 ** 30 + 1))).toEqual(
    matchError(413, 'file_too_large'),
  );
});

it('refuses a body without a declared length once it passes 1 GiB, and keeps nothing', async () => {
  const { server, client } = await startUploadServer();
  const request = startUpload(client);
  const chunks = Array(1024).fill(Buffer.alloc(2 ** 20));

  Readable.from(chunks).pipe(request, { end: false });

  expect(await readResponse(request)).toEqual(
    matchError(413, 'file_too_large'),
  );
  expect(listMediaEntries(server)).toEqual([]);
});

it('keeps nothing of an aborted upload, and accepts its key again', async () => {
  const { server, client } = await startUploadServer();
  const request = startUpload(client, 2 * SHORT_WAV.length);
  await waitForMediaEntryCount(server, 1);

  request.destroy();
  await waitForMediaEntryCount(server, 0);
  const track = await client.uploadTrack({ idempotencyKey: 'key' });

  expect(await client.listTracks()).toEqual([track]);
});

it('keeps nothing of an upload whose account is deleted meanwhile', async () => {
  const { server, client } = await startUploadServer();
  const request = startUpload(client, SHORT_WAV.length + 2);
  await waitForMediaEntryCount(server, 1);

  await client.delete('/me');
  request.end(Buffer.alloc(2));

  expect(await readResponse(request)).toEqual(matchError(401, 'unauthorized'));
  expect(listMediaEntries(server)).toEqual([]);
});

it('stores one track for concurrent and later requests with one idempotency key', async () => {
  const { server, client } = await startUploadServer();
  const uploadTrack = () => client.uploadTrack({ idempotencyKey: 'key' });

  const tracks = [
    ...(await Promise.all([uploadTrack(), uploadTrack()])),
    await uploadTrack(),
  ];

  expect(tracks).toEqual(Array(3).fill(tracks[0]));
  expect(listMediaEntries(server)).toEqual([`uploads/${tracks[0].id}`]);
});

it('refuses an idempotency key that was used for another file', async () => {
  const { client } = await startUploadServer();
  await client.uploadTrack({ idempotencyKey: 'key', fileName: 'first.wav' });

  expect(
    await client.requestUpload({
      idempotencyKey: 'key',
      fileName: 'second.wav',
    }),
  ).toEqual(matchError(409, 'idempotency_conflict'));
});

it('refuses an eleventh upload without a job, counting those in progress', async () => {
  const { server, client } = await startUploadServer();
  await Promise.all([client.uploadTrack(), client.uploadTrack()]);
  for (let index = 0; index < 8; index++)
    startUpload(client, 2 * SHORT_WAV.length, `key-${index}`);
  await waitForMediaEntryCount(server, 10);

  expect(await client.requestUpload()).toEqual(
    matchError(429, 'too_many_uploads'),
  );
});
