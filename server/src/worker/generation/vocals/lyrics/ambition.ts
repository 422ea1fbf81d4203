import type { ThemeLyrics } from './themeLyrics.js';

export const AMBITION_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: ['Rise again, the rent is due', 'Got a lot of work to do'],
      tag: 'rent is due',
    },
    {
      couplet: [
        'Built it all from stone and sweat',
        'I am far from finished yet',
      ],
      tag: 'stone and sweat',
    },
    {
      couplet: [
        'One more step and one more climb',
        'I was always worth the time',
      ],
      tag: 'one more climb',
    },
  ],
  verses: {
    sung: [
      ['Up before the morning train', 'Making power out of pain'],
      ['They said wait and I said no', 'Only one way left to go'],
      ['Counting pennies, counting days', 'Drawing maps to beat the maze'],
      ['Keep the doubters in the past', 'What I build is built to last'],
    ],
    rap: [
      [
        'Up in the morning ahead of the sun',
        'List on the mirror of what must be done',
      ],
      [
        'Started with nothing but holes in my coat',
        'Now they repeat all the lines that I wrote',
      ],
      [
        'Stacking my paper and paying my dues',
        'Miles on the meter and dust on my shoes',
      ],
      [
        'Doors that were closing are calling my name',
        "Change in my pocket but I'm still the same",
      ],
    ],
  },
};
