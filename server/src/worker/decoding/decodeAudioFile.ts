import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import {
  concatenateStereoPcm,
  createStereoPcm,
  SAMPLE_RATE,
  type StereoPcm,
} from '../pcm.js';
import { streamDecoderOutput, type DecodeOptions } from './decoder.js';

/** Raw interleaved stereo floats at 44.1 kHz. */
export interface PcmFile {
  path: string;
  frameCount: number;
}

const PCM_OUTPUT = {
  // Without rematrix_maxval, a float downmix of 5.1 can exceed full scale by 7.7 dB.
  resamplerOptions: 'filter_size=64:rematrix_maxval=1',
  sampleRate: SAMPLE_RATE,
  channelCount: 2,
  sampleFormat: 'f32le',
  bytesPerSample: Float32Array.BYTES_PER_ELEMENT,
};
const BYTES_PER_FRAME = PCM_OUTPUT.channelCount * PCM_OUTPUT.bytesPerSample;
const CHUNK_FRAME_COUNT = SAMPLE_RATE;
/** 24 dB above full scale. A float file can hold any value, including NaN and infinity. */
const MAX_SAMPLE_MAGNITUDE = 16;

/**
 * Decodes `path` to 44.1 kHz stereo, one second at a time, in constant memory.
 * Throws `InvalidInputError` if it is undecodable, empty or longer than 15 minutes.
 */
export function streamAudioFile(
  path: string,
  options?: DecodeOptions,
): AsyncGenerator<StereoPcm> {
  return parsePcmStream(streamDecoderOutput(path, PCM_OUTPUT, options));
}

/** Decodes a short file into memory, at 21 MB per minute. */
export async function decodeAudioFile(
  path: string,
  options?: DecodeOptions,
): Promise<StereoPcm> {
  const chunks: StereoPcm[] = [];
  for await (const chunk of streamAudioFile(path, options)) chunks.push(chunk);
  return concatenateStereoPcm(chunks);
}

/** Decodes an upload to `outputPath`, for a caller that reads it more than once. */
export async function decodeToPcmFile(
  path: string,
  outputPath: string,
): Promise<PcmFile> {
  const output = createWriteStream(outputPath);
  await pipeline(streamDecoderOutput(path, PCM_OUTPUT), output);
  return {
    path: outputPath,
    frameCount: output.bytesWritten / BYTES_PER_FRAME,
  };
}

export async function* streamPcmFile({
  path,
}: PcmFile): AsyncGenerator<StereoPcm> {
  const highWaterMark = CHUNK_FRAME_COUNT * BYTES_PER_FRAME;
  yield* parsePcmStream(createReadStream(path, { highWaterMark }));
}

async function* parsePcmStream(
  byteStream: AsyncIterable<Uint8Array>,
): AsyncGenerator<StereoPcm> {
  const samples = new Float32Array(2 * CHUNK_FRAME_COUNT);
  const chunkBytes = new Uint8Array(samples.buffer);
  let byteCount = 0;
  for await (let bytes of byteStream) {
    while (bytes.length > 0) {
      const copiedBytes = bytes.subarray(0, chunkBytes.length - byteCount);
      chunkBytes.set(copiedBytes, byteCount);
      byteCount += copiedBytes.length;
      bytes = bytes.subarray(copiedBytes.length);
      if (byteCount === chunkBytes.length) {
        yield deinterleaveSamples(samples, CHUNK_FRAME_COUNT);
        byteCount = 0;
      }
    }
  }
  if (byteCount > 0) {
    yield deinterleaveSamples(samples, byteCount / BYTES_PER_FRAME);
  }
}

function deinterleaveSamples(
  samples: Float32Array,
  frameCount: number,
): StereoPcm {
  const [left, right] = createStereoPcm(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    left[frame] = sanitizeSample(samples[2 * frame]);
    right[frame] = sanitizeSample(samples[2 * frame + 1]);
  }
  return [left, right];
}

function sanitizeSample(sample: number): number {
  return Math.abs(sample) <= MAX_SAMPLE_MAGNITUDE ? sample : 0;
}
