import { QUANTUM_FRAMES } from '../graph/time';
import { clampControl } from '../mixer/clampControl';
import { wrapIntoLoop } from '../streaming/Loop';
import type { Transport } from '../transport/Transport';
import type { Playhead } from './Playhead';
import type { TempoControl } from './TempoControl';

// The phone limits a source's playback rate to this.
const MAX_SCRATCH_RATE = 4;
// 48 ms: long enough to cover a few missing touch events.
const MOVE_DURATION_FRAMES = 18 * QUANTUM_FRAMES;

/** Makes the playhead follow the touch on the platter. */
export class ScratchControl {
  /** Whether the deck plays on when the platter is released. */
  shouldResume = false;
  private targetTrackFrame = 0;

  constructor(
    private readonly transport: Transport,
    private readonly playhead: Playhead,
    private readonly tempo: TempoControl,
  ) {}

  isScratching(frame: number): boolean {
    return this.playhead.getSpan(frame).motion === 'scratching';
  }

  begin(frame: number, shouldResume: boolean): void {
    this.shouldResume = shouldResume;
    this.playhead.applyChange(frame, { motion: 'scratching' });
    this.transport.setRate({ frame, rate: 0 });
    this.targetTrackFrame = this.playhead.getTrackFrame(frame);
  }

  /** Moves to the touch position and schedules a stop there, so the playhead stops if the JavaScript thread stalls. */
  moveBy(frame: number, deltaFrames: number): void {
    if (!this.isScratching(frame)) return;
    const trackFrame = this.playhead.getTrackFrame(frame);
    const distanceFrames =
      this.transport.clampTrackFrame(this.targetTrackFrame + deltaFrames) -
      trackFrame;
    const rate = clampControl(
      'rate',
      distanceFrames / MOVE_DURATION_FRAMES,
      -MAX_SCRATCH_RATE,
      MAX_SCRATCH_RATE,
    );
    this.targetTrackFrame = trackFrame + rate * MOVE_DURATION_FRAMES;
    // Moving by a fraction of a frame would only output a constant sample.
    if (Math.abs(distanceFrames) < 1) {
      this.transport.setRate({ frame, rate: 0 });
      return;
    }
    this.transport.setRate({ frame, rate });
    this.transport.setRate({ frame: frame + MOVE_DURATION_FRAMES, rate: 0 });
  }

  end(frame: number): void {
    if (!this.isScratching(frame)) return;
    const { playhead } = this;
    playhead.applyChange(frame, {
      motion: this.shouldResume ? 'playing' : 'stopped',
      startTrackFrame: wrapIntoLoop(
        this.shouldResume
          ? playhead.getTrackFrame(frame)
          : this.targetTrackFrame,
        playhead.getSpan(frame).loop,
      ),
    });
    this.tempo.applyRate(frame);
    playhead.alignPhase(frame);
  }
}
