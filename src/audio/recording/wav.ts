// 16-bit stereo PCM at SAMPLE_RATE. Typed arrays match WAV's little-endian order on every phone.
import type { StereoPcm } from '../graph/nodes';
import { SAMPLE_RATE } from '../graph/time';

export const WAV_HEADER_BYTES = 44;
export const WAV_FRAME_BYTES = 4;

const CHANNEL_COUNT = 2;
const BITS_PER_SAMPLE = 16;
const FULL_SCALE = 2 ** (BITS_PER_SAMPLE - 1);
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;

export function countWavFrames(fileByteCount: number): number {
  const dataBytes = Math.max(0, fileByteCount - WAV_HEADER_BYTES);
  return Math.floor(dataBytes / WAV_FRAME_BYTES);
}

export function createWavHeader(frameCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeTag = (byteOffset: number, tag: string) =>
    header.set(
      Array.from(tag, character => character.charCodeAt(0)),
      byteOffset,
    );
  const dataBytes = frameCount * WAV_FRAME_BYTES;
  writeTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataBytes, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * WAV_FRAME_BYTES, true);
  view.setUint16(32, WAV_FRAME_BYTES, true);
  view.setUint16(34, BITS_PER_SAMPLE, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Samples must be below full scale, as the master's clipper guarantees. */
export function encodeWavFrames([left, right]: StereoPcm): Uint8Array {
  const samples = new Int16Array(CHANNEL_COUNT * left.length);
  for (let frame = 0; frame < left.length; frame++) {
    samples[CHANNEL_COUNT * frame] = Math.round(left[frame] * FULL_SCALE);
    samples[CHANNEL_COUNT * frame + 1] = Math.round(right[frame] * FULL_SCALE);
  }
  return new Uint8Array(samples.buffer);
}

/** Fills `destination` from `bytes`, which must hold as many frames. */
export function decodeWavFrames(
  bytes: Uint8Array,
  destination: StereoPcm,
): void {
  const [left, right] = destination;
  // The copy aligns the samples, wherever `bytes` starts in its buffer.
  const samples = new Int16Array(new Uint8Array(bytes).buffer);
  for (let frame = 0; frame < left.length; frame++) {
    left[frame] = samples[CHANNEL_COUNT * frame] / FULL_SCALE;
    right[frame] = samples[CHANNEL_COUNT * frame + 1] / FULL_SCALE;
  }
}
