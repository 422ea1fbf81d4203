import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  mkdtemp,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  type Manifest,
  MANIFEST_FILE_NAME,
} from '../../src/models/manifest.js';
import { mapStems } from '../../src/models/stems.js';
import * as packageFormat from '../../src/worker/packaging/packageFormat.js';
import { StemPackager } from '../../src/worker/packaging/StemPackager.js';
import { SAMPLE_RATE, type StereoPcm } from '../../src/worker/pcm.js';

const { SEGMENT_MS, PEAKS_FILE_NAME } = packageFormat;

const CACHE_DIRECTORY = fileURLToPath(
  new URL('../../node_modules/.cache/splitwax/fixtures', import.meta.url),
);

/** Each stem is a sine that peaks on every beat and decays to `sustainGain` of its peak. */
const STEM_SIGNALS = {
  vocal: { frequencyHz: 880, peakGain: 0.15, sustainGain: 1 },
  drums: { frequencyHz: 1760, peakGain: 0.4, sustainGain: 0.1 },
  bass: { frequencyHz: 110, peakGain: 0.25, sustainGain: 0.6 },
  melody: { frequencyHz: 440, peakGain: 0.15, sustainGain: 1 },
};
const DECAY_RATE_PER_BEAT = 10;

/** Keyed by BPM. */
const loopDirectories = new Map<number, Promise<string>>();

function renderStem(
  signal: typeof STEM_SIGNALS.vocal,
  bpm: number,
  frameCount: number,
): StereoPcm {
  const { frequencyHz, peakGain, sustainGain } = signal;
  const samples = new Float32Array(frameCount).map((_, frame) => {
    const timeSec = frame / SAMPLE_RATE;
    const decay = Math.exp(-DECAY_RATE_PER_BEAT * (((timeSec * bpm) / 60) % 1));
    const gain = peakGain * (sustainGain + (1 - sustainGain) * decay);
    return gain * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
  return [samples, samples];
}

/** Returns the fewest segments that hold a whole number of beats. `bpm` must be an integer. */
function getPeriodSegmentCount(bpm: number): number {
  let segmentCount = 1;
  while ((segmentCount * SEGMENT_MS * bpm) % 60_000 !== 0) segmentCount++;
  return segmentCount;
}

/** Packages one period of the signal between a first and a last segment, whose guards are silent. */
async function encodeLoop(bpm: number): Promise<string> {
  const cacheKey = hash(
    'sha256',
    JSON.stringify([
      bpm,
      STEM_SIGNALS,
      DECAY_RATE_PER_BEAT,
      Object.entries(packageFormat).sort(),
    ]),
  );
  const loopDirectory = path.join(CACHE_DIRECTORY, cacheKey);
  if (existsSync(loopDirectory)) return loopDirectory;

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(`${loopDirectory}-`);
  const durationMs = (getPeriodSegmentCount(bpm) + 2) * SEGMENT_MS;
  const frameCount = packageFormat.convertMsToFrames(durationMs, SAMPLE_RATE);
  const packager = new StemPackager(outputDirectory);
  await packager.write(
    mapStems(stem => renderStem(STEM_SIGNALS[stem], bpm, frameCount)),
  );
  await packager.finish();
  // The rename fails when another process has cached the same loop meanwhile.
  await rename(outputDirectory, loopDirectory).catch(() =>
    rm(outputDirectory, { recursive: true }),
  );
  return loopDirectory;
}

function getLoopDirectory(bpm: number): Promise<string> {
  const loopDirectory = loopDirectories.get(bpm) ?? encodeLoop(bpm);
  loopDirectories.set(bpm, loopDirectory);
  return loopDirectory;
}

/** Writes a playable package of any length by repeating the segments of a cached loop. */
export async function writeFixturePackage(
  outputDirectory: string,
  bpm: number,
  segmentCount: number,
): Promise<void> {
  const loopDirectory = await getLoopDirectory(bpm);
  const loop: Manifest = JSON.parse(
    await readFile(path.join(loopDirectory, MANIFEST_FILE_NAME), 'utf8'),
  );
  const loopPeaks = await readFile(path.join(loopDirectory, PEAKS_FILE_NAME));
  const peakByteCount = loopPeaks.length / loop.segments.length;
  const loopIndices = Array.from({ length: segmentCount }, (_, index) =>
    index === 0 ? 0 : 1 + ((index - 1) % getPeriodSegmentCount(bpm)),
  );

  const segments = await Promise.all(
    loopIndices.map(async (loopIndex, index) => {
      const segment = loop.segments[loopIndex];
      const fileName = packageFormat.getSegmentFileName(index);
      await copyFile(
        path.join(loopDirectory, segment.fileName),
        path.join(outputDirectory, fileName),
      );
      return { ...segment, fileName };
    }),
  );
  const peaks = Buffer.concat(
    loopIndices.map(index =>
      loopPeaks.subarray(index * peakByteCount, (index + 1) * peakByteCount),
    ),
  );
  const manifest: Manifest = {
    ...loop,
    frameCount: segmentCount * loop.segmentFrameCount,
    peaks: packageFormat.describePackageFile(PEAKS_FILE_NAME, peaks),
    segments,
  };
  await writeFile(path.join(outputDirectory, PEAKS_FILE_NAME), peaks);
  await writeFile(
    path.join(outputDirectory, MANIFEST_FILE_NAME),
    JSON.stringify(manifest),
  );
}
