import { getRealFft } from '../../dsp/fft.js';
import { createHannWindow } from '../../dsp/window.js';
import { SAMPLE_RATE } from '../../pcm.js';
import { SPEECH_SAMPLE_RATE, type Speech } from './speech.js';

export const RESPONSE_SIZE = 1024;

const ANALYSIS_SIZE = 512;
const ANALYSIS_BIN_HZ = SPEECH_SAMPLE_RATE / ANALYSIS_SIZE;
const RESPONSE_BIN_HZ = SAMPLE_RATE / RESPONSE_SIZE;
const ANALYSIS_INTERVAL_SEC = 0.005;
/** The power under a Hann window of three periods does not depend on the window's phase. */
const WINDOW_PERIOD_COUNT = 3;
const POWER_FLOOR = 1e-12;
/** The speech ends near 7 kHz. Higher bins repeat this band, mirrored back and forth. */
const MIRRORED_BAND_HZ = { low: 5200, high: 6800 };
const HIGH_BAND_DECAY_HZ = 6000;
/** The equalization of a close microphone: no rumble, and a shelf that lifts the consonants. */
const LOW_CUT_HZ = 135;
const PRESENCE_SHELF = { frequencyHz: 2600, gain: 2.6 };

interface TractFrame {
  /** The minimum-phase frequency response, packed as by `RealFft`. */
  response: Float32Array;
  /** The output level for a white excitation of unit power. */
  rmsLevel: number;
}

interface ResponseBin {
  /** The fractional bin of the speech's envelope that this bin reads. */
  sourceBin: number;
  logGain: number;
}

function createResponseBins(formantRatio: number): ResponseBin[] {
  return Array.from({ length: RESPONSE_SIZE / 2 + 1 }, (_, bin) => {
    const frequencyHz = Math.max(bin, 0.5) * RESPONSE_BIN_HZ;
    return {
      sourceBin: mirrorFrequency(frequencyHz / formantRatio) / ANALYSIS_BIN_HZ,
      logGain: Math.log(computeEqualizerGain(frequencyHz)),
    };
  });
}

function mirrorFrequency(frequencyHz: number): number {
  const { low, high } = MIRRORED_BAND_HZ;
  if (frequencyHz <= high) return frequencyHz;
  const widthHz = high - low;
  return low + Math.abs(((frequencyHz - high) % (2 * widthHz)) - widthHz);
}

function computeEqualizerGain(frequencyHz: number): number {
  const lowCutGain = 1 / Math.hypot(1, (LOW_CUT_HZ / frequencyHz) ** 2);
  const shelfGain =
    1 +
    (PRESENCE_SHELF.gain - 1) /
      (1 + (PRESENCE_SHELF.frequencyHz / frequencyHz) ** 2);
  const highBandGain = Math.exp(
    -Math.max(0, frequencyHz - MIRRORED_BAND_HZ.high) / HIGH_BAND_DECAY_HZ,
  );
  return lowCutGain * shelfGain * highBandGain;
}

/** The filter of a source-filter model: the spectral envelope of constant-pitch speech over time. */
export class VocalTract {
  private readonly frames = new Map<number, TractFrame>();
  private readonly window: Float32Array;
  private readonly responseBins: ResponseBin[];

  constructor(
    private readonly speech: Speech,
    formantRatio: number,
  ) {
    this.responseBins = createResponseBins(formantRatio);
    this.window = createHannWindow(
      Math.round((WINDOW_PERIOD_COUNT * SPEECH_SAMPLE_RATE) / speech.pitchHz),
    );
  }

  getFrame(timeSec: number): TractFrame {
    const index = Math.round(timeSec / ANALYSIS_INTERVAL_SEC);
    const frame =
      this.frames.get(index) ??
      createFrame(
        this.computeLogEnvelope(index * ANALYSIS_INTERVAL_SEC),
        this.responseBins,
      );
    this.frames.set(index, frame);
    return frame;
  }

  /** Averages the power spectrum over one harmonic spacing, which removes the speech's own pitch. */
  private computeLogEnvelope(timeSec: number): Float32Array {
    const spectrum = this.computeSpectrum(timeSec);
    const spacingBins = this.speech.pitchHz / ANALYSIS_BIN_HZ;
    const radius = Math.round(spacingBins / 2);
    const logEnvelope = new Float32Array(ANALYSIS_SIZE / 2 - radius);
    for (let bin = 0; bin < logEnvelope.length; bin++) {
      const centerBin = Math.max(bin, Math.round(spacingBins));
      let power = POWER_FLOOR;
      for (let offset = -radius; offset <= radius; offset++) {
        const weight = Math.min(1, spacingBins / 2 + 0.5 - Math.abs(offset));
        const index = 2 * (centerBin + offset);
        power +=
          weight *
          (spectrum[index] * spectrum[index] +
            spectrum[index + 1] * spectrum[index + 1]);
      }
      logEnvelope[bin] = Math.log(power / spacingBins / this.window.length) / 2;
    }
    return logEnvelope;
  }

  private computeSpectrum(timeSec: number): Float32Array {
    const { window, speech } = this;
    const startIndex = Math.max(
      0,
      Math.round(timeSec * SPEECH_SAMPLE_RATE - window.length / 2),
    );
    const spectrum = new Float32Array(ANALYSIS_SIZE);
    spectrum.set(
      speech.samples.subarray(startIndex, startIndex + window.length),
    );
    for (let index = 0; index < window.length; index++)
      spectrum[index] *= window[index];
    getRealFft(ANALYSIS_SIZE).forward(spectrum, spectrum);
    return spectrum;
  }
}

function createFrame(
  logEnvelope: Float32Array,
  responseBins: ResponseBin[],
): TractFrame {
  const response = new Float32Array(RESPONSE_SIZE);
  responseBins.forEach(({ sourceBin, logGain }, bin) => {
    const lowerBin = Math.floor(sourceBin);
    const slope = logEnvelope[lowerBin + 1] - logEnvelope[lowerBin];
    response[bin === RESPONSE_SIZE / 2 ? 1 : 2 * bin] =
      logGain + logEnvelope[lowerBin] + (sourceBin - lowerBin) * slope;
  });
  addMinimumPhase(response);
  let power = 0;
  response.fill(0, 0, 2);
  for (let index = 2; index < RESPONSE_SIZE; index += 2) {
    const magnitude = Math.exp(response[index]);
    const phase = response[index + 1];
    response[index] = magnitude * Math.cos(phase);
    response[index + 1] = magnitude * Math.sin(phase);
    power += magnitude * magnitude;
  }
  return { response, rmsLevel: Math.sqrt(power / (RESPONSE_SIZE / 2)) };
}

/** Fills in the phase of a log-magnitude spectrum by folding its real cepstrum onto positive time. */
function addMinimumPhase(logSpectrum: Float32Array): void {
  const fft = getRealFft(RESPONSE_SIZE);
  fft.inverse(logSpectrum, logSpectrum);
  logSpectrum[0] /= RESPONSE_SIZE;
  for (let index = 1; index < RESPONSE_SIZE / 2; index++)
    logSpectrum[index] *= 2 / RESPONSE_SIZE;
  logSpectrum.fill(0, RESPONSE_SIZE / 2);
  fft.forward(logSpectrum, logSpectrum);
}
