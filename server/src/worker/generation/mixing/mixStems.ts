import { mapStems, type StemRecord } from '../../../models/stems.js';
import {
  concatenateStereoPcm,
  convertDbToGain,
  createStereoPcm,
  sliceStereoPcm,
  type StemPcm,
} from '../../pcm.js';
import { findFirstDrop } from '../composition/form.js';
import type { Score } from '../composition/score.js';
import { MOOD_SETTINGS } from '../style/moods.js';
import {
  convertBarsToFrames,
  convertSecToFrames,
  convertStepsToFrames,
  getStepSec,
} from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import { mixClips, type BusEffect, type Clip } from './clip.js';
import { createFilterAutomation } from './filterAutomation.js';
import { limitStems } from './limiter.js';
import { measureLoudness } from './loudness.js';
import { PingPongDelay } from './PingPongDelay.js';
import { BLOCK_FRAME_COUNT, Reverb } from './Reverb.js';
import { createSidechain } from './sidechain.js';
import { sumStems } from './signal.js';

const DROP_LOUDNESS_LUFS = -10;
/** 9 s, which fits in the shortest drop. */
const CALIBRATION_BLOCK_COUNT = 3;

/** A dotted eighth note for instruments and a quarter note for the voice. */
const DELAY_STEP_COUNTS = { melody: 3, vocal: 4 };
const BASS_SIDECHAIN_RELEASE_SEC = 0.11;
const MELODY_SIDECHAIN_RELEASE_STEPS = 1.8;
const FADE_OUT_SEC = 0.05;

interface Mix {
  spec: TrackSpec;
  score: Score;
  clips: StemRecord<Clip[]>;
}

/** Yields the mastered stems block by block. */
export function* mixStems(mix: Mix): Generator<StemPcm> {
  const frameCount = convertBarsToFrames(mix.spec.barCount, mix.spec.bpm);
  const blocks = renderBlocks(
    mix,
    0,
    Math.ceil(frameCount / BLOCK_FRAME_COUNT),
  );
  let remainingFrameCount = frameCount;
  for (const stems of limitStems(blocks, computeMasterGain(mix))) {
    yield mapStems(stem => sliceStereoPcm(stems[stem], 0, remainingFrameCount));
    remainingFrameCount -= BLOCK_FRAME_COUNT;
  }
}

/** Returns the gain that brings the start of the drop to its target loudness. */
function computeMasterGain(mix: Mix): number {
  const dropFrame = convertBarsToFrames(
    findFirstDrop(mix.score.sections).startBar,
    mix.spec.bpm,
  );
  const blocks = renderBlocks(mix, dropFrame, CALIBRATION_BLOCK_COUNT);
  const loudnessLufs = measureLoudness(
    concatenateStereoPcm(Array.from(blocks, sumStems)),
  );
  return convertDbToGain(DROP_LOUDNESS_LUFS - loudnessLufs);
}

function* renderBlocks(
  mix: Mix,
  startFrame: number,
  blockCount: number,
): Generator<StemPcm> {
  const effects = createEffects(mix);
  const applyFadeOut = createFadeOut(
    convertBarsToFrames(mix.spec.barCount, mix.spec.bpm),
  );
  for (let index = 0; index < blockCount; index++) {
    yield mapStems(stem => {
      const clips = mix.clips[stem];
      if (clips.length === 0) return createStereoPcm(BLOCK_FRAME_COUNT);
      const bus = mixClips(
        clips,
        startFrame + index * BLOCK_FRAME_COUNT,
        BLOCK_FRAME_COUNT,
      );
      for (const applyEffect of effects[stem]) applyEffect(bus);
      applyFadeOut(bus);
      return bus.pcm;
    });
  }
}

/** Each stem has its own reverb and delay, so that muting a stem also removes its tails. */
function createEffects({ spec, score }: Mix): StemRecord<BusEffect[]> {
  const { bpm, genre, mood } = spec;
  const { reverbDecaySec } = MOOD_SETTINGS[mood];
  const kickFrames = score.parts
    .filter(({ role }) => role === 'kick')
    .flatMap(({ notes }) =>
      notes.map(note => convertStepsToFrames(note.startStep, bpm)),
    );
  return {
    vocal: [
      createDelay(DELAY_STEP_COUNTS.vocal, bpm),
      createReverb(reverbDecaySec),
    ],
    drums: [createReverb(genre.drumReverbDecaySec)],
    bass: [
      createSidechain(
        kickFrames,
        genre.sidechainDepth.bass,
        BASS_SIDECHAIN_RELEASE_SEC,
      ),
    ],
    melody: [
      createDelay(DELAY_STEP_COUNTS.melody, bpm),
      createReverb(reverbDecaySec),
      createFilterAutomation('lowpass', score.sections, bpm),
      createFilterAutomation('highpass', score.sections, bpm),
      createSidechain(
        kickFrames,
        genre.sidechainDepth.melody,
        MELODY_SIDECHAIN_RELEASE_STEPS * getStepSec(bpm),
      ),
    ],
  };
}

function createDelay(stepCount: number, bpm: number): BusEffect {
  const delay = new PingPongDelay(convertStepsToFrames(stepCount, bpm));
  return ({ delayInput, pcm }) => delay.processBlock(delayInput, pcm);
}

function createReverb(decaySec: number): BusEffect {
  const reverb = new Reverb(decaySec);
  return ({ reverbInput, pcm }) => reverb.processBlock(reverbInput, pcm);
}

function createFadeOut(endFrame: number): BusEffect {
  const fadeFrameCount = convertSecToFrames(FADE_OUT_SEC);
  return ({ pcm, startFrame }) => {
    const endOffset = endFrame - startFrame;
    for (const samples of pcm) {
      for (
        let frame = Math.max(0, endOffset - fadeFrameCount);
        frame < samples.length;
        frame++
      ) {
        samples[frame] *= Math.max(0, endOffset - frame) / fadeFrameCount;
      }
    }
  };
}
