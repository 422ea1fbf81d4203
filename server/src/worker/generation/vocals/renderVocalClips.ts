import { convertDbToGain } from '../../pcm.js';
import {
  getEndStep,
  type VocalLayer,
  type VocalLine,
} from '../composition/score.js';
import { memoize } from '../memoize.js';
import type { Clip } from '../mixing/clip.js';
import type { Random } from '../random.js';
import type { Delivery } from '../style/style.js';
import { convertSecToFrames, getStepSec } from '../timing.js';
import { isVowel, synthesizeSpeech } from './speech.js';
import { OUTPUT_RMS_LEVEL, Vocoder, type Performance } from './Vocoder.js';
import type { Voice } from './voices.js';

interface LayerSettings {
  /** Loudness relative to the whole mix in a drop. */
  levelDb: number;
  pan: number;
  detuneSemitones: number;
  delaySec: number;
  reverbSend: number;
  delaySend: number;
}

// prettier-ignore
const LAYER_SETTINGS: Record<VocalLayer, LayerSettings> = {
  lead:        { levelDb: -3.5, pan: 0,    detuneSemitones: 0,     delaySec: 0,     reverbSend: 0.2, delaySend: 0.15 },
  leftDouble:  { levelDb: -15,  pan: -0.9, detuneSemitones: -0.09, delaySec: 0.014, reverbSend: 0.3, delaySend: 0 },
  rightDouble: { levelDb: -15,  pan: 0.9,  detuneSemitones: 0.09,  delaySec: 0.022, reverbSend: 0.3, delaySend: 0 },
  highHarmony: { levelDb: -13,  pan: 0.5,  detuneSemitones: 0.02,  delaySec: 0.008, reverbSend: 0.5, delaySend: 0.1 },
  lowHarmony:  { levelDb: -14,  pan: -0.5, detuneSemitones: -0.02, delaySec: 0.011, reverbSend: 0.4, delaySend: 0 },
};
/** A rap is drier than a sung line, so that its words stay distinct. */
const SEND_FACTORS: Record<Delivery, number> = { sung: 1, rap: 0.35 };
/** The RMS level at which a voice in both channels measures about 0 LUFS. */
const REFERENCE_RMS_LEVEL = Math.SQRT1_2;
const MAX_TIMING_OFFSET_SEC = 0.003;

/** Speaks each distinct text once and performs it for every line that has it. */
export async function renderVocalClips(
  lines: VocalLine[],
  voice: Voice,
  bpm: number,
  random: Random,
): Promise<Clip[]> {
  const clips: Clip[] = [];
  for (const text of new Set(lines.map(line => line.text))) {
    const speech = await synthesizeSpeech(text, voice);
    const vocoder = new Vocoder(speech, voice.formantRatio);
    // A take starts this long before its first note, for its opening consonants.
    const [{ startSec: leadInSec }] = speech.phonemes.filter(isVowel);
    const renderTake = memoize((performance: Performance) =>
      vocoder.renderPerformance(performance, random),
    );
    for (const line of lines.filter(candidate => candidate.text === text)) {
      const { levelDb, pan, delaySec, reverbSend, delaySend } =
        LAYER_SETTINGS[line.layer];
      const samples = renderTake(createPerformance(line, bpm, leadInSec));
      const offsetSec =
        delaySec - leadInSec + random.nextFloat(-1, 1) * MAX_TIMING_OFFSET_SEC;
      clips.push({
        pcm: [samples, samples],
        startFrame: convertSecToFrames(
          line.notes[0].startStep * getStepSec(bpm) + offsetSec,
        ),
        gain:
          (convertDbToGain(levelDb + line.gainDb) * REFERENCE_RMS_LEVEL) /
          OUTPUT_RMS_LEVEL,
        pan,
        reverbSend: reverbSend * SEND_FACTORS[line.delivery],
        delaySend: delaySend * SEND_FACTORS[line.delivery],
      });
    }
  }
  return clips;
}

function createPerformance(
  { notes, delivery, layer }: VocalLine,
  bpm: number,
  leadInSec: number,
): Performance {
  // Whole milliseconds make the repeats of a line equal, so that they share one take.
  const getTimeSec = (step: number) =>
    leadInSec +
    Math.round(1000 * (step - notes[0].startStep) * getStepSec(bpm)) / 1000;
  return {
    notes: notes.map(note => ({
      startSec: getTimeSec(note.startStep),
      endSec: getTimeSec(getEndStep(note)),
      pitch: note.pitch,
      velocity: note.velocity,
    })),
    delivery,
    detuneSemitones: LAYER_SETTINGS[layer].detuneSemitones,
  };
}
