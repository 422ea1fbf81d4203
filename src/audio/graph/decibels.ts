/** The `Q` of a maximally flat second-order low-pass or high-pass filter. */
export const BUTTERWORTH_Q_DB = convertGainToDb(Math.SQRT1_2);

export function convertDbToGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}
