import type { ThemeLyrics } from './themeLyrics.js';

export const DARKNESS_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: [
        "Something's moving in the dark",
        'Cold as iron, leaves a mark',
      ],
      tag: 'in the dark',
    },
    {
      couplet: ['Shadows know me by my name', "I'm the smoke behind the flame"],
      tag: 'by my name',
    },
    {
      couplet: [
        'Lock the door and hold your breath',
        'Quiet as the edge of death',
      ],
      tag: 'hold your breath',
    },
  ],
  verses: {
    sung: [
      ['Footsteps on an empty stair', "Turn around, there's no one there"],
      ['Candles leaning from the cold', 'Secrets that the walls have told'],
      [
        'Fog is crawling through the gate',
        'Clocks have stopped and it is late',
      ],
      ['Mirror shows another face', 'Something living in this place'],
    ],
    rap: [
      [
        'Fog in the alley, a knock at the door',
        'Shadow is longer than it was before',
      ],
      [
        'Crows on the fence and a chill in the hall',
        'Eyes in the picture that hangs on the wall',
      ],
      [
        'Wolves at the border are catching my scent',
        'Nobody knows where the last of them went',
      ],
      [
        'I made a friend of the things that you fear',
        'Blow out the candle and I will appear',
      ],
    ],
  },
};
