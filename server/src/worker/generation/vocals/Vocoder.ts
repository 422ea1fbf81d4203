import { computeMean } from '../../analysis/statistics.js';
import { getRealFft } from '../../dsp/fft.js';
import { createHannWindow } from '../../dsp/window.js';
import { SAMPLE_RATE } from '../../pcm.js';
import {
  addSamples,
  applyFadeOut,
  applySaturation,
  multiplySpectra,
} from '../mixing/signal.js';
import type { Random } from '../random.js';
import type { Delivery } from '../style/style.js';
import { convertSecToFrames } from '../timing.js';
import { alignPhonemes, type Segment, type SyllableNote } from './alignment.js';
import { createExcitation } from './excitation.js';
import { computePitch, findNoteIndex } from './pitchContour.js';
import { isVowel, type Speech } from './speech.js';
import { RESPONSE_SIZE, VocalTract } from './VocalTract.js';

export const OUTPUT_RMS_LEVEL = 0.2;

const HOP_FRAME_COUNT = RESPONSE_SIZE / 4;
const WINDOW = createHannWindow(2 * HOP_FRAME_COUNT);
const RELEASE_SEC = 0.04;
/** Vowels are compressed toward the line's mean vowel level, at 4:1 and by at most this gain. */
const COMPRESSION_EXPONENT = 0.75;
const MAX_VOWEL_GAIN = 3;
/** Consonants are raised for clarity but limited relative to the vowels, which acts as a de-esser. */
const MAX_CONSONANT_GAIN = 1.3;
const MAX_CONSONANT_LEVEL = 0.7;
const GAIN_SMOOTHING = 0.45;

export interface Performance {
  /** The first note must leave time for the consonants before its vowel. */
  notes: SyllableNote[];
  delivery: Delivery;
  detuneSemitones: number;
}

/** A source-filter vocoder that performs one spoken line at any notes. */
export class Vocoder {
  private readonly tract: VocalTract;
  private readonly vowelLevel: number;

  constructor(
    private readonly speech: Speech,
    formantRatio: number,
  ) {
    this.tract = new VocalTract(speech, formantRatio);
    this.vowelLevel = computeMean(
      speech.phonemes
        .filter(isVowel)
        .map(
          ({ startSec, endSec }) =>
            this.tract.getFrame((startSec + endSec) / 2).rmsLevel,
        ),
    );
  }

  /** Returns mono samples from time 0, at `OUTPUT_RMS_LEVEL` over the length of the notes. */
  renderPerformance(
    { notes, delivery, detuneSemitones }: Performance,
    random: Random,
  ): Float32Array {
    const segments = alignPhonemes(this.speech.phonemes, notes);
    const excitation = createExcitation(
      segments,
      timeSec => computePitch(notes, delivery, timeSec) + detuneSemitones,
      random,
    );
    applyFadeOut(excitation, convertSecToFrames(RELEASE_SEC));
    const output = new Float32Array(excitation.length + RESPONSE_SIZE);
    const filterGrain = createGrainFilter();
    let gain = 1;
    for (let frame = 0; frame < excitation.length; frame += HOP_FRAME_COUNT) {
      const timeSec = (frame + HOP_FRAME_COUNT) / SAMPLE_RATE;
      const segment = segments.findLast(({ startSec }) => startSec <= timeSec);
      if (!segment) continue;
      const { response, rmsLevel } = this.tract.getFrame(
        getSourceTime(segment, timeSec),
      );
      const { velocity } = notes[findNoteIndex(notes, timeSec)];
      gain +=
        GAIN_SMOOTHING *
        (velocity * computeLevelingGain(segment, rmsLevel / this.vowelLevel) -
          gain);
      filterGrain(
        excitation.subarray(frame, frame + WINDOW.length),
        response,
        gain / this.vowelLevel,
        output.subarray(frame),
      );
    }
    saturateToLevel(output, notes[notes.length - 1].endSec - notes[0].startSec);
    return output;
  }
}

/** Normalizes the level and rounds off the glottal peaks, which would otherwise drive the limiter. */
function saturateToLevel(samples: Float32Array, durationSec: number): void {
  let energy = 0;
  for (let frame = 0; frame < samples.length; frame++)
    energy += samples[frame] * samples[frame];
  applySaturation(
    samples,
    OUTPUT_RMS_LEVEL / Math.sqrt(energy / convertSecToFrames(durationSec)),
  );
}

function getSourceTime(
  { source, startSec, endSec }: Segment,
  timeSec: number,
): number {
  const progress = Math.min(1, (timeSec - startSec) / (endSec - startSec));
  return source.startSec + progress * (source.endSec - source.startSec);
}

function computeLevelingGain(
  { source }: Segment,
  relativeLevel: number,
): number {
  return isVowel(source)
    ? Math.min(MAX_VOWEL_GAIN, relativeLevel ** -COMPRESSION_EXPONENT)
    : Math.min(MAX_CONSONANT_GAIN, MAX_CONSONANT_LEVEL / relativeLevel);
}

/** Returns a function that windows a grain, filters it by FFT convolution and overlap-adds it to `output`. */
function createGrainFilter() {
  const fft = getRealFft(RESPONSE_SIZE);
  const spectrum = new Float32Array(RESPONSE_SIZE);

  return (
    grain: Float32Array,
    response: Float32Array,
    gain: number,
    output: Float32Array,
  ): void => {
    spectrum.fill(0);
    for (let index = 0; index < grain.length; index++) {
      spectrum[index] = (grain[index] * WINDOW[index] * gain) / RESPONSE_SIZE;
    }
    fft.forward(spectrum, spectrum);
    multiplySpectra(spectrum, response, spectrum);
    fft.inverse(spectrum, spectrum);
    addSamples(output, spectrum, 1);
  };
}
