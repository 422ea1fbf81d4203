import { copyFile, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { writeWavFile } from '../../../dev/cli/WavWriter.js';
import { createTemporaryDirectory } from '../../../test/support/files.js';
import {
  computeSnrDb,
  findPeak,
  synthesizeFile,
  synthesizeSine,
} from '../../../test/support/signals.js';
import { decodeAudioFile } from './decodeAudioFile.js';

function countCycles(samples) {
  const threshold = findPeak(samples).magnitude / 2;
  return samples.filter(
    (sample, frame) => sample >= threshold && samples[frame - 1] < threshold,
  ).length;
}

it.each([
  ['wav', 'pcm_u8', 22050, 'mono'],
  ['wav', 'pcm_s24le', 192000, 'stereo'],
  ['wav', 'pcm_f32le', 48000, 'stereo'],
  ['aiff', 'pcm_s32be', 96000, 'mono'],
  ['flac', 'flac', 48000, '5.1'],
  ['m4a', 'alac', 88200, 'stereo'],
  ['mp3', 'libmp3lame', 32000, 'stereo'],
])(
  'keeps the pitch and length of %s (%s, %i Hz, %s) in both channels',
  async (extension, codec, sampleRate, layout) => {
    const source = `aevalsrc=0.5*sin(2*PI*440*t):d=1:s=${sampleRate}:c=${layout}`;
    const filePath = await synthesizeFile(`tone.${extension}`, source, [
      '-codec:a',
      codec,
    ]);

    const pcm = await decodeAudioFile(filePath);

    expect(pcm.map(samples => samples.length)).toEqual([44100, 44100]);
    expect(pcm.map(countCycles)).toEqual([440, 440]);
  },
);

it('decodes 44.1 kHz float stereo exactly, across chunk boundaries', async () => {
  const expected = [
    synthesizeSine(440, 1.2, 2.5),
    synthesizeSine(101, 0.3, 2.5),
  ];
  const filePath = path.join(createTemporaryDirectory(), 'stereo.wav');
  await writeWavFile(filePath, expected);

  const [left, right] = await decodeAudioFile(filePath);

  expect(computeSnrDb(expected[0], left)).toBe(Infinity);
  expect(computeSnrDb(expected[1], right)).toBe(Infinity);
});

it('downmixes loud 5.1 without exceeding full scale', async () => {
  const filePath = await synthesizeFile(
    'surround.wav',
    'aevalsrc=0.99*sin(2*PI*440*t):d=1:c=5.1',
  );

  const [left] = await decodeAudioFile(filePath);

  expect(findPeak(left).magnitude).toBeCloseTo(0.99);
});

it('silences samples that are not finite', async () => {
  const samples = new Float32Array(1000);
  samples.set([0.5, NaN, Infinity, -0.5]);
  const filePath = path.join(createTemporaryDirectory(), 'corrupt.wav');
  await writeWavFile(filePath, [samples, samples]);

  const [left] = await decodeAudioFile(filePath);

  expect([...left.subarray(0, 4)]).toEqual([0.5, 0, 0, -0.5]);
});

it('decodes the intact part of a truncated MP3', async () => {
  const filePath = await synthesizeFile('song.mp3', 'sine=d=10');
  await truncate(filePath, Math.floor((await stat(filePath)).size / 2));

  const [left] = await decodeAudioFile(filePath);

  expect(left.length / 44100).toBeCloseTo(5, 0);
});

it.each([
  'Été 50% #2 (микс).m4a',
  'no-extension',
  'wrong-extension.mp3',
  '-i concat:a|b "%03d".m4a',
])('decodes an M4A file named %s', async fileName => {
  const sourcePath = await synthesizeFile('song.m4a', 'sine=d=1', [
    '-codec:a',
    'alac',
  ]);
  const filePath = path.join(createTemporaryDirectory(), fileName);
  await copyFile(sourcePath, filePath);

  const [left] = await decodeAudioFile(filePath);

  expect(left).toHaveLength(44100);
});

it('decodes another format when the caller lists it', async () => {
  const filePath = await synthesizeFile('song.au', 'sine=d=1');

  const [left] = await decodeAudioFile(filePath, { formats: ['au'] });

  expect(left).toHaveLength(44100);
});
