import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import { synthesizeNoise } from '../../../dev/signals/synthesizeTrack.js';
import { createTemporaryDirectory } from '../../../test/support/files.js';
import { encodeSegments } from './encodeSegments.js';

afterEach(() => vi.unstubAllEnvs());

/** Makes ffmpeg's writes fail after a file's header, as on a disk that fills up. */
async function limitFfmpegFileSize() {
  const directory = createTemporaryDirectory();
  const script = [
    '#!/bin/sh',
    'trap "" XFSZ',
    'ulimit -f 8',
    'PATH="$ORIGINAL_PATH"',
    'exec ffmpeg "$@"',
  ];
  await writeFile(path.join(directory, 'ffmpeg'), script.join('\n'), {
    mode: 0o755,
  });
  vi.stubEnv('ORIGINAL_PATH', process.env.PATH);
  vi.stubEnv('PATH', directory);
}

it('rejects when a segment is only partly written', async () => {
  const directory = createTemporaryDirectory();
  const inputPath = path.join(directory, 'batch.pcm');
  await writeFile(inputPath, synthesizeNoise(4));
  await limitFfmpegFileSize();

  await expect(
    encodeSegments(inputPath, [path.join(directory, 'segment.opus')]),
  ).rejects.toThrow('File too large');
});
