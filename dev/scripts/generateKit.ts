// Writes assets/kit from CC0 recordings. Requires ffmpeg.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { convertDbToGain } from '../../src/audio/graph/decibels';
import { convertMsToFrames, SAMPLE_RATE } from '../../src/audio/graph/time';
import {
  SAMPLE_NAMES,
  type SampleName,
} from '../../src/audio/sampler/sampleNames';
import {
  encodeWav,
  measurePeak,
  measureRms,
} from '../native-audio-host/signals';

interface SampleSettings {
  sourceName: string;
  maxLengthMs: number;
  highPassHz: number;
  /** Gain into a tanh saturator, whose harmonics carry a low drum on a small speaker. */
  drive: number;
  /** A high shelf from `SPEAKER_CUTOFF_HZ` up, before the saturator. */
  presenceDb: number;
}

const SETTINGS: Record<SampleName, SampleSettings> = {
  kick: {
    sourceName: 'drum_heavy_kick',
    maxLengthMs: 270,
    highPassHz: 50,
    drive: 4,
    presenceDb: 23,
  },
  snare: {
    sourceName: 'drum_snare_hard',
    maxLengthMs: 400,
    highPassHz: 100,
    drive: 2,
    presenceDb: 4,
  },
  snap: {
    sourceName: 'perc_snap',
    maxLengthMs: 300,
    highPassHz: 200,
    drive: 5,
    presenceDb: 0,
  },
  hat: {
    sourceName: 'drum_cymbal_closed',
    maxLengthMs: 200,
    highPassHz: 300,
    drive: 4,
    presenceDb: 0,
  },
  open: {
    sourceName: 'drum_cymbal_open',
    maxLengthMs: 700,
    highPassHz: 300,
    drive: 1,
    presenceDb: 0,
  },
  crash: {
    sourceName: 'drum_splash_hard',
    maxLengthMs: 900,
    highPassHz: 200,
    drive: 1,
    presenceDb: 0,
  },
  tom: {
    sourceName: 'drum_tom_hi_hard',
    maxLengthMs: 450,
    highPassHz: 90,
    drive: 3,
    presenceDb: 17,
  },
  tabla: {
    sourceName: 'tabla_na',
    maxLengthMs: 500,
    highPassHz: 120,
    drive: 2,
    presenceDb: 0,
  },
  bell: {
    sourceName: 'drum_cowbell',
    maxLengthMs: 350,
    highPassHz: 200,
    drive: 2,
    presenceDb: 0,
  },
};

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/supersonic-scsynth-samples/samples',
);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/kit');
const RAW_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', `${SAMPLE_RATE}`];

// A phone's speaker reproduces little below this.
const SPEAKER_CUTOFF_HZ = 400;
const SPEAKER_LEVEL_DB = -18;
const LEVEL_WINDOW_FRAMES = convertMsToFrames(200);
const MAX_PEAK = 0.95;
const ONSET_THRESHOLD = 0.02;
const FADE_OUT_FRACTION = 0.4;

function runFfmpeg(
  inputOptions: string[],
  filter: string,
  input?: Float32Array,
): Float32Array {
  const bytes = execFileSync(
    'ffmpeg',
    [
      '-v',
      'error',
      ...inputOptions,
      '-af',
      `aformat=flt,${filter}`,
      ...RAW_FORMAT,
      '-',
    ],
    { input },
  );
  return new Float32Array(new Uint8Array(bytes).buffer);
}

function applyGain(samples: Float32Array, gain: number): Float32Array {
  return samples.map(sample => sample * gain);
}

/** Returns the filtered recording in mono with a peak of 1. */
function readSource({
  sourceName,
  highPassHz,
  presenceDb,
}: SampleSettings): Float32Array {
  const samples = runFfmpeg(
    ['-i', path.join(SOURCE_DIRECTORY, `${sourceName}.flac`)],
    `highpass=f=${highPassHz},highshelf=f=${SPEAKER_CUTOFF_HZ}:g=${presenceDb}`,
  );
  return applyGain(samples, 1 / measurePeak(samples));
}

/** Removes the leading silence, which would delay the hit, and fades the end out. */
function trimSample(samples: Float32Array, maxLengthMs: number): Float32Array {
  const onsetFrame = samples.findIndex(
    sample => Math.abs(sample) > ONSET_THRESHOLD,
  );
  const hit = samples.subarray(
    onsetFrame,
    onsetFrame + convertMsToFrames(maxLengthMs),
  );
  const fadeFrames = FADE_OUT_FRACTION * hit.length;
  return hit.map(
    (sample, frame) =>
      sample * Math.min(1, (hit.length - 1 - frame) / fadeFrames),
  );
}

function matchSpeakerLevel(samples: Float32Array): Float32Array {
  const highPass = `highpass=f=${SPEAKER_CUTOFF_HZ}`;
  const audible = runFfmpeg([...RAW_FORMAT, '-i', '-'], highPass, samples);
  const level = measureRms(audible.subarray(0, LEVEL_WINDOW_FRAMES));
  const gain = convertDbToGain(SPEAKER_LEVEL_DB) / level;
  return applyGain(samples, Math.min(gain, MAX_PEAK / measurePeak(samples)));
}

for (const name of SAMPLE_NAMES) {
  const settings = SETTINGS[name];
  const hit = trimSample(readSource(settings), settings.maxLengthMs);
  const samples = matchSpeakerLevel(
    hit.map(sample => Math.tanh(settings.drive * sample)),
  );
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    encodeWav([samples, samples]),
  );
}
