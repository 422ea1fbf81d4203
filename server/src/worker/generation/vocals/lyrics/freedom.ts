import type { ThemeLyrics } from './themeLyrics.js';

export const FREEDOM_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: ['Nothing but the open road', 'Laying down my heavy load'],
      tag: 'open road',
    },
    {
      couplet: ['Let the wind decide the way', 'I belong to just today'],
      tag: 'just today',
    },
    {
      couplet: ['Over mountains, out of sight', 'I am running with the light'],
      tag: 'out of sight',
    },
  ],
  verses: {
    sung: [
      ['Sold the clock and kept the car', 'Gonna learn how far is far'],
      ['Paper map across my knees', 'Morning pouring through the trees'],
      ['Little towns without a name', 'No two evenings are the same'],
      ['Dust is dancing in my wake', 'Any turn is mine to take'],
    ],
    rap: [
      [
        'Foot on the pedal, the town is a dot',
        "Bag on the back seat is all that I've got",
      ],
      [
        'Desert is wide and the highway is long',
        'Lines on the road are the bars of my song',
      ],
      [
        "Nobody's schedule and nobody's plan",
        'Chasing the skyline as fast as I can',
      ],
      [
        'Sleep by the river and wake with the birds',
        'View from the mountain is better than words',
      ],
    ],
  },
};
