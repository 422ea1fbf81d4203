const EXAMPLES = [
  {
    bpm: 90,
    prompt: 'Dusty hip hop with mellow keys for a slow Sunday morning',
  },
  { bpm: 106, prompt: 'Sunny afrobeats with bright guitar for a street party' },
  { bpm: 123, prompt: 'Warm piano house for a rooftop at sunset' },
  {
    bpm: 128,
    prompt: 'Dark tech house with a rolling bass for a warehouse at 3 am',
  },
  {
    bpm: 144,
    prompt: 'Moody trap with bells and a heavy 808 for a night drive',
  },
  {
    bpm: 174,
    prompt: 'Dreamy drum and bass with wide pads, like rain on the last train',
  },
];

/** Returns a description of the genre whose usual tempo is nearest to `bpm`. */
export function getExamplePrompt(bpm: number): string {
  return EXAMPLES.reduce((nearest, example) =>
    Math.abs(example.bpm - bpm) < Math.abs(nearest.bpm - bpm)
      ? example
      : nearest,
  ).prompt;
}
