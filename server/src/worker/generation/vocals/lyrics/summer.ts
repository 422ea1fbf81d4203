import type { ThemeLyrics } from './themeLyrics.js';

export const SUMMER_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: ['Throw the windows open wide', 'Let the morning come inside'],
      tag: 'open wide',
    },
    {
      couplet: ['Sun is dripping down my skin', 'Let the longest day begin'],
      tag: 'longest day',
    },
    {
      couplet: ['Golden weather, stay a while', 'Barefoot for another mile'],
      tag: 'stay a while',
    },
  ],
  verses: {
    sung: [
      ['Lemon ice and melting tar', 'Sandy towels in the car'],
      ['Lazy shadows on the lawn', 'All my winter thoughts are gone'],
      ["Someone's playing down the lane", 'Forty days without the rain'],
      ['Orange evening, cherry sky', 'Let me live inside July'],
    ],
    rap: [
      [
        'Sun on the pavement and ice in the cup',
        'Whole of the neighborhood just waking up',
      ],
      [
        'Smoke from the cookout is crossing the park',
        "Nobody's leaving till way after dark",
      ],
      [
        'Roll down the window and hang out an arm',
        'Three lazy months and I set no alarm',
      ],
      [
        'Salt on my shoulder and sand on the seat',
        'Even the traffic is slow in the heat',
      ],
    ],
  },
};
