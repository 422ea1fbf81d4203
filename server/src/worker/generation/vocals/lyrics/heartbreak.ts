import type { ThemeLyrics } from './themeLyrics.js';

export const HEARTBREAK_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: ['All I kept of you is blue', 'Half a song we never knew'],
      tag: 'all I kept',
    },
    {
      couplet: ['Leave the key beside the door', "I don't live here anymore"],
      tag: 'leave the key',
    },
    {
      couplet: [
        'Tell me where the feeling went',
        'All the words we never sent',
      ],
      tag: 'never sent',
    },
  ],
  verses: {
    sung: [
      ['One less pillow on the bed', 'One more echo in my head'],
      ['Still I set the table twice', 'Memory has such a price'],
      ['Took your picture off the wall', 'Now the shadow says it all'],
      ['I could call but I know why', 'Some things only say goodbye'],
    ],
    rap: [
      [
        'Boxes are stacked at the top of the stairs',
        'Table is gone but you left me the chairs',
      ],
      [
        "Typing a message I know I won't send",
        'Losing a lover and losing a friend',
      ],
      [
        'Taking the long way to stay off your street',
        'Hearing your name in the back of the beat',
      ],
      [
        "Maybe by summer I'll sleep through the night",
        "Maybe by winter I'll say you were right",
      ],
    ],
  },
};
