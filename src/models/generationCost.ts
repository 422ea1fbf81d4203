export const SHORT_TRACK_CREDIT_COST = 10;

const LONG_TRACK_CREDIT_COST = 15;
const MAX_SHORT_TRACK_LENGTH_SEC = 120;

/** Returns the cost to display. The server computes the debit. */
export function getGenerationCost(lengthSec: number): number {
  return lengthSec <= MAX_SHORT_TRACK_LENGTH_SEC
    ? SHORT_TRACK_CREDIT_COST
    : LONG_TRACK_CREDIT_COST;
}
