import { execa } from 'execa';
import { InvalidInputError } from '../task.js';
import { getRestrictedInputArguments, UPLOAD_FORMATS } from './ffmpeg.js';

export interface DecodeOptions {
  /** Accepted ffmpeg demuxers; `UPLOAD_FORMATS` by default. */
  formats?: readonly string[];
  timeoutMs?: number;
}

interface DecoderOutput {
  resamplerOptions: string;
  sampleRate: number;
  channelCount: number;
  sampleFormat: string;
  bytesPerSample: number;
}

/** Lossy encoders pad a track, so exactly 15 minutes can decode to slightly more. */
const ENCODER_PADDING_SEC = 0.25;
const MAX_DURATION_SEC = 15 * 60 + ENCODER_PADDING_SEC;
const INTERRUPTED_EXIT_CODE = 255;

/**
 * Yields the first audio stream of `path` as raw interleaved samples.
 * Throws `InvalidInputError` if it is undecodable, empty or longer than 15 minutes.
 */
export async function* streamDecoderOutput(
  path: string,
  output: DecoderOutput,
  { formats = UPLOAD_FORMATS, timeoutMs }: DecodeOptions = {},
): AsyncGenerator<Uint8Array> {
  const { sampleRate, channelCount, bytesPerSample } = output;
  const maxByteCount =
    MAX_DURATION_SEC * sampleRate * channelCount * bytesPerSample;
  const ffmpeg = execa('ffmpeg', getArguments(path, formats, output), {
    stdio: ['ignore', 'pipe', 'ignore'],
    buffer: false,
    reject: false,
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  try {
    let byteCount = 0;
    for await (const bytes of ffmpeg.stdout) {
      byteCount += bytes.length;
      if (byteCount > maxByteCount) {
        throw new InvalidInputError(
          'track_too_long',
          `The decoded audio is longer than ${MAX_DURATION_SEC} s`,
        );
      }
      yield bytes;
    }
    assertDecoded(await ffmpeg, byteCount);
  } finally {
    ffmpeg.kill();
  }
}

/**
 * Timestamps are recomputed from the decoded frames, because those in the file can be wrong.
 * Trimming precedes resampling, which can expand one packet at a very low rate to gigabytes.
 */
function getArguments(
  path: string,
  formats: readonly string[],
  output: DecoderOutput,
): string[] {
  const filters = [
    'asetpts=N/SR/TB',
    `atrim=end=${MAX_DURATION_SEC + 1}`,
    `aresample=${output.sampleRate}:${output.resamplerOptions}`,
  ];
  return [
    getRestrictedInputArguments(path, formats),
    ['-map', '0:a:0'],
    ['-filter:a', filters.join(',')],
    ['-ac', `${output.channelCount}`],
    ['-f', output.sampleFormat],
    ['-flush_packets', '0'],
    'pipe:1',
  ].flat();
}

/** The input is at fault only if ffmpeg ran to its end, not if it was missing or killed. */
function assertDecoded(
  { exitCode, shortMessage }: { exitCode?: number; shortMessage?: string },
  byteCount: number,
): void {
  if (exitCode === undefined || exitCode === INTERRUPTED_EXIT_CODE) {
    throw new Error(shortMessage);
  }
  if (exitCode !== 0 || byteCount === 0) {
    throw new InvalidInputError(
      'unsupported_file',
      `ffmpeg decoded ${byteCount} bytes and exited with code ${exitCode}`,
    );
  }
}
