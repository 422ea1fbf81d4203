import { Tensor, type InferenceSession } from 'onnxruntime-node';
import type { StereoPcm } from '../pcm.js';
import type { EstimatedStems, SeparationModel } from './separateInChunks.js';
import {
  addInverseStft,
  BIN_COUNT,
  CHUNK_FRAME_COUNT,
  computeStft,
  SPECTROGRAM_LENGTH,
  STEP_COUNT,
} from './stft.js';

/** Source 2, "other", is not synthesized, because melody is the remainder of the mixture. */
const SOURCE_INDICES = { drums: 0, bass: 1, vocal: 3 };

/** Hybrid Transformer Demucs. Each stem is the sum of a waveform branch and a spectrogram branch. */
export class DemucsModel implements SeparationModel {
  private readonly waveforms = new Float32Array(2 * CHUNK_FRAME_COUNT);
  private readonly spectrograms = new Float32Array(2 * SPECTROGRAM_LENGTH);

  constructor(private readonly session: InferenceSession) {}

  async separateChunk(chunk: StereoPcm): Promise<EstimatedStems> {
    for (const [channel, samples] of chunk.entries()) {
      this.waveforms.set(samples, channel * CHUNK_FRAME_COUNT);
      computeStft(
        samples,
        getRow(this.spectrograms, channel, SPECTROGRAM_LENGTH),
      );
    }
    const { waveforms, spectrograms } = await this.runNetwork();
    const synthesizeChannel = (row: number) => {
      const samples = getRow(waveforms, row, CHUNK_FRAME_COUNT);
      addInverseStft(getRow(spectrograms, row, SPECTROGRAM_LENGTH), samples);
      return samples;
    };
    const synthesizeSource = (index: number): StereoPcm => [
      synthesizeChannel(2 * index),
      synthesizeChannel(2 * index + 1),
    ];
    return {
      vocal: synthesizeSource(SOURCE_INDICES.vocal),
      drums: synthesizeSource(SOURCE_INDICES.drums),
      bass: synthesizeSource(SOURCE_INDICES.bass),
    };
  }

  private async runNetwork() {
    const [waveformInput, spectrogramInput] = this.session.inputNames;
    const [spectrogramOutput, waveformOutput] = this.session.outputNames;
    const outputs = await this.session.run({
      [waveformInput]: new Tensor(this.waveforms, [1, 2, CHUNK_FRAME_COUNT]),
      [spectrogramInput]: new Tensor(this.spectrograms, [
        1,
        4,
        BIN_COUNT,
        STEP_COUNT,
      ]),
    });
    return {
      waveforms: outputs[waveformOutput].data as Float32Array,
      spectrograms: outputs[spectrogramOutput].data as Float32Array,
    };
  }
}

function getRow(
  matrix: Float32Array,
  row: number,
  rowLength: number,
): Float32Array {
  return matrix.subarray(row * rowLength, (row + 1) * rowLength);
}
