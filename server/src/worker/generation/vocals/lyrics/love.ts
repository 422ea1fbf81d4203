import type { ThemeLyrics } from './themeLyrics.js';

export const LOVE_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: ['Mango season, you and me', 'Sweet as fruit upon the tree'],
      tag: 'you and me',
    },
    {
      couplet: [
        'Say my name and say it slow',
        'Hold me till the lights are low',
      ],
      tag: 'say it slow',
    },
    {
      couplet: [
        "You're the gold inside my day",
        'Pull me close and make me stay',
      ],
      tag: 'make me stay',
    },
  ],
  verses: {
    sung: [
      ['Left your jacket on my chair', 'Now I find you in the air'],
      ['Coffee cooling in the cup', 'Neither one is getting up'],
      ['I was never one to fall', 'Now I hurry when you call'],
      ['Draw a circle on my hand', 'Only we could understand'],
    ],
    rap: [
      [
        'Met you on Monday and lost the whole week',
        'Had all the answers but no way to speak',
      ],
      [
        "You take the window and I'll take the aisle",
        'Cross the whole country for one little smile',
      ],
      [
        'Half of my closet is full of your shoes',
        "Give me the planet, it's you that I choose",
      ],
      [
        'Dance in the kitchen and burn all the toast',
        'Those are the minutes I treasure the most',
      ],
    ],
  },
};
