/** A repeated region of a track, in fractional frames. */
export interface Loop {
  startTrackFrame: number;
  lengthFrames: number;
}

/** Maps a frame that ran past the end of `loop` back into it. Earlier frames lead into the loop. */
export function wrapIntoLoop(unrolledFrame: number, loop: Loop | null): number {
  if (!loop || unrolledFrame < loop.startTrackFrame) return unrolledFrame;
  return (
    loop.startTrackFrame +
    ((unrolledFrame - loop.startTrackFrame) % loop.lengthFrames)
  );
}

export function isInsideLoop(trackFrame: number, loop: Loop): boolean {
  const elapsedFrames = trackFrame - loop.startTrackFrame;
  return elapsedFrames >= 0 && elapsedFrames < loop.lengthFrames;
}
