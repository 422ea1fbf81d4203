import { Biquad } from '../../dsp/Biquad.js';
import type { StereoPcm } from '../../pcm.js';
import type { Note, Part } from '../composition/score.js';
import type { NoteRenderer } from '../instruments/createNoteRenderer.js';
import type { NoteParameters } from '../instruments/sound.js';
import { memoize } from '../memoize.js';
import { Random } from '../random.js';
import { convertSecToFrames, getStepSec } from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import { CHANNELS, computeLevelDb, type ChannelSettings } from './channels.js';
import { mixClips, type Clip } from './clip.js';
import { computePartGain } from './gainStaging.js';

const MAX_SOFT_VELOCITY = 0.7;
/** The golden angle gives nearby pitches distant stereo positions. */
const PAN_RADIANS_PER_SEMITONE = 2.4;

/** Returns one clip for each note or chord of a part, at the part's level in the mix. */
export function renderPartClips(
  { role, notes }: Part,
  renderNote: NoteRenderer,
  spec: TrackSpec,
): Clip[] {
  const { pan, reverbSend, delaySend, timingMs } = CHANNELS[role];
  const random = new Random(spec.seed).fork(`${role} timing`);
  const stepSec = getStepSec(spec.bpm);
  const renderChord = createChordRenderer(renderNote, CHANNELS[role]);
  const clips = groupChords(notes).map(chord => {
    const [{ startStep, velocity }] = chord;
    const startSec =
      startStep * stepSec + random.nextFloat(-timingMs, timingMs) / 1000;
    return {
      pcm: renderChord(chord.map(note => getParameters(note, stepSec))),
      startFrame: Math.max(0, convertSecToFrames(startSec)),
      gain: velocity,
      pan,
      reverbSend,
      delaySend,
    };
  });
  const partGain = computePartGain(clips, computeLevelDb(role, spec));
  return clips.map(clip => ({ ...clip, gain: clip.gain * partGain }));
}

/** Groups the notes that start together. */
function groupChords(notes: Note[]): Note[][] {
  const chords = new Map<number, Note[]>();
  for (const note of notes)
    chords.set(note.startStep, [...(chords.get(note.startStep) ?? []), note]);
  return [...chords.values()];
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

/** Returns a function that strums a chord across the stereo field. Each distinct note and chord is rendered once. */
function createChordRenderer(
  renderNote: NoteRenderer,
  { highPassHz, spread, timingMs }: ChannelSettings,
) {
  const renderFilteredNote = memoize((note: NoteParameters) => {
    const pcm = renderNote(note);
    for (const samples of pcm)
      new Biquad('highpass', highPassHz).processBlock(samples);
    return pcm;
  });
  return memoize((chord: NoteParameters[]): StereoPcm => {
    const clips = chord.map((note, index) => ({
      pcm: renderFilteredNote(note),
      startFrame: convertSecToFrames((index * timingMs) / 1000),
      gain: 1,
      pan: spread * Math.sin(PAN_RADIANS_PER_SEMITONE * note.pitch),
      reverbSend: 0,
      delaySend: 0,
    }));
    const frameCount = Math.max(
      ...clips.map(({ startFrame, pcm }) => startFrame + pcm[0].length),
    );
    return mixClips(clips, 0, frameCount).pcm;
  });
}
