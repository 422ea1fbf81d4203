export interface RateChange {
  frame: number;
  rate: number;
}

interface RatePoint extends RateChange {
  distanceFrames: number;
}

/** A piecewise constant rate over context frames, and its integral. */
export class RateCurve {
  private points: RatePoint[];

  constructor({ frame, rate }: RateChange) {
    this.points = [{ frame, rate: Math.fround(rate), distanceFrames: 0 }];
  }

  getRate(frame: number): number {
    return this.getPoint(frame).rate;
  }

  /** Returns the integral of the rate from the curve's first frame to `frame`. */
  getDistanceFrames(frame: number): number {
    const point = this.getPoint(frame);
    return point.distanceFrames + (frame - point.frame) * point.rate;
  }

  getChangesAfter(frame: number): RateChange[] {
    return this.points.filter(point => point.frame > frame);
  }

  /** Replaces the curve from `frame` on. The rate is rounded to float32, as the audio thread does. */
  setRate({ frame, rate }: RateChange): void {
    const distanceFrames = this.getDistanceFrames(frame);
    this.points = this.points.filter(point => point.frame < frame);
    this.points.push({ frame, rate: Math.fround(rate), distanceFrames });
  }

  /** Earlier frames cannot be queried afterwards. */
  discardBefore(frame: number): void {
    this.points.splice(0, this.points.indexOf(this.getPoint(frame)));
  }

  private getPoint(frame: number): RatePoint {
    return this.points.reduce((found, point) =>
      point.frame <= frame ? point : found,
    );
  }
}
