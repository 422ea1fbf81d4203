import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { mapStems, STEM_NAMES } from '../../src/models/stems.js';
import { SAMPLE_RATE } from '../../src/worker/pcm.js';
import { createTemporaryDirectory } from './files.js';

export function synthesizeSine(
  frequencyHz,
  gain,
  durationSec,
  sampleRate = SAMPLE_RATE,
) {
  return new Float32Array(Math.round(durationSec * sampleRate)).map(
    (_, frame) =>
      gain * Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRate),
  );
}

/** Encodes an ffmpeg lavfi `source` to a temporary file, and returns its path. */
export async function synthesizeFile(fileName, source, extraArguments = []) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  await execa('ffmpeg', [
    '-f',
    'lavfi',
    '-i',
    source,
    ...extraArguments,
    filePath,
  ]);
  return filePath;
}

export async function synthesizeFileWithArt(fileName, source) {
  const artPath = await synthesizeFile('art.png', 'color=red:s=64x32', [
    '-frames',
    '1',
  ]);
  const artArguments = [
    ['-i', artPath, '-map', '0', '-map', '1'],
    ['-codec:v', 'copy', '-disposition:v', 'attached_pic'],
  ];
  return synthesizeFile(fileName, source, artArguments.flat());
}

/** Returns the ratio of the power of `expected` to that of the error in `actual`. */
export function computeSnrDb(expected, actual) {
  let signalEnergy = 0;
  let errorEnergy = 0;
  for (let index = 0; index < expected.length; index++) {
    signalEnergy += expected[index] ** 2;
    errorEnergy += (expected[index] - actual[index]) ** 2;
  }
  return 10 * Math.log10(signalEnergy / errorEnergy);
}

export function findPeak(samples) {
  let frame = 0;
  for (let index = 1; index < samples.length; index++) {
    if (Math.abs(samples[index]) > Math.abs(samples[frame])) frame = index;
  }
  return { frame, magnitude: Math.abs(samples[frame]) };
}

export function sumSignals(signals) {
  return signals[0].map((_, frame) =>
    signals.reduce((sum, samples) => sum + samples[frame], 0),
  );
}

/** Decodes a package as a client does, to one 48 kHz stereo signal per stem. */
export async function decodePackage(directory) {
  const manifest = JSON.parse(
    await readFile(path.join(directory, 'manifest.json'), 'utf8'),
  );
  const { frameCount, segmentFrameCount, guardFrameCount } = manifest;
  const segments = await Promise.all(
    manifest.segments.map(({ fileName }) =>
      decodeSegment(path.join(directory, fileName)),
    ),
  );
  return mapStems(stem => {
    const startFrame =
      STEM_NAMES.indexOf(stem) * (segmentFrameCount + 2 * guardFrameCount) +
      guardFrameCount;
    return [0, 1].map(channel =>
      new Float32Array(frameCount).map((_, frame) => {
        const segment = segments[Math.floor(frame / segmentFrameCount)];
        return segment[
          2 * (startFrame + (frame % segmentFrameCount)) + channel
        ];
      }),
    );
  });
}

/** Returns interleaved stereo samples. */
export async function decodeSegment(filePath) {
  const { stdout } = await execa(
    'ffmpeg',
    ['-i', filePath, '-f', 'f32le', '-'],
    {
      encoding: 'buffer',
      stripFinalNewline: false,
    },
  );
  return new Float32Array(stdout.slice().buffer);
}
