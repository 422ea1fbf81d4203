import type { ThemeLyrics } from './themeLyrics.js';

export const SPACE_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: ['Leave the heavy world behind', 'Only stars are left to find'],
      tag: 'only stars',
    },
    {
      couplet: ['Send a signal through the dark', 'I will answer with a spark'],
      tag: 'through the dark',
    },
    {
      couplet: ['We are falling round the sun', 'Zero, and the count is done'],
      tag: 'round the sun',
    },
  ],
  verses: {
    sung: [
      ['Engines burning blue and white', 'Cities shrinking out of sight'],
      ['Floating where the silence sings', 'Skating over frozen rings'],
      ['Earth is just a drop of rain', 'Rolling down my window pane'],
      ['Ancient light is on my face', 'I was made for outer space'],
    ],
    rap: [
      [
        'Counting from seven, the engines ignite',
        'Leaving a scratch on the roof of the night',
      ],
      [
        'Moon in the mirror and Mars up ahead',
        'All of the lights on the panel are red',
      ],
      [
        "Signal is fading, I'm out on my own",
        'Planting a flag on a planet unknown',
      ],
      [
        'Circuits are humming, the future is near',
        'Even the planets look tiny from here',
      ],
    ],
  },
};
