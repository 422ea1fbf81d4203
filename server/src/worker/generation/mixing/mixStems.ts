import { mapStems, type StemRecord } from '../../../models/stems.js';
import {
  concatenateStereoPcm,
  convertDbToGain,
  sliceStereoPcm,
  type StemPcm,
} from '../../pcm.js';
import { BARS_PER_PHRASE, findFirstDrop } from '../composition/form.js';
import type { Score } from '../composition/score.js';
import { MOOD_SETTINGS } from '../style/moods.js';
import {
  convertBarsToFrames,
  convertSecToFrames,
  convertStepsToFrames,
  getStepSec,
} from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import {
  mixDrySignal,
  mixSendSignal,
  type Clip,
  type FrameRange,
} from './clip.js';
import { createFilterAutomation } from './filterAutomation.js';
import { limitStems } from './limiter.js';
import { measureLoudness } from './loudness.js';
import { PingPongDelay } from './PingPongDelay.js';
import { BLOCK_FRAME_COUNT, Reverb } from './Reverb.js';
import { createSidechain } from './sidechain.js';
import { sumStems } from './signal.js';
import type { StemEffect } from './stemEffect.js';

const DROP_LOUDNESS_LUFS = -10;
const DRUM_REVERB_DECAY_SEC = 0.7;
/** A dotted eighth note for instruments and a quarter note for the voice. */
const DELAY_STEP_COUNTS = { melody: 3, vocal: 4 };
const BASS_SIDECHAIN_RELEASE_SEC = 0.11;
const MELODY_SIDECHAIN_RELEASE_STEPS = 1.8;
const FADE_OUT_SEC = 0.05;

export interface Mix {
  spec: TrackSpec;
  score: Score;
  clips: StemRecord<Clip[]>;
}

/** Yields the mastered stems block by block. */
export function* mixStems(mix: Mix): Generator<StemPcm> {
  const frameCount = convertBarsToFrames(mix.spec.barCount, mix.spec.bpm);
  const blocks = renderBlocks(mix, { startFrame: 0, frameCount });
  let remainingFrameCount = frameCount;
  for (const stems of limitStems(blocks, computeMasterGain(mix))) {
    yield mapStems(stem => sliceStereoPcm(stems[stem], 0, remainingFrameCount));
    remainingFrameCount -= BLOCK_FRAME_COUNT;
  }
}

/** Returns the gain that brings the first phrase of the drop to its target loudness. */
function computeMasterGain(mix: Mix): number {
  const { bpm } = mix.spec;
  const blocks = renderBlocks(mix, {
    startFrame: convertBarsToFrames(
      findFirstDrop(mix.score.sections).startBar,
      bpm,
    ),
    frameCount: convertBarsToFrames(BARS_PER_PHRASE, bpm),
  });
  return convertDbToGain(
    DROP_LOUDNESS_LUFS -
      measureLoudness(concatenateStereoPcm(Array.from(blocks, sumStems))),
  );
}

/** Yields whole blocks, so the last may extend past `range`. */
function* renderBlocks(mix: Mix, range: FrameRange): Generator<StemPcm> {
  const effects = createEffects(mix);
  const applyFadeOut = createFadeOut(
    convertBarsToFrames(mix.spec.barCount, mix.spec.bpm),
  );
  for (let offset = 0; offset < range.frameCount; offset += BLOCK_FRAME_COUNT) {
    const startFrame = range.startFrame + offset;
    yield mapStems(stem => {
      const pcm = mixDrySignal(mix.clips[stem], {
        startFrame,
        frameCount: BLOCK_FRAME_COUNT,
      });
      if (mix.clips[stem].length === 0) return pcm;
      for (const applyEffect of [...effects[stem], applyFadeOut])
        applyEffect(pcm, startFrame);
      return pcm;
    });
  }
}

/** Each stem has its own reverb and delay, so that muting a stem also removes its tails. */
function createEffects({ spec, score, clips }: Mix): StemRecord<StemEffect[]> {
  const { bpm, genre, mood } = spec;
  const { reverbDecaySec } = MOOD_SETTINGS[mood];
  const kickFrames = score.parts
    .filter(({ role }) => role === 'kick')
    .flatMap(({ notes }) =>
      notes.map(note => convertStepsToFrames(note.startStep, bpm)),
    );
  const createAmbience = (stem: 'melody' | 'vocal') => [
    createSend(
      clips[stem],
      'delaySend',
      new PingPongDelay(convertStepsToFrames(DELAY_STEP_COUNTS[stem], bpm)),
    ),
    createSend(clips[stem], 'reverbSend', new Reverb(reverbDecaySec)),
  ];
  return {
    vocal: createAmbience('vocal'),
    drums: [
      createSend(clips.drums, 'reverbSend', new Reverb(DRUM_REVERB_DECAY_SEC)),
    ],
    bass: [
      createSidechain(
        kickFrames,
        genre.sidechainDepth.bass,
        BASS_SIDECHAIN_RELEASE_SEC,
      ),
    ],
    melody: [
      ...createAmbience('melody'),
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

function createSend(
  clips: Clip[],
  send: 'reverbSend' | 'delaySend',
  processor: Reverb | PingPongDelay,
): StemEffect {
  return (pcm, startFrame) =>
    processor.processBlock(
      mixSendSignal(clips, { startFrame, frameCount: BLOCK_FRAME_COUNT }, send),
      pcm,
    );
}

function createFadeOut(endFrame: number): StemEffect {
  const fadeFrameCount = convertSecToFrames(FADE_OUT_SEC);
  return (pcm, startFrame) => {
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
