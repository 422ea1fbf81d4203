import { expect, it } from 'vitest';
import { computeSnrDb, synthesizeSine } from '../../../test/support/signals.js';
import { mapStems } from '../../models/stems.js';
import {
  concatenateStereoPcm,
  createStereoPcm,
  sliceStereoPcm,
} from '../pcm.js';
import { separateInChunks } from './separateInChunks.js';

const CHUNK_FRAME_COUNT = 343_980;
const HOP_FRAME_COUNT = 309_582;

/** Assigns a share of each chunk to the vocal, and nothing to the drums or bass. */
function createFakeModel(getVocalGain) {
  return {
    chunkCount: 0,
    async separateChunk(chunk) {
      const gain = getVocalGain(this.chunkCount++);
      return {
        vocal: chunk.map(samples => samples.map(sample => gain * sample)),
        drums: createStereoPcm(CHUNK_FRAME_COUNT),
        bass: createStereoPcm(CHUNK_FRAME_COUNT),
      };
    },
  };
}

async function* streamSeconds(pcm) {
  for (let frame = 0; frame < pcm[0].length; frame += 44100) {
    yield sliceStereoPcm(pcm, frame, frame + 44100);
  }
}

async function collectStems(model, mixture) {
  const chunks = [];
  for await (const stems of separateInChunks(model, streamSeconds(mixture)))
    chunks.push(stems);
  return mapStems(stem =>
    concatenateStereoPcm(chunks.map(stems => stems[stem])),
  );
}

it.each([
  [1, 1],
  [CHUNK_FRAME_COUNT, 1],
  [CHUNK_FRAME_COUNT + 1, 2],
  [CHUNK_FRAME_COUNT + HOP_FRAME_COUNT + 1, 3],
])('returns all %i frames from %i chunks', async (frameCount, chunkCount) => {
  const model = createFakeModel(() => 1);

  const { vocal } = await collectStems(model, createStereoPcm(frameCount));

  expect(vocal[0].length).toBe(frameCount);
  expect(model.chunkCount).toBe(chunkCount);
});

it('assigns the remainder of each channel to melody', async () => {
  const mixture = [synthesizeSine(441.3, 1, 16), synthesizeSine(97.1, 1, 16)];

  const { melody } = await collectStems(
    createFakeModel(() => 0.25),
    mixture,
  );

  expect(
    computeSnrDb(synthesizeSine(441.3, 0.75, 16), melody[0]),
  ).toBeGreaterThan(100);
  expect(
    computeSnrDb(synthesizeSine(97.1, 0.75, 16), melody[1]),
  ).toBeGreaterThan(100);
});

it('crossfades linearly where neighbouring chunks disagree', async () => {
  const ones = new Float32Array(400_000).fill(1);

  const { vocal } = await collectStems(
    createFakeModel(chunkIndex => chunkIndex),
    [ones, ones],
  );

  const overlapFrameCount = CHUNK_FRAME_COUNT - HOP_FRAME_COUNT;
  const expected = ones.map((_, frame) =>
    Math.min(1, Math.max(0, frame - HOP_FRAME_COUNT) / overlapFrameCount),
  );
  expect(computeSnrDb(expected, vocal[0])).toBeGreaterThan(100);
});

it('reads no further ahead than one chunk', async () => {
  let readSec = 0;
  async function* streamSilence() {
    while (++readSec < 900) yield createStereoPcm(44100);
  }

  await separateInChunks(
    createFakeModel(() => 1),
    streamSilence(),
  ).next();

  expect(readSec).toBe(8);
});
