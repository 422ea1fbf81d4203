import { mapStems, STEM_NAMES } from '../../models/stems.js';
import {
  createStereoPcm,
  sliceStereoPcm,
  type StemPcm,
  type StereoPcm,
} from '../pcm.js';
import { SlidingWindow } from '../SlidingWindow.js';
import { CHUNK_FRAME_COUNT } from './stft.js';

export type EstimatedStems = Omit<StemPcm, 'melody'>;

export interface SeparationModel {
  /** `chunk` and each returned stem have `CHUNK_FRAME_COUNT` frames. */
  separateChunk(chunk: StereoPcm): Promise<EstimatedStems>;
}

/** The model is least accurate at the ends of a chunk, so neighbours are crossfaded. */
const OVERLAP_FRAME_COUNT = CHUNK_FRAME_COUNT / 10;
const HOP_FRAME_COUNT = CHUNK_FRAME_COUNT - OVERLAP_FRAME_COUNT;

/** Separates a stream in constant memory. The stems have the mixture's length and sum to it. */
export async function* separateInChunks(
  model: SeparationModel,
  mixture: AsyncIterable<StereoPcm>,
): AsyncGenerator<StemPcm> {
  let previousStems: StemPcm | undefined;
  for await (const { pcm, outputFrameCount } of splitIntoChunks(mixture)) {
    const estimates = await model.separateChunk(pcm);
    const stems = { ...estimates, melody: subtractStems(pcm, estimates) };
    if (previousStems) {
      for (const stem of STEM_NAMES)
        crossfadeOverlap(previousStems[stem], stems[stem]);
    }
    previousStems = stems;
    yield mapStems(stem => sliceStereoPcm(stems[stem], 0, outputFrameCount));
  }
}

/** Yields overlapping chunks. `outputFrameCount` excludes the frames that the next chunk repeats. */
async function* splitIntoChunks(
  mixture: AsyncIterable<StereoPcm>,
): AsyncGenerator<{ pcm: StereoPcm; outputFrameCount: number }> {
  const window = new SlidingWindow(CHUNK_FRAME_COUNT, HOP_FRAME_COUNT);
  for await (let input of mixture) {
    while (input[0].length > window.freeFrameCount) {
      const { freeFrameCount } = window;
      window.append(sliceStereoPcm(input, 0, freeFrameCount));
      input = sliceStereoPcm(input, freeFrameCount);
      yield { pcm: window.pcm, outputFrameCount: HOP_FRAME_COUNT };
      window.advance();
    }
    window.append(input);
  }
  yield { pcm: window.pcm, outputFrameCount: window.filledFrameCount };
}

function subtractStems(mixture: StereoPcm, stems: EstimatedStems): StereoPcm {
  const remainder = createStereoPcm(CHUNK_FRAME_COUNT);
  for (const [channel, samples] of remainder.entries()) {
    samples.set(mixture[channel]);
    for (const stem of Object.values(stems)) {
      const stemSamples = stem[channel];
      for (let frame = 0; frame < CHUNK_FRAME_COUNT; frame++) {
        samples[frame] -= stemSamples[frame];
      }
    }
  }
  return remainder;
}

/** Fades the start of `current`, in place, from the end of `previous`. */
function crossfadeOverlap(previous: StereoPcm, current: StereoPcm): void {
  for (const [channel, samples] of current.entries()) {
    const previousSamples = previous[channel].subarray(HOP_FRAME_COUNT);
    for (let frame = 0; frame < OVERLAP_FRAME_COUNT; frame++) {
      const weight = frame / OVERLAP_FRAME_COUNT;
      samples[frame] =
        weight * samples[frame] + (1 - weight) * previousSamples[frame];
    }
  }
}
