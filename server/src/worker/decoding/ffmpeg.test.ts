import { afterEach, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/files.js';
import { assertFfmpegAvailable } from './ffmpeg.js';

afterEach(() => vi.unstubAllEnvs());

it('accepts the installed ffmpeg', async () => {
  await expect(assertFfmpegAvailable()).resolves.toBeUndefined();
});

it('says how to install a missing ffmpeg', async () => {
  vi.stubEnv('PATH', createTemporaryDirectory());

  await expect(assertFfmpegAvailable()).rejects.toThrow('apt install ffmpeg');
});
