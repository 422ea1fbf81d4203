import type { AudioGraph } from '../AudioBackend';
import { createUnscheduledGain } from '../graph/createUnscheduledGain';
import type { GainNode } from '../graph/nodes';
import { smoothParam } from '../graph/smoothing';
import { convertFrameToTime } from '../graph/time';

export interface FaderCurve {
  computeGain(position: number): number;
  /** How many linear ramps approximate the curve. */
  segmentCount: number;
}

interface Ramp {
  startPosition: number;
  startFrame: number;
  endFrame: number;
}

/** A gain node behind a fader that is moved by hand or by a linear ramp on the audio clock. */
export class AutomatedFader {
  readonly node: GainNode;
  private ramp: Ramp | null = null;

  constructor(
    private readonly graph: AudioGraph,
    private readonly curve: FaderCurve,
    private targetPosition: number,
  ) {
    this.node = createUnscheduledGain(graph, curve.computeGain(targetPosition));
  }

  getPosition(): number {
    if (!this.ramp) return this.targetPosition;
    const { startPosition, startFrame, endFrame } = this.ramp;
    const progress =
      (this.graph.getCurrentFrame() - startFrame) / (endFrame - startFrame);
    if (progress >= 1) return this.targetPosition;
    return interpolate(
      startPosition,
      this.targetPosition,
      Math.max(0, progress),
    );
  }

  /** Also true for a ramp that has not started yet. */
  isRamping(): boolean {
    return (
      this.ramp !== null && this.graph.getCurrentFrame() < this.ramp.endFrame
    );
  }

  /** Cancels the ramp. */
  setPosition(position: number): void {
    const frame = this.graph.getCurrentFrame();
    if (this.isRamping()) {
      this.node.gain.cancelAndHoldAtTime(convertFrameToTime(frame));
    }
    smoothParam(this.node.gain, this.curve.computeGain(position), frame);
    this.ramp = null;
    this.targetPosition = position;
  }

  /** Ramps from the current position, replacing an earlier ramp. A past `startFrame` means now. */
  rampToPosition(position: number, startFrame: number, endFrame: number): void {
    const anchorFrame = Math.max(startFrame, this.graph.getCurrentFrame() + 1);
    if (endFrame <= anchorFrame) {
      this.setPosition(position);
      return;
    }
    const startPosition = this.getPosition();
    this.setPosition(startPosition);
    this.ramp = { startPosition, startFrame: anchorFrame, endFrame };
    this.targetPosition = position;
    this.scheduleRamp(this.ramp);
  }

  private scheduleRamp({ startPosition, startFrame, endFrame }: Ramp): void {
    const { computeGain, segmentCount } = this.curve;
    const { gain } = this.node;
    const startTime = convertFrameToTime(startFrame);
    gain.cancelScheduledValues(startTime);
    gain.setValueAtTime(computeGain(startPosition), startTime);
    for (let index = 1; index <= segmentCount; index++) {
      const progress = index / segmentCount;
      gain.linearRampToValueAtTime(
        computeGain(interpolate(startPosition, this.targetPosition, progress)),
        convertFrameToTime(interpolate(startFrame, endFrame, progress)),
      );
    }
  }
}

function interpolate(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}
