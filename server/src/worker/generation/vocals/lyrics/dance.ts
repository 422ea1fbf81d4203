import type { ThemeLyrics } from './themeLyrics.js';

export const DANCE_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: [
        'Kill the lights and work the room',
        'Let the speakers bring the boom',
      ],
      tag: 'work the room',
    },
    {
      couplet: [
        'Sequin weather, shine all night',
        'Spin me round and catch the light',
      ],
      tag: 'catch the light',
    },
    {
      couplet: ['Give your worry to the floor', 'Turn it up and ask for more'],
      tag: 'ask for more',
    },
  ],
  verses: {
    sung: [
      ['Coats are piling by the wall', 'Bass is rolling down the hall'],
      ['Strangers moving like old friends', 'No one asking when it ends'],
      ['Silver dust is in my hair', 'Left my troubles on the stair'],
      ['Feel it climbing through my shoes', 'This is all I need for news'],
    ],
    rap: [
      [
        'Left to the middle and back to the right',
        'Nobody here is a stranger tonight',
      ],
      [
        'Drop of the needle, the ceiling is wet',
        "Four in the morning, we're not finished yet",
      ],
      [
        'Bass in your body and heat in your feet',
        'Follow the pressure and lean on the beat',
      ],
      [
        'Phone in your pocket, your hands in the air',
        'Something is shaking the legs of your chair',
      ],
    ],
  },
};
