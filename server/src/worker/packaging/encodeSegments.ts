import { constants, setPriority } from 'node:os';
import { execa } from 'execa';
import { STEM_NAMES } from '../../models/stems.js';
import { FFMPEG_BASE_ARGUMENTS, formatFfmpegPath } from '../decoding/ffmpeg.js';
import { SAMPLE_RATE } from '../pcm.js';
import {
  BLOCK_MS,
  convertMsToFrames,
  HEADROOM_GAIN_DB,
  PACKAGE_SAMPLE_RATE,
} from './packageFormat.js';

const FILE_FRAME_COUNT =
  STEM_NAMES.length * convertMsToFrames(BLOCK_MS, PACKAGE_SAMPLE_RATE);

// The lowdelay application excludes Opus's speech mode, which does not preserve the waveform, so
// the stems still sum to the mixture. Level 1 is the lowest that detects transients.
const OPUS_ARGUMENTS = [
  ['-codec:a', 'libopus'],
  ['-b:a', '112k'],
  ['-application', 'lowdelay'],
  ['-compression_level', '1'],
].flat();

/**
 * Resamples consecutive raw segments and writes one Ogg Opus file per output path.
 * The resampler smears each block into the next, but only inside their guard frames.
 */
export async function encodeSegments(
  inputPath: string,
  outputPaths: string[],
): Promise<void> {
  const encoder = execa(
    'ffmpeg',
    [
      FFMPEG_BASE_ARGUMENTS,
      // Otherwise ffmpeg 5 exits with code 0 after a full disk has truncated an output.
      '-xerror',
      ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2'],
      ['-i', formatFfmpegPath(inputPath)],
      ['-filter_complex', getFilterGraph(outputPaths.length)],
      outputPaths.flatMap((path, index) => [
        ...['-map', `[segment${index}]`],
        ...OPUS_ARGUMENTS,
        formatFfmpegPath(path),
      ]),
    ].flat(),
  );
  // An inference thread that loses its core to the encoder stalls the other threads too.
  if (encoder.pid) setPriority(encoder.pid, constants.priority.PRIORITY_LOW);
  await encoder;
}

function getFilterGraph(segmentCount: number): string {
  const indices = Array.from({ length: segmentCount }, (_, index) => index);
  const sharedFilters = [
    `volume=${HEADROOM_GAIN_DB}dB`,
    `aresample=${PACKAGE_SAMPLE_RATE}`,
    `asplit=${segmentCount}${indices.map(index => `[copy${index}]`).join('')}`,
  ];
  const trimFilters = indices.map(index => {
    const startFrame = index * FILE_FRAME_COUNT;
    const range = `start_sample=${startFrame}:end_sample=${startFrame + FILE_FRAME_COUNT}`;
    return `[copy${index}]atrim=${range},asetpts=N/SR/TB[segment${index}]`;
  });
  return [sharedFilters.join(','), ...trimFilters].join(';');
}
