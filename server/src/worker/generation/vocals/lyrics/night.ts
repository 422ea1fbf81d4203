import type { ThemeLyrics } from './themeLyrics.js';

export const NIGHT_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: [
        'Rolling by in tinted glass',
        'Watching all the street lights pass',
      ],
      tag: 'tinted glass',
    },
    {
      couplet: ['Neon running down the street', 'City moving to my beat'],
      tag: 'down the street',
    },
    {
      couplet: ['Keep the morning far away', 'Midnight is my kind of day'],
      tag: 'far away',
    },
  ],
  verses: {
    sung: [
      ['Yellow taxi, purple sky', 'Sleepy towers drifting by'],
      ['Last train humming underground', 'Not another soul around'],
      ['Corner store is glowing green', "Softest light I've ever seen"],
      ['Rooftop air is cool and thin', 'This is where the nights begin'],
    ],
    rap: [
      [
        'Quarter past midnight, the city is mine',
        'Green on the signals the length of the line',
      ],
      [
        'Steam from the subway is climbing the air',
        'Music is leaking from under the stair',
      ],
      [
        'Bridge is a necklace, the river is ink',
        "This is the one time I'm able to think",
      ],
      [
        "Bakers are waking, we're still on the move",
        'Wheels on the asphalt are cutting a groove',
      ],
    ],
  },
};
