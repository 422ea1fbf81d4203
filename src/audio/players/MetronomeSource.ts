import {
  type BeatGrid,
  BEATS_PER_BAR,
  convertBeatToMs,
  convertMsToBeat,
} from '../../models/beatGrid';
import type { StemName } from '../../models/stems';
import type { StereoPcm } from '../graph/nodes';
import {
  convertFramesToMs,
  convertMsToFrames,
  SAMPLE_RATE,
} from '../graph/time';
import type { FrameRange, PcmSource } from '../streaming/PcmSource';

const CLICK_FRAMES = convertMsToFrames(30);
const CLICK_AMPLITUDE = 0.5;
const DOWNBEAT_FREQUENCY_HZ = 2000;
const BEAT_FREQUENCY_HZ = 1500;

function createClick(frequencyHz: number, gain: number): Float32Array {
  return Float32Array.from({ length: CLICK_FRAMES }, (_, index) => {
    const envelope = (1 - index / CLICK_FRAMES) ** 3;
    return (
      gain *
      CLICK_AMPLITUDE *
      envelope *
      Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE)
    );
  });
}

/** Adds a click on every beat to the drums, so that the metronome cannot drift from the track. */
export class MetronomeSource implements PcmSource {
  private readonly downbeatClick: Float32Array;
  private readonly beatClick: Float32Array;

  constructor(
    private readonly source: PcmSource,
    /** Returns null while the metronome is off. */
    private readonly getGrid: () => BeatGrid | null,
    gain: number,
  ) {
    this.downbeatClick = createClick(DOWNBEAT_FREQUENCY_HZ, gain);
    this.beatClick = createClick(BEAT_FREQUENCY_HZ, gain);
  }

  hasFrames(range: FrameRange): boolean {
    return this.source.hasFrames(range);
  }

  readFrames(stem: StemName, startFrame: number, target: StereoPcm): void {
    this.source.readFrames(stem, startFrame, target);
    const grid = this.getGrid();
    if (!grid || stem !== 'drums') return;
    const getBeat = (frame: number) =>
      convertMsToBeat(grid, convertFramesToMs(frame));
    const endBeat = getBeat(startFrame + target[0].length);
    for (
      let beat = Math.ceil(getBeat(startFrame - CLICK_FRAMES));
      beat < endBeat;
      beat++
    ) {
      const click =
        beat % BEATS_PER_BAR === 0 ? this.downbeatClick : this.beatClick;
      addClick(
        target,
        click,
        Math.round(convertMsToFrames(convertBeatToMs(grid, beat))) - startFrame,
      );
    }
  }
}

function addClick(
  target: StereoPcm,
  click: Float32Array,
  clickIndex: number,
): void {
  for (const channel of target) {
    const endIndex = Math.min(channel.length, clickIndex + click.length);
    for (let index = Math.max(0, clickIndex); index < endIndex; index++) {
      channel[index] += click[index - clickIndex];
    }
  }
}
