import {
  CLAPS,
  CLOSED_HATS,
  CYMBALS,
  KICKS,
  OPEN_HATS,
  PERCUSSION,
  SNARES,
} from '../instruments/drumSounds.js';
import type { Genre, Groove } from './genre.js';

// prettier-ignore
const GROOVES = {
  rolling: {
    energy: 'high',
    swingSteps: 0.1,
    drums: {
      kick:           'x... x... x... x...',
      clap:           '.... x... .... x...',
      snare:          '.... ...o .... .... | .... ...o .o.. ...-',
      rim:            '...x ..o. ...o .... | ...x ..o. .... .o..',
      closedHat:      'o-xo o-xo o-xo o-x2',
      openHat:        '..x. ..x. ..x. ..x.',
      ride:           'o.x. o.x. o.x. o.x.',
      shaker:         '-o-x -o-x -o-x -o-x',
      lowPercussion:  '.... .o.. ...x ..o.',
    },
    bassLines: [
      '.rRr .rRr .rRr .rOr | .rRr .rRr .rR7 .5Rr',
      '..RR ..Rr ..RR .O.r | ..RR ..Rr ..3= .R7.',
    ],
  },
  jacking: {
    energy: 'medium',
    swingSteps: 0.22,
    drums: {
      kick:           'x... x... x... x... | x... x... x... x..o',
      clap:           '.... x... .... x...',
      snare:          '.... o..- .o.. o... | .-.. o..o .-.. o.-.',
      closedHat:      'o..o -o.- o..o -o.o',
      openHat:        '..x. ..x. ..x. ..x.',
      ride:           'x... x... x... x...',
      shaker:         'o-x- o-x- o-x- o-xo',
      highPercussion: '.o.. ..xo .... o..o | .o.. ..xo ..o. .o..',
    },
    bassLines: [
      '..R= .R=. ..R= .O.R | ..R= .R=. .r3= .5A=',
      'r..R =.R. ..O. .R=. | r..R =.R. ..7= .5=.',
    ],
  },
  minimal: {
    energy: 'low',
    swingSteps: 0.28,
    drums: {
      kick:           'x... x... x... x...',
      clap:           '.... x... .... x... | .... x... .... x..-',
      rim:            '.o.. ..x. .o.x .... | .o.. ..x. .... .xo.',
      closedHat:      '--.o --.- --.o -o.-',
      openHat:        '..x. ..x. ..x. ..x.',
      shaker:         'o--o --o- -o-- o-o-',
      highPercussion: '.... ...o .... .... | ...o .... ..o. ...o',
      lowPercussion:  '...o .... ..x. ....',
    },
    bassLines: [
      '..R= =..r ..R. .rR. | ..R= =..r ..O. .7.5',
      '.R.r ..R= ...R ..R= | .R.r ..R= ...3 =.R.',
    ],
  },
} satisfies Record<string, Groove>;

export const TECH_HOUSE = {
  displayName: 'Tech House',
  typicalBpm: 127,
  typicalMoods: ['dark', 'aggressive'],
  typicalVoice: 'male',
  typicalDelivery: 'rap',
  grooves: GROOVES,
  fills: [
    { kick: 'x... x... x... ....', snare: '.... .... ..o. x2xx' },
    { kick: 'x... x... .... ....', clap: '.... x... x..x ..x.' },
    { kick: 'x... x... x... x.xx', tom: '.... .... .o.x .x..' },
  ],
  kits: {
    warehouse: {
      kick: KICKS.techno,
      snare: SNARES.electronic,
      clap: CLAPS.wide,
      rim: PERCUSSION.rim808,
      closedHat: CLOSED_HATS.crisp,
      openHat: OPEN_HATS.bright,
      ride: CYMBALS.ride,
      shaker: PERCUSSION.maracas,
      highPercussion: PERCUSSION.tap,
      lowPercussion: PERCUSSION.conga808,
      tom: PERCUSSION.tom,
    },
    tribal: {
      kick: KICKS.house,
      snare: SNARES.tr808,
      clap: CLAPS.hand,
      rim: PERCUSSION.sideStick,
      closedHat: CLOSED_HATS.electronic,
      openHat: OPEN_HATS.short,
      ride: CYMBALS.ride,
      shaker: PERCUSSION.cabasa,
      highPercussion: PERCUSSION.highBongo,
      lowPercussion: PERCUSSION.lowBongo,
      tom: PERCUSSION.tom,
    },
  },
  hasSnareRoll: true,
  harmonicStyle: 'vamp',
  chordShapes: ['triad', 'seventh'],
  chordRhythms: {
    dub: '...x .... ..o. .... | ...x ..o. .... .x..',
    dotted: 'x..o ..x. .o.. x... | ..x. .o.. x..o ....',
    offbeat: '..x. .... ..x. .o.. | ..x. ...o ..x= ....',
  },
  leadRhythms: [
    'x..x ..x. .... x.x. | x..x ..x= .... ....',
    '..x. xx.. x..x .... | ..x. xx.. x=.. ....',
    '.x.x ..x. .x.. x=.. | .... ..x. .x.x =...',
  ],
  arpeggios: [
    '0.00 .0.3 0.00 .2.0',
    '003. 0.30 .03. 0.20',
    '.0.2 .0.3 .0.2 .30.',
  ],
  instruments: {
    bass: ['pluckBass', 'acidBass', 'deepBass'],
    chords: ['synthStab', 'organ', 'synthPluck'],
    lead: ['squareLead', 'synthStab', 'synthPluck'],
    pad: ['darkPad', 'strings'],
    arpeggio: ['synthPluck', 'squareLead'],
  },
  sidechainDepth: { bass: 0.85, melody: 0.5 },
  levelOffsetsDb: { snare: -4, bass: 0.5, chords: -1.5, pad: -3, lead: -1 },
} satisfies Genre;
