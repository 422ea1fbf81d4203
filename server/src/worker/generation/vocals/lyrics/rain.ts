import type { ThemeLyrics } from './themeLyrics.js';

export const RAIN_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: [
        'Let it pour on me tonight',
        'Wash the gray and leave the light',
      ],
      tag: 'let it pour',
    },
    {
      couplet: ['Hear the thunder rolling in', 'Silver needles on my skin'],
      tag: 'rolling in',
    },
    {
      couplet: ['Stay inside and watch it fall', 'Rain is writing on the wall'],
      tag: 'watch it fall',
    },
  ],
  verses: {
    sung: [
      ['Kettle singing, windows gray', 'Nowhere else to be today'],
      ['Puddles holding bits of sky', 'Black umbrellas floating by'],
      ['Pages turning, candle low', 'Clouds are heavy, time is slow'],
      ['Gutters play a quiet tune', 'Through the sleepy afternoon'],
    ],
    rap: [
      [
        'Rain on the window is keeping the time',
        'Drop after drop and it turns to a rhyme',
      ],
      [
        'Tea on the table, a book on my knee',
        'Street is a river that runs to the sea',
      ],
      [
        'Clouds on the rooftops are heavy and low',
        'Buses are empty and traffic is slow',
      ],
      [
        'Thunder is talking, I let it explain',
        'Some of my best days were spent in the rain',
      ],
    ],
  },
};
