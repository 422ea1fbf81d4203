import type { ThemeLyrics } from './themeLyrics.js';

export const HOME_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: [
        'Leave the porch light on for me',
        'Home is where I want to be',
      ],
      tag: 'want to be',
    },
    {
      couplet: [
        'Same old faces, same old street',
        'Where my heart first found its beat',
      ],
      tag: 'same old street',
    },
    {
      couplet: [
        'We were young and days were long',
        'I still know that little song',
      ],
      tag: 'days were long',
    },
  ],
  verses: {
    sung: [
      ['Pencil marks beside the door', 'Sunday shadows on the floor'],
      ['Mother humming at the sink', 'Years go faster than you think'],
      ['Rusty bikes against the gate', 'Supper waiting on a plate'],
      ['All my friends are back in town', 'Talking till the sun goes down'],
    ],
    rap: [
      [
        'Back on the block where I learned how to ride',
        'Same yellow curtains are hanging inside',
      ],
      [
        'Grandma is cooking, the cousins are loud',
        "Father says little but I know he's proud",
      ],
      [
        'Tapes in a shoe box and names on the wall',
        'Funny how all of it seems to be small',
      ],
      [
        'Friends from the sand box are friends to the end',
        'That is the fortune I never will spend',
      ],
    ],
  },
};
