import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/files.js';
import { synthesizeFile } from '../../../test/support/signals.js';
import { InvalidInputError } from '../task.js';
import { probeAudioFile } from './probeAudioFile.js';

const UNSUPPORTED = { code: 'unsupported_file' };
const TOO_LONG = { code: 'track_too_long' };

afterEach(() => vi.unstubAllEnvs());

function synthesizeSilence(fileName, sampleRate, durationSec) {
  return synthesizeFile(fileName, `anullsrc=r=${sampleRate}:cl=mono`, [
    '-t',
    `${durationSec}`,
  ]);
}

it('measures a headerless VBR MP3 by its frames, not by its opening bit rate', async () => {
  const silenceThenNoise = 'anoisesrc=d=9:r=44100,adelay=1000';
  const filePath = await synthesizeFile('vbr.mp3', silenceThenNoise, [
    '-q:a',
    '0',
    '-write_xing',
    '0',
  ]);

  const { durationMs } = await probeAudioFile(filePath);

  expect(durationMs).toBeGreaterThanOrEqual(10_000);
  expect(durationMs).toBeLessThan(10_100);
});

it('accepts exactly 15 minutes', async () => {
  const filePath = await synthesizeSilence('limit.flac', 2000, 900);

  expect(await probeAudioFile(filePath)).toEqual({ durationMs: 900_000 });
});

it('refuses 15 minutes and one second', async () => {
  const filePath = await synthesizeSilence('long.flac', 2000, 901);

  await expect(probeAudioFile(filePath)).rejects.toMatchObject(TOO_LONG);
});

it.each([
  ['compressed silence', 'hours.flac', 100],
  ['a sample rate of 1 Hz', 'hours.wav', 1],
])(
  'refuses a tiny file that lasts 10 hours through %s',
  async (_, fileName, sampleRate) => {
    const filePath = await synthesizeFile(
      fileName,
      `anullsrc=r=${sampleRate}:cl=mono`,
      ['-t', '36000', '-frame_size', '32768'],
    );

    expect((await stat(filePath)).size).toBeLessThan(100_000);
    await expect(probeAudioFile(filePath)).rejects.toMatchObject(TOO_LONG);
  },
);

it.each([
  ['an empty file', ''],
  ['a text file', 'These are my lyrics.\n'.repeat(500)],
])('refuses %s named .mp3', async (_, content) => {
  const filePath = path.join(createTemporaryDirectory(), 'song.mp3');
  await writeFile(filePath, content);

  await expect(probeAudioFile(filePath)).rejects.toMatchObject(UNSUPPORTED);
});

it.each([
  ['concat', 'ffconcat version 1.0\nfile other.mp3\n'],
  [
    'HLS',
    '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.mp3\n#EXT-X-ENDLIST\n',
  ],
])('refuses a %s playlist of a local song, named .mp3', async (_, playlist) => {
  const otherPath = await synthesizeFile('other.mp3', 'sine=d=1');
  const filePath = path.join(path.dirname(otherPath), 'playlist.mp3');
  await writeFile(filePath, playlist);

  await expect(probeAudioFile(filePath)).rejects.toMatchObject(UNSUPPORTED);
});

it.each([
  ['a WAV header with no samples', 'empty.wav', 'sine=d=1,atrim=start=2'],
  ['audio in a format that is not listed', 'song.au', 'sine=d=1'],
  ['a video with no audio', 'video.mp4', 'color=d=0.1:s=16x16'],
])('refuses %s', async (_, fileName, source) => {
  const filePath = await synthesizeFile(fileName, source);

  await expect(probeAudioFile(filePath)).rejects.toMatchObject(UNSUPPORTED);
});

it('does not blame the file when ffmpeg is missing', async () => {
  const filePath = await synthesizeFile('song.wav', 'sine=d=1');
  vi.stubEnv('PATH', createTemporaryDirectory());

  const result = probeAudioFile(filePath);

  await expect(result).rejects.toThrow('ENOENT');
  await expect(result).rejects.not.toBeInstanceOf(InvalidInputError);
});
