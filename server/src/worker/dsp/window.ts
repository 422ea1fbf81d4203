/** Returns a periodic Hann window, whose overlapped copies sum to a constant. */
export function createHannWindow(length: number): Float32Array {
  return Float32Array.from(
    { length },
    (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / length),
  );
}
