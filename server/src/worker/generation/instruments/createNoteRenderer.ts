import { getSamplePath } from 'supersonic-scsynth-samples';
import { decodeAudioFile } from '../../decoding/decodeAudioFile.js';
import type { StereoPcm } from '../../pcm.js';
import type { Part } from '../composition/score.js';
import { memoize } from '../memoize.js';
import { Random } from '../random.js';
import { MOOD_SETTINGS } from '../style/moods.js';
import { getStepSec } from '../timing.js';
import type { TrackSpec } from '../trackSpec.js';
import { renderNoiseSound } from './noiseSounds.js';
import { renderOneShot } from './oneShot.js';
import type { NoteParameters } from './sound.js';
import type { SoundFontPlayer } from './SoundFontPlayer.js';
import { renderSynthNote } from './synthesizer.js';

/** Returns new samples on every call. */
export type NoteRenderer = (note: NoteParameters) => StereoPcm;

const loadRecording = memoize((name: string) =>
  decodeAudioFile(getSamplePath(`${name}.flac`)),
);

export async function createNoteRenderer(
  { role, sound }: Pick<Part, 'role' | 'sound'>,
  spec: TrackSpec,
  soundFont: SoundFontPlayer,
): Promise<NoteRenderer> {
  const random = new Random(spec.seed).fork(`${role} sound`);
  switch (sound.type) {
    case 'synth': {
      const { brightnessOctaves } = MOOD_SETTINGS[spec.mood];
      return note =>
        renderSynthNote(sound, note, {
          stepSec: getStepSec(spec.bpm),
          brightnessOctaves,
          random,
        });
    }
    case 'noise':
      return note => renderNoiseSound(sound, note.durationSec, random);
    case 'soundFont':
      return note => soundFont.renderNote(sound, note);
    case 'soundFontDrum':
    case 'sample': {
      const recording =
        sound.type === 'sample'
          ? await loadRecording(sound.name)
          : soundFont.renderDrum(sound);
      return note => renderOneShot(recording, note.pitch, sound.lengthSec);
    }
  }
}
