import type { AudioBackend } from '../AudioBackend';
import type { BufferSource, GraphNode, PcmBuffer } from '../graph/nodes';
import { convertMsToFrames } from '../graph/time';
import { SAMPLE_NAMES, type SampleName } from './sampleNames';

// Longer than any delay between `start` and the first rendered frame.
const START_MARGIN_FRAMES = convertMsToFrames(100);

interface Voice {
  source: BufferSource;
  endFrame: number;
}

/** Plays the kit's one-shots at once, without quantization. Repeated hits overlap. */
export class Sampler {
  private readonly buffers = new Map<SampleName, PcmBuffer>();
  private readonly voices = new Set<Voice>();

  constructor(
    private readonly backend: AudioBackend,
    private readonly output: GraphNode,
  ) {}

  async loadSamples(): Promise<void> {
    await Promise.all(
      SAMPLE_NAMES.map(async name => {
        this.buffers.set(name, await this.backend.decodeSample(name));
      }),
    );
  }

  /** Does nothing until the sample is loaded. */
  playSample(name: SampleName): void {
    const buffer = this.buffers.get(name);
    if (!buffer) return;
    const source = this.backend.createBufferSource();
    source.buffer = buffer;
    source.connect(this.output);
    source.start();

    const frame = this.backend.getCurrentFrame();
    this.freeFinishedVoices(frame);
    this.voices.add({
      source,
      endFrame: frame + START_MARGIN_FRAMES + buffer.length,
    });
  }

  private freeFinishedVoices(frame: number): void {
    for (const voice of this.voices) {
      if (voice.endFrame > frame) continue;
      voice.source.disconnect();
      voice.source.buffer = null;
      this.voices.delete(voice);
    }
  }
}
