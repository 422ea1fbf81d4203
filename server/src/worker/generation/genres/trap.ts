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
  halfTime: {
    energy: 'medium',
    swingSteps: 0,
    drums: {
      kick:      'x... ..x. .... .... | x... .... ..x. .x..',
      clap:      '.... .... x... ....',
      snare:     '.... .... x... .... | .... .... x... ..o.',
      closedHat: 'x.o. x.o. x.o. x.22 | x.o. t.o. x.o. xoxo | x.o. x.oo x.o. t.t. | x.o. x.o. x.33 x.22',
      openHat:   '.... .... .... .... | ..x. .... .... ....',
      shaker:    '-.o- -.o- -.o- -.o-',
      rim:       '.... .... .... ..o. | ...o ..o. .... ....',
    },
    bassLines: [
      'R=== ==R= ==== ==.. | R=== ==== ..R= =G==',
      'R=== =.R= ==== G=5= | R=== ==== =.R= =5==',
    ],
  },
  drill: {
    energy: 'high',
    swingSteps: 0,
    drums: {
      kick:           'x... .... ...x ..x. | ...x ..x. .... ....',
      snare:          '.... .... x... .... | .... .... .... x..-',
      clap:           '.... .... x... .... | .... .... .... x...',
      closedHat:      'x..x ..x. x..x ..x- | x..x ..x. x..x .2x2',
      openHat:        'o... .... .... .... | .... .... o... ....',
      shaker:         '-o-- o--o -o-- o--o',
      highPercussion: '.... .o.. .... .... | .o.. .... ..o. ....',
    },
    bassLines: [
      'R=== ==== ...R ==R= | =..R ==R= ==G= 5=..',
      'R=== ==G= =..R ==5= | ...R ==R= ==== .G==',
    ],
  },
  sparse: {
    energy: 'low',
    swingSteps: 0,
    drums: {
      kick:      'x... .... .... x... | ..x. .... .... ....',
      clap:      '.... .... x... ....',
      rim:       '.... ..o. .... .... | .... ..o. ...o ..o.',
      closedHat: 'x.o. x.o. x.o. x.o. | x.o. x.oo x.o. t.o.',
      openHat:   '.... x... .... .... | .... .... .... ....',
      shaker:    'o--- o--- o--- o-o-',
    },
    bassLines: [
      'R=== ==== ==.. R=== | =.R= ==== ==== G=..',
      'R=== ==== ==== 5=== | =.R= ==== ==.. A===',
    ],
  },
} satisfies Record<string, Groove>;

export const TRAP = {
  displayName: 'Trap',
  typicalBpm: 144,
  typicalMoods: ['dark', 'aggressive', 'melancholic'],
  typicalVoice: 'male',
  typicalDelivery: 'rap',
  grooves: GROOVES,
  fills: [
    { snare: '.... .... x..o t.22', closedHat: 'x.o. x.o. .... ....' },
    { kick: 'x... .... .... ....', closedHat: 't.t. t.t. 2222 3333' },
    { kick: 'x... ..x. ...x .x.x', snare: '.... .... x.o. o.o.' },
  ],
  kits: {
    tr808: {
      kick: KICKS.tight,
      snare: SNARES.tr808,
      clap: CLAPS.wide,
      rim: PERCUSSION.rim808,
      closedHat: CLOSED_HATS.tr808,
      openHat: OPEN_HATS.tr808,
      ride: CYMBALS.ride,
      shaker: PERCUSSION.maracas,
      highPercussion: PERCUSSION.claves,
      lowPercussion: PERCUSSION.conga808,
      tom: PERCUSSION.tom,
    },
    hard: {
      kick: KICKS.punchy,
      snare: SNARES.electronic,
      clap: CLAPS.hand,
      rim: PERCUSSION.tap,
      closedHat: CLOSED_HATS.crisp,
      openHat: OPEN_HATS.bright,
      ride: CYMBALS.ride,
      shaker: PERCUSSION.cabasa,
      highPercussion: PERCUSSION.woodBlock,
      lowPercussion: PERCUSSION.conga808,
      tom: PERCUSSION.tom,
    },
  },
  hasSnareRoll: true,
  hasTapeHiss: true,
  drumReverbDecaySec: 1.3,
  harmonicStyle: 'vamp',
  chordShapes: ['triad', 'addedNinth'],
  chordRhythms: {
    held: 'x=== ==== ==== ==== | o=== ==== ==== o===',
    dotted: 'x=== ==o= ==== x=== | ==== o=== ==x= ====',
    pulsing: 'x=== o=== x=== o===',
  },
  leadRhythms: [
    'x=== ==x= ==== x=x= | x=== ==x= ==== ....',
    'x=x= x=== x=x= x=== | x=== x=== x=== ==..',
    'x==x ==x= x=== ..x= | x==x ==x= ==== ....',
  ],
  arpeggios: [
    '0=2= 3=2= 1=2= 3=2=',
    '3==2 ==0= 3==1 ==0=',
    '0=1= 2=0= 1=2= 3=1=',
  ],
  instruments: {
    bass: ['bass808'],
    chords: ['grandPiano', 'nylonGuitar', 'strings', 'synthStab'],
    lead: ['synthBell', 'flute', 'musicBox', 'brass', 'squareLead'],
    pad: ['darkPad', 'choir', 'strings'],
    arpeggio: ['harp', 'synthBell', 'synthPluck'],
  },
  sidechainDepth: { bass: 0.5, melody: 0.15 },
  levelOffsetsDb: {
    kick: -2.5,
    bass: 2,
    clap: 2,
    closedHat: 3.5,

    chords: -2,
    lead: -1.5,
    snareRoll: -2,
  },
} satisfies Genre;
