import { streamDecoderOutput } from './decoder.js';

/** One byte per millisecond, so that the calling process reads under 1 MB. */
const PROBE_OUTPUT = {
  resamplerOptions: 'filter_size=1',
  sampleRate: 1000,
  channelCount: 1,
  sampleFormat: 'u8',
  bytesPerSample: 1,
};
const PROBE_TIMEOUT_MS = 60_000;

/**
 * Measures an upload by decoding it, because a header's duration can be missing or wrong.
 * Throws `InvalidInputError` if it is undecodable, empty or longer than 15 minutes.
 */
export async function probeAudioFile(
  path: string,
): Promise<{ durationMs: number }> {
  const options = { timeoutMs: PROBE_TIMEOUT_MS };
  let durationMs = 0;
  for await (const bytes of streamDecoderOutput(path, PROBE_OUTPUT, options)) {
    durationMs += bytes.length;
  }
  return { durationMs };
}
