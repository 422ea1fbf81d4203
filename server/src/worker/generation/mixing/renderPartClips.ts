import { Biquad } from '../../dsp/Biquad.js';
import { convertDbToGain } from '../../pcm.js';
import type { Note, Part } from '../composition/score.js';
import type { NoteRenderer } from '../instruments/createNoteRenderer.js';
import type { NoteParameters } from '../instruments/sound.js';
import { memoize } from '../memoize.js';
import { Random } from '../random.js';
import {
  convertBarsToFrames,
  convertSecToFrames,
  getStepSec,
} from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import { CHANNELS, computeLevelDb } from './channels.js';
import { mixDrySignal, type Clip } from './clip.js';
import { measureLoudness } from './loudness.js';
import { measurePeak } from './signal.js';

const MAX_SOFT_VELOCITY = 0.7;
const CALIBRATION_BAR_COUNT = 8;
/** The highest peak of one part, relative to the loudness of the mix. It keeps short drums out of the limiter. */
const MAX_PEAK_DB = 6.5;
/** The golden angle gives nearby pitches distant stereo positions. */
const PAN_RADIANS_PER_SEMITONE = 2.4;

/** Renders each distinct note of a part once and schedules it at the part's level. */
export function renderPartClips(
  { role, notes }: Part,
  renderNote: NoteRenderer,
  spec: TrackSpec,
  dropFrame: number,
): Clip[] {
  const { highPassHz, pan, spread, reverbSend, delaySend, timingMs } =
    CHANNELS[role];
  const random = new Random(spec.seed).fork(`${role} timing`);
  const stepSec = getStepSec(spec.bpm);
  const renderFilteredNote = memoize((parameters: NoteParameters) => {
    const pcm = renderNote(parameters);
    for (const samples of pcm)
      new Biquad('highpass', highPassHz).processBlock(samples);
    return pcm;
  });
  const clips = notes.map(note => ({
    pcm: renderFilteredNote(getParameters(note, stepSec)),
    startFrame: Math.max(
      0,
      convertSecToFrames(
        note.startStep * stepSec + random.nextFloat(-timingMs, timingMs) / 1000,
      ),
    ),
    gain: note.velocity,
    pan: pan + spread * Math.sin(PAN_RADIANS_PER_SEMITONE * note.pitch),
    reverbSend,
    delaySend,
  }));
  const partGain = computePartGain(
    clips,
    computeLevelDb(role, spec),
    spec.bpm,
    dropFrame,
  );
  return clips.map(clip => ({ ...clip, gain: clip.gain * partGain }));
}

function getParameters(
  { pitch, stepCount, velocity, glideFromPitch }: Note,
  stepSec: number,
): NoteParameters {
  return {
    pitch,
    durationSec: stepCount * stepSec,
    isSoft: velocity <= MAX_SOFT_VELOCITY,
    glideFromPitch,
  };
}

/** Measures the part where it first plays from the drop on, or from its start if it ends before the drop. */
function computePartGain(
  clips: Clip[],
  levelDb: number,
  bpm: number,
  dropFrame: number,
): number {
  const frameCount = convertBarsToFrames(CALIBRATION_BAR_COUNT, bpm);
  const startFrame =
    clips.find(clip => clip.startFrame >= dropFrame)?.startFrame ??
    clips[0].startFrame;
  const pcm = mixDrySignal(clips, { startFrame, frameCount });
  const maxGain = convertDbToGain(MAX_PEAK_DB) / measurePeak(pcm);
  return Math.min(maxGain, convertDbToGain(levelDb - measureLoudness(pcm)));
}
