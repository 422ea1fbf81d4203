import type { ThemeLyrics } from './themeLyrics.js';

export const OCEAN_LYRICS: ThemeLyrics = {
  hooks: [
    {
      couplet: [
        'Feel the pressure, going down',
        'Deep enough to lose the sound',
      ],
      tag: 'going down',
    },
    {
      couplet: [
        'Take me out beyond the tide',
        'Where the blue is deep and wide',
      ],
      tag: 'deep and wide',
    },
    {
      couplet: ['Wave by wave I drift from shore', "I don't need it anymore"],
      tag: 'wave by wave',
    },
  ],
  verses: {
    sung: [
      ['Salt is drying on the sail', 'Moon has left a silver trail'],
      ['Harbor lights are growing small', 'I can hear the water call'],
      ['Coral cities far below', 'Swaying where the currents go'],
      ['Drop the anchor, shut my eyes', 'Feel the ocean fall and rise'],
    ],
    rap: [
      [
        'Under the surface the daylight is gone',
        'Needle is shaking, we carry right on',
      ],
      [
        'Steel at my shoulder is starting to groan',
        'Down in the trench where the map is unknown',
      ],
      [
        'Wave after wave coming over the rail',
        'Salt in my teeth and a rip in the sail',
      ],
      [
        'Current is pulling, I go with the flow',
        'Ocean keeps all of its secrets below',
      ],
    ],
  },
};
